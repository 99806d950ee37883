import { boundsOf, union, widthOf } from '../geometry';
import type { Line, Paragraph } from '../page';
import { endsSentence, endsWithColon, isQuestion, joinWrapped, startsLowerCase, wordCount } from '../text';

/** What most of a document's text is like. `leading` is in ems. */
export type BodyStyle = { size: number; font: string; bold: boolean; leading: number };

const ENTRY = /^[^\s:：.,][^:：.,]{0,40}?(?: [-–—=] |: |：)\S/u;

export const isAllBold = (line: Line): boolean => line.lead === line.text;

/** Pieces of one line that a wide space had parted. */
function mendLines(lines: Line[]): Line[] {
  const mended: Line[] = [];
  for (const line of lines) {
    const last = mended.at(-1);
    if (!last || Math.abs(last.baseline - line.baseline) > line.size * 0.3) mended.push(line);
    else {
      const text = `${last.text} ${line.text}`;
      const style = line.text.length > last.text.length ? line : last;
      const lead = isAllBold(last) ? `${last.text} ${line.lead}`.trim() : last.lead;
      const { size, font, face } = style;
      mended[mended.length - 1] = { ...last, ...union(last, line), size, font, face, text, lead };
    }
  }
  return mended;
}

function wrapsOnto(paragraph: Paragraph, above: Line, line: Line, margin: number, body: BodyStyle): boolean {
  const { size } = line;
  if (Math.abs(above.size - size) > size * 0.08) return false;
  if (line.baseline - above.baseline > size * Math.max(1.45, body.leading * 1.15)) return false;
  if (
    line.left > above.right ||
    (line.face === 'code' && above.face === 'code' && !body.font.match(/courier|mono/i))
  ) {
    return false;
  }
  const isOpen = !endsSentence(above.text) && !endsWithColon(above.text);
  if (line.marker !== null) return false;
  if (paragraph.marker !== null && line.left < paragraph.left - size * 0.5) return false;
  if (isAllBold(paragraph) !== isAllBold(line) && !startsLowerCase(line.text)) return false;
  if (isAllBold(paragraph) && isAllBold(line) && isOpen && size > body.size * 1.1) return true;

  const isFlush = Math.abs(line.left - paragraph.left) < size * 0.3;
  const startsEntry = (one: Line): boolean => ENTRY.test(one.text) || (one.lead !== '' && !isAllBold(one));
  if (isFlush && startsEntry(line) && (!isOpen || startsEntry(above))) return false;

  const nextWord = (widthOf(line) * (/^\S{1,14}/.exec(line.text)?.[0].length ?? 1)) / line.text.length;
  const isFull = above.right + nextWord + size > margin && wordCount(above.text) >= 3;
  if (isOpen) {
    const hangs = paragraph.marker !== null && line.left > paragraph.left + size * 0.3;
    return (
      isFull ||
      hangs ||
      /[,-]$/.test(above.text) ||
      (startsLowerCase(line.text) && wordCount(above.text) >= 3)
    );
  }
  if (paragraph.lineCount === 1 && isQuestion(above.text)) return false;
  const isIndented = line.left > above.left + size * 0.6 && paragraph.lineCount > 1;
  const leavesHang = line.left < above.left - size * 0.6 && paragraph.lineCount > 1;
  return isFull && !isIndented && !leavesHang;
}

export function extended(paragraph: Paragraph, more: Line): Paragraph {
  const text = joinWrapped(paragraph.text, more.text);
  const lead = isAllBold(paragraph) ? joinWrapped(paragraph.lead, more.lead) : paragraph.lead;
  return { ...paragraph, text, lead, lineCount: paragraph.lineCount + 1 };
}

/** Joins the wrapped lines of one column. */
export function paragraphsOf(column: Line[], page: number, body: BodyStyle): Paragraph[] {
  if (column.length === 0) return [];
  const lines = mendLines(column);
  const margin = boundsOf(lines).right;
  const paragraphs: Paragraph[] = [];
  lines.forEach((line, index) => {
    const last = paragraphs.at(-1);
    if (last && wrapsOnto(last, lines[index - 1]!, line, margin, body)) {
      paragraphs[paragraphs.length - 1] = { ...extended(last, line), bottom: line.bottom };
    } else paragraphs.push({ ...line, type: 'paragraph', page, lineCount: 1 });
  });
  return paragraphs;
}
