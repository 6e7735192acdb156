import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/serverPython';

/** Starts the development API on its own database, which `stop` drops. */
export async function startApiServer(): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = spawn(
    path.join(SERVER_DIRECTORY, PYTHON_PATH),
    [path.join(__dirname, 'api_server.py')],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(server, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).once('line', resolve);
    exit.then(([code]) => reject(new Error(`The API server exited with code ${code}.`)), reject);
  });

  async function stop() {
    server.stdin.end();
    await exit;
  }
  return { url, stop };
}
