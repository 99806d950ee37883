import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from '../src/logic/importing/pickedFile';

export const pickFile: PickFile = async (mimeTypes) => {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  const { file } = asset;
  URL.revokeObjectURL(asset.uri);
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
};
