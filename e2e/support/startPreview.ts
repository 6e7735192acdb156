import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { requireVirtualEnvironment, ROOT_DIRECTORY } from '../../scripts/serverPython';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/dev/preview');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript; charset=utf-8',
  '.mp4': 'video/mp4',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
  '.webp': 'image/webp',
};

async function exportPreview(exportDirectory: string): Promise<void> {
  console.log('Exporting the browser preview');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--output-dir', exportDirectory],
    { cwd: PREVIEW_DIRECTORY },
  );
}

/** Any path that is not an exported file is a route of the app, and gets index.html. */
function serveFile(
  exportDirectory: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
): void {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const requestedPath = path.join(exportDirectory, pathname);
  const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(exportDirectory, 'index.html');

  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  fs.createReadStream(filePath).pipe(response);
}

/**
 * Playwright's global setup. Unless `E2E_PREVIEW_URL` names a running preview, it exports and
 * serves one, and sets that variable for the workers. Returns the teardown.
 */
export default async function startPreview(): Promise<(() => void) | undefined> {
  requireVirtualEnvironment();
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const exportDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'loadstar-preview-'));
  process.once('exit', () => fs.rmSync(exportDirectory, { recursive: true, force: true }));
  await exportPreview(exportDirectory);

  const server = http
    .createServer((request, response) => serveFile(exportDirectory, request, response))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
