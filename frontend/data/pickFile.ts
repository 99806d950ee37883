import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from '../src/logic/importing/pickedFile';

export const pickFile: PickFile = async (mimeTypes) => {
  // Read in place through its content address, so that no copy stays in the cache.
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.name, size: asset.size ?? 0, read: () => new File(asset.uri).bytes() };
};
