import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MODEL_FILE } from './modelFile';

async function isGguf(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(4), 0, 4, 0);
    return buffer.toString() === 'GGUF';
  } finally {
    await file.close();
  }
}

/** The model takes its real name only once it is whole, so a running server never offers half of it. */
export async function getModel(url: string, folder: string): Promise<string> {
  const path = join(folder, MODEL_FILE);
  const partial = `${path}.part`;
  await mkdir(folder, { recursive: true });
  try {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    await pipeline(response.body, createWriteStream(partial));
    if (!(await isGguf(partial))) throw new Error('it is not a GGUF model file');
    await rename(partial, path);
    return path;
  } catch (error) {
    await rm(partial, { force: true });
    const { cause, message } = error as Error;
    throw new Error(`Could not download ${url}: ${cause instanceof Error ? cause.message : message}`);
  }
}
