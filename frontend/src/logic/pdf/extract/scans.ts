import type { Span } from '../page';
import { median, sum } from '../statistics';
import { letterCount } from '../text';
import type { OcrLine, OcrWord } from './ports';

const PAGE_CONFIDENCE = 80;
const LINE_CONFIDENCE = 65;
const MIN_LETTERS = 15;

const confidenceOf = (words: OcrWord[]): number =>
  sum(words, (word) => word.confidence * word.text.length) / sum(words, (word) => word.text.length);

/** The words of a scan as spans, or null where OCR is not sure of the page. */
export function confidentSpans(lines: OcrLine[], scale: number): Span[] | null {
  const sure = lines.filter((line) => confidenceOf(line.words) >= LINE_CONFIDENCE);
  const letters = sum(sure, (line) => sum(line.words, (word) => letterCount(word.text)));
  if (letters < MIN_LETTERS || confidenceOf(lines.flatMap((line) => line.words)) < PAGE_CONFIDENCE)
    return null;

  // Measured heights waver, and a line that seems a little larger would pass for a heading.
  const usual = median(sure.flatMap((line) => line.words.map(() => line.letterHeight)));
  return sure.flatMap((line) => {
    const height = Math.abs(line.letterHeight / usual - 1) < 0.2 ? usual : line.letterHeight;
    return line.words.map((word) => ({
      text: `${word.text} `,
      left: word.left / scale,
      right: word.right / scale,
      baseline: line.baseline / scale,
      size: height / scale,
      font: 'scan',
      face: 'prose',
      bold: false,
    }));
  });
}
