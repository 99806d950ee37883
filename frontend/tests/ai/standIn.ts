import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MODEL_FILE } from '../../../backend/src/modelFile';
import { createServer } from '../../../backend/src/server';

export type Fault = 500 | 507 | 'unreachable' | 'stall' | 'cut' | 'damage' | 'ignore range';

/** The real server with a small model file, behind a layer that can make the model's download go wrong. */
export async function startStandIn(model: Buffer, folders: { app?: string; decks?: string } = {}) {
  const models = mkdtempSync(join(tmpdir(), 'swipe-study-model-'));
  writeFileSync(join(models, MODEL_FILE), model);
  const empty = join(models, 'nothing');
  const control = { fault: null as Fault | null, ranges: [] as (string | undefined)[] };

  const server = express()
    .use('/model', (request, _response, next) =>
      control.fault === 'unreachable' ? request.socket.destroy() : next(),
    )
    .get('/model/model.gguf', (request, response, next) => {
      const { fault } = control;
      control.ranges.push(request.headers.range);
      if (typeof fault === 'number') return void response.sendStatus(fault);
      if (fault === 'ignore range') return void response.end(model);
      if (fault === 'damage') return void response.end(model.map((byte, at) => (at === 9 ? byte ^ 1 : byte)));
      if (fault !== 'stall' && fault !== 'cut') return next();
      response.writeHead(200, { 'Content-Length': model.length, 'Content-Type': 'application/octet-stream' });
      response.write(model.subarray(0, model.length / 2), () => fault === 'cut' && response.destroy());
    })
    .use(createServer({ app: empty, decks: empty, ...folders, models }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(control, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    models,
    close() {
      server.close();
      server.closeAllConnections();
      rmSync(models, { recursive: true, force: true });
    },
  });
}
