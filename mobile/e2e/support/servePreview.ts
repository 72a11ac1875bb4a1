// Serves the web export of the dev entry. `expo serve` answers a deep link with 404.
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { HOST, PREVIEW_PORT, PREVIEW_URL } from './addresses';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.m4a': 'audio/mp4',
};

const exportedPaths = new Set(
  readdirSync(EXPORT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name)),
);

createServer((request, response) => {
  const { pathname } = new URL(request.url!, PREVIEW_URL);
  const requestedPath = path.join(EXPORT_DIRECTORY, pathname);
  const filePath = exportedPaths.has(requestedPath)
    ? requestedPath
    : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType }).end(readFileSync(filePath));
}).listen(PREVIEW_PORT, HOST);
