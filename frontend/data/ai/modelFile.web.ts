import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { clear, createStore, set, values } from 'idb-keyval';

import type { ModelFile, Transfer } from '../../src/logic/ai/modelPorts';
import { refused, unreachable } from '../../src/logic/common/serverErrors';

const PATH = 'swipe-study-model';
const PIECE_BYTES = 2 * 1024 * 1024;

/** The file is kept as pieces under their offsets, since a stored Blob cannot grow. */
const pieces = createStore(PATH, 'pieces');

export const storedModelBlob = async (): Promise<Blob> => new Blob(await values<Blob>(pieces));

async function storePiece(offset: number, piece: Blob): Promise<void> {
  await set(offset, piece, pieces).catch((error: DOMException) => {
    // A full disk shows only in the error's name.
    throw new Error(`${error.name} ${error.message}`);
  });
}

async function receive({ url, from, onProgress, signal }: Transfer): Promise<void> {
  const unlessAborted = (): undefined => {
    if (!signal.aborted) throw unreachable();
  };
  const headers = from ? { Range: `bytes=${from}-` } : undefined;
  const response = await fetch(url, { headers, signal, cache: 'no-store' }).catch(unlessAborted);
  if (!response) return;
  if (!response.ok || !response.body) throw refused(response.status);

  const reader = response.body.getReader();
  try {
    // A server may ignore the range and send everything.
    let stored = response.status === 206 ? from : 0;
    if (stored === 0) await clear(pieces);
    let received = stored;
    let waiting: Uint8Array<ArrayBuffer>[] = [];
    for (let ended = false; !ended;) {
      const chunk = (await reader.read().catch(unlessAborted))?.value;
      ended = !chunk;
      if (chunk) {
        waiting.push(chunk);
        onProgress((received += chunk.length));
      }
      if (received - stored >= (ended ? 1 : PIECE_BYTES)) {
        await storePiece(stored, new Blob(waiting));
        stored = received;
        waiting = [];
      }
    }
  } finally {
    // This only drops the connection, and fails when that has already happened.
    reader.cancel().catch(() => undefined);
  }
}

export const modelFile: ModelFile = {
  path: PATH,
  size: async () => (await storedModelBlob()).size,
  freeBytes: async () => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  receive,
  md5: async () => {
    const hash = md5.create();
    for (const piece of await values<Blob>(pieces)) hash.update(new Uint8Array(await piece.arrayBuffer()));
    return bytesToHex(hash.digest());
  },
  remove: () => clear(pieces),
};
