export type Side = 'question' | 'answer';

type Gap = { active: boolean; text: string; hint: string | null };

const MARKERS = /(\{\{c\d[\d,]*::|\}\})/;
/** More than any real note has. Each number repeats the whole note, so a limit keeps the work linear. */
const MAX_NUMBERS = 100;

function numbersOf(opening: string): number[] {
  return opening.slice(3, -2).split(',').map(Number);
}

/** The distinct numbers of a text's gaps, in rising order. Each makes one card. */
export function clozeNumbers(text: string): number[] {
  if (!text.includes('{{c')) return [];
  const openings = text.split(MARKERS).filter((piece, index) => index % 2 === 1 && piece !== '}}');
  const numbers = new Set(openings.flatMap(numbersOf).filter((number) => number > 0));
  return [...numbers].sort((one, other) => one - other).slice(0, MAX_NUMBERS);
}

/** One side of the card for gap `number`. With `gapsOnly`, the text outside those gaps is left out. */
export function renderCloze(text: string, number: number, side: Side, gapsOnly = false): string {
  const whole: Gap = { active: false, text: '', hint: null };
  const open = [whole];
  const activeGaps: string[] = [];
  text.split(MARKERS).forEach((piece, index) => {
    const gap = open[open.length - 1] as Gap;
    if (index % 2 === 0 || (piece === '}}' && gap === whole)) {
      const hintAt = gap === whole ? -1 : piece.indexOf('::');
      gap.text += hintAt < 0 ? piece : piece.slice(0, hintAt);
      if (hintAt >= 0) gap.hint = piece.slice(hintAt + 2);
    } else if (piece === '}}') {
      open.pop();
      const shown = gap.active && side === 'question' ? `[${gap.hint || '...'}]` : gap.text;
      (open[open.length - 1] as Gap).text += shown;
      if (gap.active) activeGaps.push(shown);
    } else {
      open.push({ active: numbersOf(piece).includes(number), text: '', hint: null });
    }
  });
  return gapsOnly ? activeGaps.join(', ') : open.map((gap) => gap.text).join('');
}
