import { Directory, File, Paths } from 'expo-file-system';
import type { PictureStore } from '../src/logic/library/library';

const root = (): Directory => new Directory(Paths.document, 'pictures');

export const pictureStore: PictureStore = {
  async write(path, bytes) {
    const file = new File(root(), path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  uri: async (path) => new File(root(), path).uri,
  async keepOnly(deckIds) {
    if (!root().exists) return;
    for (const folder of root().list()) if (!deckIds.includes(folder.name)) folder.delete();
  },
};
