// Starts the API, the browser preview and Metro for the phone: `npm run dev [-- --lan]`.
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import {
  PYTHON_PATH,
  requireVirtualEnvironment,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './serverPython';

const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

requireVirtualEnvironment();

console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(`API reference    http://127.0.0.1:${API_PORT}/docs\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `${PYTHON_PATH} -m dev --reload --port ${API_PORT} ${values.lan ? '--lan' : ''}`,
    },
    {
      name: 'preview',
      cwd: path.join(ROOT_DIRECTORY, 'client/dev/preview'),
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
    },
    {
      name: 'phone',
      cwd: path.join(ROOT_DIRECTORY, 'client/dev/phone'),
      command: `expo start --dev-client ${values.lan ? '--lan' : '--localhost'} --port ${PHONE_PORT}`,
      // Expo shows its QR code and keyboard shortcuts only when it inherits the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: 'auto' },
);

// The command that failed has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});
