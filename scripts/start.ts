import { spawn } from 'node:child_process';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import { serveFolder } from '../server/static-server';
import { writePalanFeed } from '../server/write-feed';
import { EXPO_CLI, EXPO_ENV } from './run-expo';

const FEED_FOLDER = '.expo/feed';

async function start(expoArgs: string[]): Promise<void> {
  // A phone reaches this computer over the local network, unless --localhost keeps both servers private.
  const host = expoArgs.includes('--localhost') ? '127.0.0.1' : lanAddress();
  writePalanFeed(FEED_FOLDER, new Date().toISOString().slice(0, 10));
  const server = await serveFolder(FEED_FOLDER, { port: 0, host });
  const palanUrl = `http://${host}:${(server.address() as AddressInfo).port}`;

  console.log(`
Palan feed:    ${palanUrl}/palan/
In a browser:  open the localhost address that Expo prints below, or press w.
On a phone:    join this computer's Wi-Fi and scan the QR code with Expo Go.
               For a development build, see docs/phone-builds.md.
`);

  const target = expoArgs.includes('--dev-client') ? [] : ['--go'];
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...target, ...expoArgs], {
    stdio: 'inherit',
    env: { ...EXPO_ENV, EXPO_PUBLIC_PALAN_URL: palanUrl },
  });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (code) => process.exit(code ?? 0));
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address ?? '127.0.0.1';
}

void start(process.argv.slice(2));
