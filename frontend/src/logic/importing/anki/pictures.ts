import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { PbfReader } from 'pbf';
import { z } from 'zod';
import type { DraftPicture } from '../../library/model';
import type { Archive } from './archive';
import type { FindPicture } from './cardSides';

/** What React Native's Image shows on Android. Only one of these endings ever reaches a file's name. */
const PICTURE_NAME = /\.(png|jpe?g|jfif|gif|webp|bmp|avif)$/i;
const INLINE_PICTURE = /^data:image\/(png|jpeg|gif|webp);base64,/;

/** Finds pictures in the package only. A web address finds nothing, so nothing is ever fetched. */
export async function pictureFinder(archive: Archive, zstd: boolean): Promise<FindPicture> {
  const pictures = new Map<string, DraftPicture>();
  for (const [entry, name] of await readMediaMap(archive, zstd)) {
    const extension = PICTURE_NAME.exec(name)?.[1]?.toLowerCase().replace('jfif', 'jpg');
    if (extension && archive.has(entry))
      pictures.set(name.normalize('NFC'), { extension, read: () => archive.read(entry, zstd) });
  }
  return (source) => {
    const inline = INLINE_PICTURE.exec(source);
    if (!inline)
      return pictures.get(source.normalize('NFC')) ?? pictures.get(percentDecoded(source).normalize('NFC'));
    const picture =
      pictures.get(source) ?? inlinePicture(inline[1] as string, source.slice(inline[0].length));
    if (picture) pictures.set(source, picture);
    return picture;
  };
}

/** Pairs of a zip entry's name and the name that cards know it by. */
async function readMediaMap(archive: Archive, zstd: boolean): Promise<[string, string][]> {
  if (!archive.has('media')) return [];
  const bytes = await archive.read('media', zstd);
  if (bytes.length === 0) return [];
  if (!zstd)
    return Object.entries(z.record(z.string(), z.string()).parse(JSON.parse(utf8toStringLoose(bytes))));
  const files = new PbfReader(bytes).readFields((field, list: { name: string }[], reader) => {
    if (field === 1) list.push(reader.readMessage(readMediaField, { name: '' }));
  }, []);
  return files.map(({ name }, index) => [String(index), name]);
}

function readMediaField(field: number, file: { name: string }, reader: PbfReader): void {
  if (field === 1) file.name = reader.readString();
}

function percentDecoded(source: string): string {
  try {
    return decodeURIComponent(source);
  } catch {
    return source;
  }
}

function inlinePicture(extension: string, base64: string): DraftPicture | undefined {
  try {
    const bytes = fromBase64(base64.replace(/\s/g, ''));
    return { extension, read: () => Promise.resolve(bytes) };
  } catch {
    return undefined;
  }
}
