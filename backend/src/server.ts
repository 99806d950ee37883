import express, { type ErrorRequestHandler, type Express } from 'express';

import { createModelDescriber, LICENCE_FILE, MODEL_FILE } from './modelFile';
import type { Folders } from './options';

const HEADERS = {
  'X-Content-Type-Options': 'nosniff',
  // Cross-origin isolation lets the browser run the model on several threads.
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

/** Express's own handler would log the error and send its stack. */
const answerWithStatus: ErrorRequestHandler = (error, _request, response, _next) => {
  if (response.headersSent) return void response.destroy();
  response.sendStatus(error.status ?? (error.code === 'ENOENT' ? 404 : 500));
};

export function createServer(folders: Folders): Express {
  const describeModel = createModelDescriber(folders.models);
  const deckFiles = express.static(folders.decks, { index: false, redirect: false });

  return express()
    .disable('x-powered-by')
    .use((_request, response, next) => {
      response.set(HEADERS);
      next();
    })
    .get('/model/info.json', async (_request, response) => {
      response.set('Cache-Control', 'no-cache').json(await describeModel());
    })
    .get('/model/model.gguf', (_request, response) => {
      // The app keeps its own copy, so a browser's cache need not keep a second.
      response.set('Cache-Control', 'no-store').sendFile(MODEL_FILE, { root: folders.models });
    })
    .get('/model/LICENSE.txt', (_request, response) => {
      response.sendFile(LICENCE_FILE, {
        root: folders.models,
        headers: { 'Content-Type': 'text/plain; charset=utf-8' },
      });
    })
    .use('/decks', (request, response, next) =>
      request.path.endsWith('.json') ? deckFiles(request, response, next) : next(),
    )
    .use(express.static(folders.app))
    .use((_request, response) => void response.sendStatus(404))
    .use(answerWithStatus);
}
