import type { PDFPageProxy } from 'pdfjs-dist';
import { areaOf } from '../geometry';
import type { DrawnPage, Graphics, Span } from '../page';
import { sum } from '../statistics';
import { letterCount, UNMAPPED } from '../text';
import { drawRegion } from './drawRegion';
import { readGraphics } from './graphics';
import type { PdfPlatform } from './ports';
import { confidentSpans } from './scans';
import { readText } from './spans';

export type SkipReason = 'blank' | 'unsure' | 'damaged';

/** About 200 dpi on A4. */
const SCAN_PIXELS = 4_000_000;
/** A scanner app may stamp its name or a page number on a scan, as real text. */
const STAMP_LETTERS = 40;

const NO_GRAPHICS: Graphics = { figures: [], rules: [], dots: [] };

const lettersIn = (spans: Span[]): number => sum(spans, (span) => letterCount(span.text));

/** A font with no Unicode map yields control codes and punctuation in place of letters. */
function isGarbled(spans: Span[]): boolean {
  const text = spans.map((span) => (span.face === 'prose' ? span.text : '')).join('');
  const unmapped = text.match(UNMAPPED)?.length ?? 0;
  const signs = text.match(/[!"#$%&'*+;<=>@^`~]/g)?.length ?? 0;
  const readable = text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
  return unmapped > readable / 3 || (signs > 20 && signs > readable);
}

/** A page's own text and figures or, where it has no text, what OCR reads on it. */
export async function readPage(source: PDFPageProxy, platform: PdfPlatform): Promise<DrawnPage | SkipReason> {
  const { pdfjs, ocr } = platform;
  const operators = await source.getOperatorList({
    intent: 'print',
    annotationMode: pdfjs.AnnotationMode.DISABLE,
  });
  const { spans, viewport, vertical } = await readText(source, platform);
  const { width, height, rotation } = viewport;
  const frame = { number: source.pageNumber, width, height, rotation };
  if (vertical) return { ...frame, ...NO_GRAPHICS, width: height, height: width, spans };

  const graphics = readGraphics(operators, viewport, pdfjs);
  const page = { ...frame, ...graphics, spans };
  const letters = isGarbled(spans) ? 0 : lettersIn(spans);
  const isCovered = graphics.figures.some((figure) => areaOf(figure) > width * height * 0.6);
  const mayBeStamped = isCovered && letters < STAMP_LETTERS && spans.every((span) => span.size < height / 40);
  if (letters > 0 && !mayBeStamped) return page;
  if (graphics.figures.length + graphics.dots.length === 0 && !isGarbled(spans)) {
    return spans.some((span) => !/^[\d\s]*$/.test(span.text)) ? page : 'blank';
  }

  const scale = Math.sqrt(SCAN_PIXELS / (width * height));
  const whole = { page: frame.number, rotation, left: 0, top: 0, right: width, bottom: height };
  const scanned = confidentSpans(await ocr.read(await drawRegion(source, whole, scale, platform)), scale);
  return scanned ? { ...frame, ...NO_GRAPHICS, spans: scanned } : 'unsure';
}
