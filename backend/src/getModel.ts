import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { LICENCE_FILE, MODEL_FILE } from './modelFile';

async function isGguf(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(4), 0, 4, 0);
    return buffer.toString() === 'GGUF';
  } finally {
    await file.close();
  }
}

/** A file takes its real name only once it is whole, so a running server never offers half of it. */
async function save(url: string, path: string): Promise<void> {
  const partial = `${path}.part`;
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    await pipeline(response.body, createWriteStream(partial));
    if (path.endsWith('.gguf') && !(await isGguf(partial))) throw new Error('it is not a GGUF model file');
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true });
    const { cause, message } = error as Error;
    throw new Error(`Could not download ${url}: ${cause instanceof Error ? cause.message : message}`);
  }
}

/** Whoever passes the model on must pass on its licence too, so both are fetched from the folder at `source`. */
export async function getModel(source: string, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of [MODEL_FILE, LICENCE_FILE]) {
    const url = `${source.replace(/\/$/, '')}/${name}`;
    console.log(`Downloading ${url}`);
    await save(url, join(folder, name));
    console.log(`Saved ${join(folder, name)}`);
  }
}
