import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { API_URL, PREVIEW_PORT } from './settings';

const EXPORT_DIRECTORY = path.join(__dirname, '../dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

async function readAppPage(): Promise<string> {
  const html = await readFile(path.join(EXPORT_DIRECTORY, 'index.html'), 'utf8');
  return html.replace('</head>', `<meta name="api-url" content="${API_URL}"></head>`);
}

// Every path that is not an asset is a route of the single-page app.
createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const assetType = CONTENT_TYPES[path.extname(pathname)];
  const content = assetType ? readFile(path.join(EXPORT_DIRECTORY, pathname)) : readAppPage();
  content.then(
    (body) => response.writeHead(200, { 'Content-Type': assetType ?? 'text/html' }).end(body),
    () => response.writeHead(404).end(),
  );
}).listen(PREVIEW_PORT, '127.0.0.1');
