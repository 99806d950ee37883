/** A `{{filter:Name}}`. Filters are in the order that they apply: the one nearest the name first. */
export type Reference = { kind: 'field'; name: string; filters: string[] };

type Content = { kind: 'html'; html: string } | Reference;

type Part =
  | Content
  /** Skips to the part at `end` unless the field is filled, or unless it is empty. */
  | { kind: 'condition'; name: string; filled: boolean; end: number };

export type Template = { parts: Part[]; references: Reference[]; css: string };

const INERT_ENDS: Record<string, string> = { '<!--': '-->', '<script': '</script>', '<style': '</style>' };

export function parseTemplate(source: string): Template {
  const { html, css } = setInertPartsAside(source);
  const parts: Part[] = [];
  const open: Extract<Part, { kind: 'condition' }>[] = [];
  html.split(/\{\{+([^{}]*)\}\}+/).forEach((piece, index) => {
    const tag = piece.trim();
    const name = tag.slice(1).trim();
    if (index % 2 === 0) {
      parts.push({ kind: 'html', html: piece });
    } else if (tag.startsWith('#') || tag.startsWith('^')) {
      const condition = { kind: 'condition' as const, name, filled: tag.startsWith('#'), end: Infinity };
      open.push(condition);
      parts.push(condition);
    } else if (tag.startsWith('/')) {
      const condition = open.pop();
      if (condition) condition.end = parts.length;
    } else {
      const [field = '', ...filters] = tag.split(':').reverse();
      parts.push({ kind: 'field', name: field.trim(), filters: filters.map((filter) => filter.trim()) });
    }
  });
  return { parts, css, references: parts.filter((part) => part.kind === 'field') };
}

/** Scripts and styles are often most of a template. Removed once, they aren't parsed again for every card. */
function setInertPartsAside(source: string): { html: string; css: string } {
  const lowered = source.replace(/<\/?(script|style)/gi, (tag) => tag.toLowerCase());
  const opening = /<!--|<script|<style/g;
  let html = '';
  let css = '';
  let position = 0;
  for (let found = opening.exec(lowered); found; found = opening.exec(lowered)) {
    const closing = INERT_ENDS[found[0]] as string;
    const end = lowered.indexOf(closing, found.index);
    if (end < 0) break;
    html += lowered.slice(position, found.index);
    if (found[0] === '<style') css += lowered.slice(lowered.indexOf('>', found.index) + 1, end);
    position = opening.lastIndex = end + closing.length;
  }
  return { html: html + lowered.slice(position), css };
}

/** The parts that a note's filled and empty fields leave in. */
export function partsShown({ parts }: Template, isFilled: (name: string) => boolean): Content[] {
  const shown: Content[] = [];
  for (let index = 0; index < parts.length;) {
    const part = parts[index] as Part;
    index = part.kind === 'condition' && isFilled(part.name) !== part.filled ? part.end : index + 1;
    if (part.kind !== 'condition') shown.push(part);
  }
  return shown;
}
