#!/usr/bin/env node
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, isIPv6 } from 'node:net';
import { join } from 'node:path';

import { getModel } from './getModel';
import { MODEL_FILE } from './modelFile';
import { type Folders, HELP, readCommand } from './options';
import { createServer } from './server';

async function serve(host: string, port: number, folders: Folders): Promise<void> {
  const server = createServer(folders).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${error.message}`,
    );
  });
  const address = `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
  console.log(`Swipe Study is at ${address}`);
  if (!existsSync(join(folders.app, 'index.html'))) {
    console.log(`There is no web app in ${folders.app}, so only downloads are served.`);
  }
  if (!existsSync(join(folders.models, MODEL_FILE))) {
    console.log(`The optional AI model is not in ${folders.models}. The get-model command puts it there.`);
  }
}

async function main(): Promise<void> {
  const command = readCommand(process.argv.slice(2));
  switch (command.name) {
    case 'help':
      return console.log(HELP);
    case 'serve':
      return serve(command.host, command.port, command.folders);
    case 'get-model':
      return getModel(command.from, command.folder);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
