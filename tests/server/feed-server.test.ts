import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { composePalan } from '@/server/compose-palan';
import { serveFolder } from '@/server/static-server';
import { writePalanFeed } from '@/server/write-feed';

const PAGE = '<!doctype html><title>app</title>';
const TODAY = '/palan/2027-03-01.json';

const root = mkdtempSync(join(tmpdir(), 'palan-'));
const dir = join(root, 'dist');
let server;

function ask(path, options = {}) {
  const { address, port } = server.address();
  return new Promise((resolve, reject) => {
    request({ host: address, port, path, agent: false, ...options }, async (response) =>
      resolve({ status: response.statusCode, ...response.headers, body: await text(response) }),
    )
      .on('error', reject)
      .end();
  });
}

beforeAll(async () => {
  writePalanFeed(dir, '2027-03-01');
  writeFileSync(join(dir, 'index.html'), PAGE);
  writeFileSync(join(root, 'outside.txt'), 'private');
  server = await serveFolder(dir, { port: 0 });
});

afterAll(() => {
  server.close();
  rmSync(root, { recursive: true });
});

test('the feed runs from two days back to five years ahead', () => {
  const files = readdirSync(join(dir, 'palan')).sort();
  expect([files[0], files.at(-1), files.length]).toEqual([
    '2027-02-27.json',
    '2032-03-01.json',
    1830,
  ]);
});

test("a feed that would pass the almanac's last year writes nothing", () => {
  expect(() => writePalanFeed(join(root, 'late'), '2060-12-01')).toThrow('1900 to 2060');
  expect(existsSync(join(root, 'late'))).toBe(false);
});

test('it listens on loopback unless told otherwise', () => {
  expect(server.address().address).toBe('127.0.0.1');
});

test("a day's palan comes as UTF-8 JSON that any origin may read", async () => {
  const reply = await ask(TODAY);
  expect(reply).toMatchObject({
    status: 200,
    'content-type': 'application/json; charset=utf-8',
    'access-control-allow-origin': '*',
  });
  expect(JSON.parse(reply.body)).toEqual(composePalan('2027-03-01'));
});

test.each(['/', '/rasi-palan', '/profiles/7?from=a.b'])('%s gets the app', async (path) => {
  expect(await ask(path)).toMatchObject({ status: 200, body: PAGE });
});

test.each(['/palan/1999-01-01.json', '/palan/', '/gone.js', '/../outside.txt', '/%E0%A.json'])(
  '%s is a real 404',
  async (path) => {
    expect(await ask(path)).toMatchObject({ status: 404, 'access-control-allow-origin': '*' });
  },
);

test('a file written after the start is served', async () => {
  writeFileSync(join(dir, 'late.json'), '{}');
  expect((await ask('/late.json')).body).toBe('{}');
});

test.each([
  ['bytes=2-8', 206, 'doctype'],
  ['bytes=8-2', 200, PAGE],
  ['bytes=-5', 200, PAGE],
])('the range %s gets %i', async (range, status, body) => {
  expect(await ask('/', { headers: { range } })).toMatchObject({ status, body });
});

test('it only reads', async () => {
  expect((await ask(TODAY, { method: 'POST' })).status).toBe(405);
});

test('a port in use is an error', async () => {
  await expect(serveFolder(dir, { port: server.address().port })).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
