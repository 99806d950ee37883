import { Parser } from 'htmlparser2';

export type PlainSide = {
  text: string;
  /** The `src` of each picture. */
  pictures: string[];
  /** How many lines come before Anki's `<hr id=answer>`, if it is there. */
  linesAboveDivider: number | null;
};

const words = (list: string): Set<string> => new Set(list.split(' '));
const UNSEEN = words(
  'script style title template rp button select textarea audio video svg canvas iframe noscript',
);
const BLOCKS = words(
  'div p br hr li ul ol dl dt dd tr table caption h1 h2 h3 h4 h5 h6 blockquote pre section article header footer center details summary figure figcaption',
);
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';
const NOTHING_HIDDEN: ReadonlySet<string> = new Set();
/** Stands for a space of code's indentation until the lines have been trimmed. */
const KEPT_SPACE = '\0';

/** Drops Anki's own tags: sounds and speech whole, and the marks around LaTeX. */
export function withoutMediaTags(text: string): string {
  if (!text.includes('[')) return text;
  return text.replace(
    /\[sound:[^\]]{0,500}\]|\[anki:tts[^\]]{0,500}\][^[]*\[\/anki:tts\]|\[\/?(latex|\$\$?)\]/g,
    '',
  );
}

/** HTML as a reader would see it. `hidden` holds the ".class" and "#id" selectors that a style sheet hides. */
export function readHtml(source: string, hidden = NOTHING_HIDDEN): PlainSide {
  const html = withoutMediaTags(source);
  if (!/[<&]/.test(html)) return { text: withSingleSpaces(html), pictures: [], linesAboveDivider: null };
  reader = new SideReader(hidden);
  parser.parseComplete(html);
  return reader.finish();
}

function withSingleSpaces(text: string): string {
  return text.trim().replace(/\s\s+|[^\S ]/g, ' ');
}

class SideReader {
  private readonly lines: string[] = [];
  private readonly pictures: string[] = [];
  private readonly listCounts: (number | null)[] = [];
  private linesAboveDivider: number | null = null;
  private line = '';
  private bullet = '';
  private raised: string | null = null;
  private unseenDepth = 0;
  private preDepth = 0;

  constructor(private readonly hidden: ReadonlySet<string>) {}

  open(name: string, attributes: Record<string, string>): void {
    if (this.unseenDepth > 0 || UNSEEN.has(name) || isHidden(attributes, this.hidden))
      return void (this.unseenDepth += 1);
    if (BLOCKS.has(name)) this.endLine();
    if (name === 'hr' && attributes.id === 'answer') this.linesAboveDivider ??= this.lines.length;
    else if (name === 'img' && attributes.src) this.pictures.push(attributes.src);
    else if (name === 'ul' || name === 'ol') this.listCounts.push(name === 'ol' ? 0 : null);
    else if (name === 'li') this.bullet = nextBullet(this.listCounts);
    else if (name === 'pre') this.preDepth += 1;
    else if (name === 'sup') this.raised ??= '';
    else if (name === 'rt') this.write('[');
  }

  text(text: string): void {
    if (this.unseenDepth > 0) return;
    if (this.preDepth === 0) return this.write(text);
    text.split('\n').forEach((part, index) => {
      if (index > 0) this.endLine();
      const isIndented = this.line === '' && part.trim();
      this.write(isIndented ? part.replace(/^\s+/, (indent) => KEPT_SPACE.repeat(indent.length)) : part);
    });
  }

  close(name: string): void {
    if (this.unseenDepth > 0) return void (this.unseenDepth -= 1);
    if (BLOCKS.has(name)) this.endLine();
    if (name === 'ul' || name === 'ol') this.listCounts.pop();
    else if (name === 'li') this.bullet = '';
    else if (name === 'pre') this.preDepth -= 1;
    else if (name === 'rt') this.write(']');
    else if ((name === 'td' || name === 'th') && this.line.trim()) this.write(' | ');
    else if (name === 'sup' && this.raised !== null) {
      this.line += superscript(this.raised);
      this.raised = null;
    }
  }

  finish(): PlainSide {
    this.endLine();
    return {
      text: this.lines.join('\n'),
      pictures: this.pictures,
      linesAboveDivider: this.linesAboveDivider,
    };
  }

  private write(text: string): void {
    if (this.raised === null) this.line += text;
    else this.raised += text;
  }

  private endLine(): void {
    if (!this.line) return;
    const spaced = withSingleSpaces(this.line);
    const text = spaced.endsWith(' |') ? spaced.slice(0, -2) : spaced;
    this.line = '';
    if (!text) return;
    this.lines.push(this.bullet + (text.includes(KEPT_SPACE) ? text.split(KEPT_SPACE).join(' ') : text));
    this.bullet = '';
  }
}

// Making a parser takes as long as parsing a field, so one serves all readers.
let reader = new SideReader(NOTHING_HIDDEN);
const parser = new Parser({
  onopentag: (name, attributes) => reader.open(name, attributes),
  ontext: (text) => reader.text(text),
  onclosetag: (name) => reader.close(name),
});

function isHidden(attributes: Record<string, string>, hidden: ReadonlySet<string>): boolean {
  const { style } = attributes;
  if ('hidden' in attributes || (style && /display\s*:\s*none|visibility\s*:\s*hidden/i.test(style)))
    return true;
  if (hidden.size === 0) return false;
  return (
    hidden.has(`#${attributes.id}`) ||
    (attributes.class ?? '').split(' ').some((name) => hidden.has(`.${name}`))
  );
}

function nextBullet(listCounts: (number | null)[]): string {
  const count = listCounts[listCounts.length - 1];
  if (typeof count !== 'number') return '• ';
  listCounts[listCounts.length - 1] = count + 1;
  return `${count + 1}. `;
}

/** 10<sup>3</sup> must not read as 103. Ordinal endings, marks and footnotes lose nothing on the line. */
function superscript(text: string): string {
  if (/^[\d+\-−]+$/.test(text))
    return text.replace(/./g, (sign) => SUPERSCRIPTS.charAt('0123456789+-−'.indexOf(sign)));
  if (/^(st|nd|rd|th|e|er|re|ème|[^\da-z]*|\[.*)$/i.test(text.trim())) return text;
  return text.length === 1 ? `^${text}` : `^(${text})`;
}
