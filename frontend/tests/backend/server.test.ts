import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LICENCE_FILE, MODEL_FILE } from '../../../backend/src/modelFile';
import { startStandIn } from '../ai/standIn';

const model = randomBytes(5000);
const md5 = (bytes) => createHash('md5').update(bytes).digest('hex');
let root, server;
const get = (path, headers = {}) => fetch(server.url + path, { headers });

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'swipe-study-server-'));
  mkdirSync(join(root, 'decks/ja'), { recursive: true });
  mkdirSync(join(root, 'web'));
  writeFileSync(join(root, 'web/index.html'), '<title>App</title>');
  writeFileSync(join(root, 'decks/ja/a1.json'), '{"word":"牛"}');
  writeFileSync(join(root, 'decks/index.ts'), 'source');
  writeFileSync(join(root, 'outside.json'), '{}');
  server = await startStandIn(model, { app: join(root, 'web'), decks: join(root, 'decks') });
});
afterEach(() => {
  server.close();
  rmSync(root, { recursive: true });
});

test('serves the app, isolated so that the model can use threads', async () => {
  const response = await get('/');
  expect(await response.text()).toBe('<title>App</title>');
  expect(response.headers.get('cross-origin-embedder-policy')).toBe('require-corp');
});

test('describes the model, and again when the file is replaced', async () => {
  expect(await (await get('/model/info.json')).json()).toEqual({ bytes: 5000, md5: md5(model) });
  writeFileSync(join(server.models, MODEL_FILE), 'newer');
  expect(await (await get('/model/info.json')).json()).toEqual({ bytes: 5, md5: md5('newer') });
});

test('serves the model whole and by range', async () => {
  expect(Buffer.from(await (await get('/model/model.gguf')).arrayBuffer())).toEqual(model);
  const rest = await get('/model/model.gguf', { Range: 'bytes=1234-' });
  expect([rest.status, rest.headers.get('content-range')]).toEqual([206, 'bytes 1234-4999/5000']);
  expect(Buffer.from(await rest.arrayBuffer())).toEqual(model.subarray(1234));
  expect((await get('/model/model.gguf', { Range: 'bytes=5000-' })).status).toBe(416);
});

test('serves the licence as text', async () => {
  writeFileSync(join(server.models, LICENCE_FILE), 'Terms');
  const response = await get('/model/LICENSE.txt');
  expect([response.headers.get('content-type'), await response.text()]).toEqual([
    'text/plain; charset=utf-8',
    'Terms',
  ]);
});

test.each(['/model/info.json', '/model/model.gguf'])('%s is a bare 404 without a model', async (path) => {
  rmSync(join(server.models, MODEL_FILE));
  const response = await get(path);
  expect([response.status, await response.text()]).toEqual([404, 'Not Found']);
});

test('serves the JSON in the decks folder and nothing else', async () => {
  expect(await (await get('/decks/ja/a1.json')).json()).toEqual({ word: '牛' });
  for (const path of [
    '/decks/index.ts',
    '/decks/ja',
    '/decks/ja/b9.json',
    '/decks/..%2Foutside.json',
    '/decks/%E0.json',
  ]) {
    expect([path, (await get(path)).status]).toEqual([path, 404]);
  }
});
