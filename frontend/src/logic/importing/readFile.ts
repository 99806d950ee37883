import type { Checkpoint } from '../common/checkpoint';
import { UserError } from '../common/errors';
import type { OpenSqlBytes } from '../common/sql';
import { collectionIn, readAnkiPackage } from './anki/ankiPackage';
import { damaged, openArchive, SMALLER_EXPORT } from './anki/archive';
import { MAX_INPUT_SIZE, MEGABYTE } from './imported';
import type { PickedFile } from './pickedFile';
import { readTextFile, type FileContent } from './readTextFile';

/** `name` is a suggestion for the deck's. */
export type FileCards = FileContent & { name: string };

const WORKBOOK = 'This is a spreadsheet workbook. Save the sheet as CSV and import that.';

/** Kinds of file that people pick by mistake, by how they start. */
const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF-/, 'This is a PDF. Go back and choose “From PDF”.'],
  [/^\xd0\xcf\x11\xe0/, 'This is an Office file, such as a workbook. Save it as CSV and import that.'],
  [
    /^(\xef\xbb\xbf)?\s*(\{\\rtf|<\?xml |<!doctype html[^>]*>\s*<|<html[^>]*>\s*<|(\[\s*)?\{\s*"[^"]*"\s*:)/i,
    'This is a formatted document, not a text file of rows. Save it as CSV, or copy its text and choose “Paste text”.',
  ],
  [/^(\xff\xfe\0\0|\0\0\xfe\xff)/, 'This file is saved as UTF-32. Save it as UTF-8.'],
];

/** Reads a CSV, a TSV or an Anki deck, going by its content. A table may give no cards until it is mapped again. */
export async function readFile(
  file: PickedFile,
  openSqlBytes: OpenSqlBytes,
  checkpoint: Checkpoint,
): Promise<FileCards> {
  refuseOversize(file.name, file.size);
  const bytes = await file.read();
  refuseOversize(file.name, bytes.length);
  await checkpoint(0, 100);

  const name = file.name.replace(/\.\w+$/, '');
  const start = String.fromCharCode(...bytes.subarray(0, 256));
  if (/^PK(\x03\x04|\x05\x06)/.test(start)) return readZip(name, bytes, openSqlBytes, checkpoint);
  const mistake = OTHER_KINDS.find(([pattern]) => pattern.test(start));
  if (mistake) throw new UserError(mistake[1]);
  if (isAnkiName(file.name)) throw damaged('Not a zip');

  return { name, ...(await readTextFile(bytes, checkpoint)) };
}

function isAnkiName(name: string): boolean {
  return /\.(apkg|colpkg)$/i.test(name);
}

function refuseOversize(name: string, size: number): void {
  if (size <= MAX_INPUT_SIZE) return;
  const advice = isAnkiName(name) ? SMALLER_EXPORT : 'Split it into smaller files.';
  throw new UserError(`This file is over the limit of ${MAX_INPUT_SIZE / MEGABYTE} MB. ${advice}`);
}

async function readZip(
  name: string,
  bytes: Uint8Array,
  openSqlBytes: OpenSqlBytes,
  checkpoint: Checkpoint,
): Promise<FileCards> {
  const archive = await openArchive(bytes);
  const entry = collectionIn(archive);
  if (!entry) {
    const isWorkbook = archive.names.some((inner) =>
      /^(xl\/|content\.xml$|Index\/Document\.iwa$)/.test(inner),
    );
    throw new UserError(
      isWorkbook
        ? WORKBOOK
        : 'This zip archive is not an Anki deck and not a text file. If it holds one, unpack it first.',
    );
  }
  const { deckName, ...imported } = await readAnkiPackage(archive, entry, openSqlBytes, checkpoint);
  return { ...imported, name: deckName ?? name, source: 'anki' };
}
