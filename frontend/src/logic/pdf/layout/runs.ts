import type { Span } from '../page';

/** Spans that follow each other closely on one baseline, from left to right. */
export type Run = { spans: Span[]; right: number; baseline: number; size: number };

/** In ems. Narrower than the gutter between two columns, and wider than a space. */
const WIDEST_SPACE = 0.9;
const WIDEST_BULLET_GAP = 3;
const ROW_HEIGHT = 4;

export const BULLET = /^[•●○◦▪▫■□‣⁃▶►▸▹▷➢➤➔❖◆◇✓✔✗❑❒☐★·∙◮・\p{Co}]/u;
export const NUMBERING = /^(?:\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})[.)]|[-–—*])/u;

export const isBulletSpan = ({ text, face }: Span): boolean =>
  text.trim().length === 1 &&
  (face === 'dingbat' || BULLET.test(text) || (face === 'code' && text[0] === 'o'));

function isLoneMarker({ spans }: Run): boolean {
  if (spans.length > 2) return false;
  const text = spans.map((span) => span.text).join('');
  return (spans.length === 1 && isBulletSpan(spans[0]!)) || NUMBERING.exec(text)?.[0] === text.trim();
}

/** Bold can be faked by drawing the same glyphs again, a hair to the side. */
const overprints = (span: Span, earlier: Span): boolean =>
  span.text.trim() === earlier.text.trim() &&
  span.left - earlier.left < Math.min(span.size * 0.15, (span.right - span.left) / 2) &&
  Math.abs(span.baseline - earlier.baseline) < span.size * 0.15;

function continues(run: Run, span: Span): boolean {
  const size = Math.max(run.size, span.size);
  const isScript = Math.min(run.size, span.size) < size * 0.88 || /^\p{M}/u.test(span.text);
  if (Math.abs(span.baseline - run.baseline) > size * (isScript ? 0.55 : 0.25)) return false;
  const gap = span.left - run.right;
  if (isLoneMarker(run)) return gap < size * WIDEST_BULLET_GAP;
  // A drop cap or a large numeral is no part of the line beside it.
  return gap < size * WIDEST_SPACE && Math.min(run.size, span.size) > size * 0.4;
}

/** Groups spans by position alone, since the order of drawing need not be the order of reading. */
export function groupIntoRuns(spans: Span[]): Run[] {
  const runs: Run[] = [];
  const latestByRow = new Map<number, Run>();
  for (const span of [...spans].sort((a, b) => a.left - b.left)) {
    const row = Math.round(span.baseline / ROW_HEIGHT);
    const reach = Math.min(Math.ceil(span.size / ROW_HEIGHT), 20);
    let run: Run | undefined;
    for (let near = row - reach; near <= row + reach; near++) {
      const other = latestByRow.get(near);
      if (!other || !continues(other, span)) continue;
      const offset = Math.abs(other.baseline - span.baseline);
      if (!run || offset < Math.abs(run.baseline - span.baseline)) run = other;
    }
    if (!run) runs.push((run = { spans: [], right: span.right, baseline: span.baseline, size: span.size }));

    const last = run.spans.at(-1);
    if (last && overprints(span, last)) run.spans[run.spans.length - 1] = { ...span, bold: true };
    else {
      if (span.size > run.size * 1.1 || isLoneMarker(run)) {
        run.size = span.size;
        run.baseline = span.baseline;
      }
      run.spans.push(span);
    }
    run.right = Math.max(run.right, span.right);
    latestByRow.set(Math.round(run.baseline / ROW_HEIGHT), run);
  }
  return runs;
}
