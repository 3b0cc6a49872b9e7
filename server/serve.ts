import { access } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';

import { folderArgument } from './folder-argument';
import { serveFolder } from './static-server';

const DEFAULT_PORT = 8080;

const dir = folderArgument('server/serve.ts');
const port = Number(process.env.PORT || DEFAULT_PORT);

access(dir)
  .then(() => serveFolder(dir, { port, host: process.env.HOST || undefined }))
  .then((server) => {
    const bound = server.address() as AddressInfo;
    const host = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
    console.log(`Serving ${dir} at http://${host}:${bound.port}`);
  })
  .catch((error: Error) => {
    console.error(`Cannot serve ${dir}: ${error.message}`);
    process.exitCode = 1;
  });
