// Fails when client/api/generated differs from what server/openapi.json generates.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CLIENT_DIRECTORY = path.resolve(__dirname, '../client');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'loadstar-api-'));
try {
  const options = { cwd: CLIENT_DIRECTORY, stdio: 'inherit' } as const;
  execFileSync('openapi-ts', ['--silent', '--output', outputDirectory], options);

  const { status } = spawnSync('diff', ['-rq', 'api/generated', outputDirectory], options);
  if (status !== 0) {
    console.error('client/api/generated is out of date. Run `npm run generate:api`.');
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
