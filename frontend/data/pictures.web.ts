import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PictureStore } from '../src/logic/library/library';

const store = createStore('pictures', 'files');
const addresses = new Map<string, string>();

export const pictureStore: PictureStore = {
  // A browser recognises every picture format by its bytes except SVG.
  write: (path, bytes) =>
    set(path, new Blob([bytes.slice()], { type: path.endsWith('.svg') ? 'image/svg+xml' : '' }), store),
  async uri(path) {
    const known = addresses.get(path);
    if (known) return known;
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error('The picture’s file is missing.');
    const address = URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },
  async keepOnly(deckIds) {
    const paths = await keys<string>(store);
    const strays = paths.filter((path) => !deckIds.some((id) => path.startsWith(`${id}/`)));
    await delMany(strays, store);
    strays.forEach((path) => URL.revokeObjectURL(addresses.get(path) ?? ''));
  },
};
