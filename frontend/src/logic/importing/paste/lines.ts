import type { Checkpoint } from '../../common/checkpoint';
import { refuseTooManyRows } from '../imported';
import { endOfLine } from '../text';

/** A line that holds something. Blank lines, rules and code fences only leave their mark on the next one. */
export type Line = {
  raw: string;
  /** Without its heading mark, bullet or number, and without emphasis. */
  text: string;
  /** The bullet or number as typed, or "". */
  marker: string;
  number: number | null;
  indent: number;
  heading: boolean;
  /** Inside a code fence. */
  fenced: boolean;
  /** The first line of a paragraph. */
  afterGap: boolean;
};

const CHUNK = 8 * 1024;
const RULE = /^([-*_=—─⸻] ?){3,200}$|^⸻$/;
const HEADING = /^(#{2,6} |# (?![a-z]))/;
const MARKER =
  /^(?:[-*+–>]\s+|[•·▪◦‣●○■□➤►✓\uf0b7]\s*|(?:[✅✔❓➡]|👉|💡|📌|🔹|🔸)\ufe0f? (?![-–=:])|\(?(\d{1,6})(?:\\?[.)](?!\d)|[、．）]|\ufe0f?\u20e3)\s*)/;
/** Forms that number a question, though "1 - uno" is a card. */
const QUESTION_NUMBER =
  /^(?=第\d+[問问题題]|[#\d].*[?？]$)[#第]?(\d{1,6})(?:[問问题題][:：.]?\s*|:\s|\s[-–]\s(?=[A-Z¿])|(?<=#\d+)\s)/;

/** The tags that fold an answer away. A summary is kept only if it asks something. */
const FOLD = /^(?:<details> ?)?<summary>(.{0,500})<\/summary>|^<details>$|<\/details>$/g;

export async function readLines(text: string, checkpoint: Checkpoint): Promise<Line[]> {
  const lines: Line[] = [];
  let fenced = false;
  let afterGap = true;
  for (let start = 0; start < text.length;) {
    await checkpoint(start, text.length);
    refuseTooManyRows(lines.length);
    const end = endOfLine(text, start + CHUNK);
    for (const raw of text.slice(start, text[end - 1] === '\n' ? end - 1 : end).split('\n')) {
      const trimmed = raw.includes('<') ? unfolded(raw.trim()) : raw.trim();
      if (/^```[^`]*$/.test(trimmed)) {
        fenced = !fenced;
      } else if (!trimmed || RULE.test(trimmed)) {
        afterGap ||= trimmed === raw.trim();
      } else {
        lines.push(readLine(raw, trimmed, fenced, afterGap));
        afterGap = false;
      }
    }
    start = end;
  }
  return lines;
}

function unfolded(text: string): string {
  return text
    .replace(FOLD, (_, summary: string = '') => {
      const words = summary.replace(/<\/?(b|strong)>/g, '');
      return isQuestion(words) ? `${words} ` : '';
    })
    .trim();
}

function readLine(raw: string, trimmed: string, fenced: boolean, afterGap: boolean): Line {
  const heading = HEADING.exec(trimmed)?.[0] ?? '';
  const plain = withoutEmphasis(trimmed.slice(heading.length)).trim();
  const found = MARKER.exec(plain) ?? QUESTION_NUMBER.exec(plain);
  const marker = found?.[0] ?? '';
  return {
    raw,
    text: plain.slice(marker.length),
    marker,
    number: found?.[1] ? Number(found[1]) : null,
    indent: raw.length - raw.trimStart().length,
    heading: heading !== '',
    fenced,
    afterGap,
  };
}

/** Drops markdown's marks for bold, italics, links and code, and leaves those of 2*3*4, 2**8 and __init__. */
export function withoutEmphasis(text: string): string {
  if (!/[*_`[]/.test(text)) return text;
  const unstarred = text
    .replace(/(^|[^\w*`])\*{2,3}([^\s*](?:[^*]|\*(?!\*)){0,1000})\*{2,3}/g, '$1$2')
    .replace(/(^|[\s(])\*([^\s*](?:[^*]{0,1000}[^\s*])?)\*(?![\w*])/g, '$1$2');
  if (!/[_`[]/.test(unstarred)) return unstarred;
  return unstarred
    .replace(/\[([^[\]]{1,200})\]\(https?:[^\s()]{1,500}\)/g, '$1')
    .replace(/(^|\s)(__(?!\w+__)|_)([^\s_](?:[^_]{0,1000}[^\s_])?)\2(?!\w)/g, '$1$3')
    .replace(/(^|[^\w`])`([^`]{1,200})`(?!`)/g, '$1$2');
}

/** The line as it continues a side: with its bullet or number, and code as typed. */
export function continuation(line: Line): string {
  return line.fenced ? line.raw.trimEnd() : line.marker + line.text;
}

export function isQuestion(text: string): boolean {
  return /[?？؟]["”)]?$|___/.test(text);
}

export function isSentence(text: string): boolean {
  return /[.!?。！？।]["”]?[\s\u2600-\u27bf\ud800-\udfff\ufe0f]{0,12}$/.test(text.slice(-16));
}
