import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LICENCE_FILE, MODEL_FILE } from '../../../backend/src/modelFile';
import { readCommand } from '../../../backend/src/options';
import { startStandIn } from '../ai/standIn';

jest.setTimeout(60_000);

const launch = (...args) =>
  spawn(process.execPath, ['--import', 'tsx', join(__dirname, '../../../backend/src/index.ts'), ...args]);

async function run(...args) {
  const child = launch(...args);
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const [code] = await once(child, 'close');
  return { code, errors };
}

test.each([
  [['--port', 'abc'], /--port must be a whole number/],
  [['--port', '70000'], /--port must be a whole number/],
  [['--host', ''], /--host needs a value/],
  [['--prot', '1'], /Unknown option/],
  [['serve-all'], /Unknown command/],
])('refuses %j', (args, message) => {
  expect(() => readCommand(args)).toThrow(message);
});

test('listens on loopback, and a second copy says that the port is taken', async () => {
  const first = launch('--port', '0');
  try {
    const [line] = await once(first.stdout, 'data');
    const port = /http:\/\/127\.0\.0\.1:(\d+)/.exec(line)[1];
    expect(await run('--port', port)).toEqual({
      code: 1,
      errors: `Port ${port} is already in use. Choose another with --port.\n`,
    });
  } finally {
    first.kill();
  }
});

describe('get-model', () => {
  let source, target, server;
  beforeEach(async () => {
    [source, target] = ['source', 'target'].map((name) =>
      mkdtempSync(join(tmpdir(), `swipe-study-${name}-`)),
    );
    server = await startStandIn(Buffer.alloc(1), { app: source });
  });
  afterEach(() => {
    server.close();
    [source, target].forEach((folder) => rmSync(folder, { recursive: true }));
  });
  const getModel = () => run('get-model', '--from', server.url, '--models', target);

  test('saves the model and its licence', async () => {
    writeFileSync(join(source, MODEL_FILE), 'GGUF weights');
    writeFileSync(join(source, LICENCE_FILE), 'Terms');
    expect(await getModel()).toEqual({ code: 0, errors: '' });
    expect(readFileSync(join(target, MODEL_FILE), 'utf8')).toBe('GGUF weights');
    expect(readFileSync(join(target, LICENCE_FILE), 'utf8')).toBe('Terms');
  });

  test('keeps the old model when the download is refused or is no model', async () => {
    writeFileSync(join(target, MODEL_FILE), 'GGUF old');
    expect(await getModel()).toEqual({ code: 1, errors: expect.stringContaining('answered 404') });
    writeFileSync(join(source, MODEL_FILE), '<html>Sign in</html>');
    expect(await getModel()).toEqual({ code: 1, errors: expect.stringContaining('not a GGUF model') });
    expect(readdirSync(target)).toEqual([MODEL_FILE]);
    expect(readFileSync(join(target, MODEL_FILE), 'utf8')).toBe('GGUF old');
  });
});
