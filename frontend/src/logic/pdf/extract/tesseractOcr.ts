import type * as Tesseract from 'tesseract.js';
import { UserError } from '../../common/errors';
import type { Ocr, OcrLine } from './ports';

const lineOf = ({ bbox: line, baseline, rowAttributes, words }: Tesseract.Line): OcrLine => ({
  upright: words.length < 2 || line.x1 - line.x0 > line.y1 - line.y0,
  baseline: (baseline.y0 + baseline.y1) / 2,
  letterHeight: rowAttributes.rowHeight,
  words: words.map(({ text, bbox, confidence }) => ({ text, left: bbox.x0, right: bbox.x1, confidence })),
});

/** English OCR. It starts at the first page that needs it, so most PDFs never load it. */
export function createTesseractOcr(
  { createWorker, OEM, PSM }: Pick<typeof Tesseract, 'createWorker' | 'OEM' | 'PSM'>,
  locateFiles: () => Promise<Partial<Tesseract.WorkerOptions>>,
): Ocr {
  let started: Promise<Tesseract.Worker> | undefined;

  async function start(): Promise<Tesseract.Worker> {
    const files = await locateFiles();
    const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
      // When its data fails to load, createWorker never settles and only the handler hears of it.
      const options = { ...files, cacheMethod: 'none', errorHandler: reject };
      createWorker('eng', OEM.LSTM_ONLY, options).then(resolve, reject);
    });
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    return worker;
  }

  return {
    async read(jpeg) {
      started ??= start().catch(() => {
        throw new UserError('This PDF has scanned pages, and text recognition could not start. Try again.');
      });
      const worker = await started;
      // The library takes any bytes, though its types name only Node's Buffer.
      const { data } = await worker.recognize(
        jpeg as Buffer,
        { rotateAuto: true },
        { blocks: true, text: false },
      );
      return (data.blocks ?? []).flatMap((block) =>
        block.paragraphs.flatMap(({ lines }) => lines.map(lineOf)),
      );
    },
    async close() {
      const worker = await started?.catch(() => undefined);
      await worker?.terminate();
    },
  };
}
