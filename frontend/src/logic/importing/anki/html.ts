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
  const side: PlainSide = { text: '', pictures: [], linesAboveDivider: null };
  if (!/[<&]/.test(html)) return { ...side, text: html.replace(/\s+/g, ' ').trim() };

  const lines: string[] = [];
  const listCounts: (number | null)[] = [];
  let line = '';
  let bullet = '';
  let raised: string | null = null;
  let unseenDepth = 0;
  let preDepth = 0;

  function write(text: string): void {
    if (raised === null) line += text;
    else raised += text;
  }
  function endLine(): void {
    const text = line.replace(/\s+/g, ' ').trim().replace(/ \|$/, '');
    line = '';
    if (!text) return;
    lines.push(bullet + text.split(KEPT_SPACE).join(' '));
    bullet = '';
  }

  new Parser({
    onopentag(name, attributes) {
      if (unseenDepth > 0 || UNSEEN.has(name) || isHidden(attributes, hidden)) return void (unseenDepth += 1);
      if (BLOCKS.has(name)) endLine();
      if (attributes.id === 'answer' && name === 'hr') side.linesAboveDivider ??= lines.length;
      if (name === 'img' && attributes.src) side.pictures.push(attributes.src);
      else if (name === 'ul' || name === 'ol') listCounts.push(name === 'ol' ? 0 : null);
      else if (name === 'li') bullet = nextBullet(listCounts);
      else if (name === 'pre') preDepth += 1;
      else if (name === 'sup') raised ??= '';
      else if (name === 'rt') write('[');
    },
    ontext(text) {
      if (unseenDepth > 0) return;
      if (preDepth === 0) return write(text);
      text.split('\n').forEach((part, index) => {
        if (index > 0) endLine();
        write(
          line === '' && part.trim()
            ? part.replace(/^\s+/, (indent) => KEPT_SPACE.repeat(indent.length))
            : part,
        );
      });
    },
    onclosetag(name) {
      if (unseenDepth > 0) return void (unseenDepth -= 1);
      if (BLOCKS.has(name)) endLine();
      if (name === 'ul' || name === 'ol') listCounts.pop();
      else if (name === 'li') bullet = '';
      else if (name === 'pre') preDepth -= 1;
      else if (name === 'rt') write(']');
      else if ((name === 'td' || name === 'th') && line.trim()) write(' | ');
      else if (name === 'sup' && raised !== null) {
        line += superscript(raised);
        raised = null;
      }
    },
  }).end(html);
  endLine();
  return { ...side, text: lines.join('\n') };
}

function isHidden(attributes: Record<string, string>, hidden: ReadonlySet<string>): boolean {
  if ('hidden' in attributes || /display\s*:\s*none|visibility\s*:\s*hidden/i.test(attributes.style ?? ''))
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
