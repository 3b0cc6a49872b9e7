import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';

import sirv from 'sirv';

function isAppRoute(url: string): boolean {
  const [path] = url.split('?');
  return !path.startsWith('/palan/') && !path.includes('.');
}

/** sirv throws on a backward range and misreads a suffix; HTTP lets a server ignore either. */
function dropUnusableRange({ headers }: IncomingMessage): void {
  const range = /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '');
  if (!range || Number(range[1]) > Number(range[2] || Infinity)) delete headers.range;
}

/** Serves the web app and `palan/`. Requests are never logged: the app collects no data. */
export async function serveFolder(
  dir: string,
  { port, host = '127.0.0.1' }: { port: number; host?: string },
): Promise<Server> {
  const serveFile = sirv(dir, {
    // Look on disk for each request, so that a regenerated feed needs no restart.
    dev: true,
    etag: true,
    setHeaders: (response, path) => {
      if (path.endsWith('.json')) {
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
      }
    },
  });

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
      return;
    }
    dropUnusableRange(request);
    if (isAppRoute(request.url ?? '/')) request.url = '/index.html';
    serveFile(request, response);
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
