import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = '.venv/bin/python';

const MISSING_ENVIRONMENT_MESSAGE = `server/.venv is missing. Create it from the repository root:

  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock
`;

export function requireVirtualEnvironment(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH))) {
    console.error(MISSING_ENVIRONMENT_MESSAGE);
    process.exit(1);
  }
}

/** Runs `python -m` with `moduleArguments` in server/, and returns its exit code. */
export function runPythonModule(moduleArguments: string[]): number {
  requireVirtualEnvironment();
  const { status, error } = spawnSync(
    path.join(SERVER_DIRECTORY, PYTHON_PATH),
    ['-m', ...moduleArguments],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
  );
  if (error) {
    throw error;
  }
  return status ?? 1;
}
