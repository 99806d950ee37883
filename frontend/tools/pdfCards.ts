import fs from 'node:fs/promises';
import type { DraftCard } from '../src/logic/library/model';
import { refuseIfTooLarge } from '../src/logic/pdf/limits';
import { draftCardsOf } from '../src/logic/pdf/reading';
import { readPdf } from '../src/logic/pdf/readPdf';
import { nodePdfPlatform } from './pdfPlatform';

/** The cards that the app makes of a PDF, and the number of pages that it skips. */
export async function readPdfFile(path: string): Promise<{ cards: DraftCard[]; skipped: number }> {
  refuseIfTooLarge((await fs.stat(path)).size);
  const pictures: Uint8Array[] = [];
  const reading = await readPdf(new Uint8Array(await fs.readFile(path)), await nodePdfPlatform(), {
    progress: async () => {},
    picture: async (jpeg) => void pictures.push(jpeg),
  });
  return { cards: draftCardsOf(reading, (picture) => pictures[picture]!), skipped: reading.skipped.length };
}
