import type { Line } from '../page';

/** Lines that stand side by side, from left to right. */
export type Band = { top: number; bottom: number; lines: Line[] };

export const linesOf = (bands: Band[]): Line[] => bands.flatMap((band) => band.lines);

/** Close-set lines overlap a little, so only the middle of a line's height counts. */
const coreOf = ({ baseline, size }: Line): { top: number; bottom: number } => ({
  top: baseline - size * 0.47,
  bottom: baseline - size * 0.08,
});

/** Cuts lines into bands, from the top down. */
export function bandsOf(lines: Line[]): Band[] {
  const bands: Band[] = [];
  for (const line of [...lines].sort((a, b) => coreOf(a).top - coreOf(b).top)) {
    const { top, bottom } = coreOf(line);
    const last = bands.at(-1);
    if (last && top < last.bottom) {
      last.lines.push(line);
      last.bottom = Math.max(last.bottom, bottom);
    } else bands.push({ top, bottom, lines: [line] });
  }
  for (const band of bands) band.lines.sort((a, b) => a.left - b.left);
  return bands;
}
