import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { MODEL_SOURCE } from './modelFile';

export const HELP = `Usage: swipe-study [options]            serve the web app, the AI model and deck updates
       swipe-study get-model [options]  download the AI model (about 230 MB) into its folder

  --port N      port to listen on (default 8081; 0 takes any free port)
  --host NAME   address to listen on (default 127.0.0.1)
  --app DIR     the built web app (default: web, beside this program)
  --decks DIR   the language decks (default: decks, beside this program)
  --models DIR  the model's folder (default: ./models)
  --from URL    the folder that get-model downloads from (default: Liquid AI's, on Hugging Face)
  --help        show this text`;

export type Folders = { app: string; decks: string; models: string };

export type Command =
  | { name: 'help' }
  | { name: 'serve'; host: string; port: number; folders: Folders }
  | { name: 'get-model'; from: string; folder: string };

export function readCommand(args: string[]): Command {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      port: { type: 'string', default: '8081' },
      host: { type: 'string', default: '127.0.0.1' },
      app: { type: 'string', default: join(__dirname, 'web') },
      decks: { type: 'string', default: join(__dirname, 'decks') },
      models: { type: 'string', default: 'models' },
      from: { type: 'string', default: MODEL_SOURCE },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return { name: 'help' };
  // An empty host would mean every interface, and an empty folder the current one.
  for (const [name, value] of Object.entries(values)) {
    if (value === '') throw new Error(`--${name} needs a value.`);
  }

  const verb = positionals.join(' ');
  if (verb === 'get-model') return { name: verb, from: values.from, folder: resolve(values.models) };
  if (verb) throw new Error(`Unknown command "${verb}". Try --help.`);

  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) {
    throw new Error(`--port must be a whole number from 0 to 65535, not "${values.port}".`);
  }
  return {
    name: 'serve',
    host: values.host,
    port: Number(values.port),
    folders: { app: resolve(values.app), decks: resolve(values.decks), models: resolve(values.models) },
  };
}
