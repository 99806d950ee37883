import { SCANNED, type Span } from '../page';
import { median, sum } from '../statistics';
import { letterCount } from '../text';
import type { OcrLine, OcrWord } from './ports';

const PAGE_CONFIDENCE = 80;
const LINE_CONFIDENCE = 65;
const MIN_LETTERS = 4;

/** In letter heights. Justified lines have wide spaces, and a table's columns are further apart still. */
const WIDEST_SPACE = 2;
/** What OCR makes of a bullet. */
const STRAY_SIGN = /^(?:[®©¢«»=*°+|{}■•]{1,2}|[eo])$/;

/** What it makes of a border. */
const STRAY_STROKE = /^[|!Iil{}[\]:;]$/;

const confidenceOf = (words: OcrWord[]): number =>
  sum(words, (word) => word.confidence * word.text.length) / sum(words, (word) => word.text.length);

function spansOf({ words: read, baseline }: OcrLine, height: number, scale: number): Span[] {
  const words = read.filter(
    (word, index) =>
      !(
        STRAY_STROKE.test(word.text) &&
        (read[index + 1]?.left ?? Infinity) - word.right > height * 0.8 &&
        word.left - (read[index - 1]?.right ?? -Infinity) > height * 0.8
      ),
  );
  return words.map((word, index) => {
    const next = words[index + 1];
    const right = next && next.left - word.right < height * WIDEST_SPACE ? next.left : word.right;
    return {
      text: `${index === 0 && STRAY_SIGN.test(word.text) ? '•' : word.text} `,
      left: word.left / scale,
      right: right / scale,
      baseline: baseline / scale,
      size: height / scale,
      font: SCANNED,
      face: 'prose',
      bold: false,
    };
  });
}

/** The words of a scan as spans, or null where OCR is not sure of them. */
export function confidentSpans(lines: OcrLine[], scale: number): Span[] | null {
  const sure = lines.filter((line) => line.upright && confidenceOf(line.words) >= LINE_CONFIDENCE);
  const wordsIn = (some: OcrLine[]): OcrWord[] => some.flatMap((line) => line.words);
  const isMostlySure = wordsIn(sure).length > wordsIn(lines).length * 0.7;
  const letters = sum(wordsIn(sure), (word) => letterCount(word.text));
  if (!isMostlySure || letters < MIN_LETTERS || confidenceOf(wordsIn(lines)) < PAGE_CONFIDENCE) return null;

  // Measured heights waver, and a line that seems a little larger would pass for a heading.
  const usual = median(sure.flatMap((line) => line.words.map(() => line.letterHeight)));
  return sure.flatMap((line) =>
    spansOf(line, Math.abs(line.letterHeight / usual - 1) < 0.2 ? usual : line.letterHeight, scale),
  );
}
