import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';

export const MODEL_FILE = 'LFM2.5-350M-Q4_K_M.gguf';
export const LICENCE_FILE = 'LICENSE';
export const MODEL_SOURCE = 'https://huggingface.co/LiquidAI/LFM2.5-350M-GGUF/resolve/main';

/** MD5 is the one digest that the phone computes natively. It finds damage; HTTPS vouches for the sender. */
export type ModelInfo = { bytes: number; md5: string };

async function md5Of(path: string): Promise<string> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

/** Hashes the folder's model once, and again only when the file has changed. */
export function createModelDescriber(folder: string): () => Promise<ModelInfo> {
  const path = join(folder, MODEL_FILE);
  let known: { version: string; md5: Promise<string> } | undefined;
  return async () => {
    const { size, ctimeMs, ino } = await stat(path);
    const version = `${ino} ${size} ${ctimeMs}`;
    if (known?.version !== version) known = { version, md5: md5Of(path) };
    try {
      return { bytes: size, md5: await known.md5 };
    } catch (error) {
      known = undefined;
      throw error;
    }
  };
}
