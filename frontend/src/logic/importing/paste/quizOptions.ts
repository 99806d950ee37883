export type Option = { letter: string; text: string; ticked: boolean };

const OPTION = /^[([（]?([a-h])(?:[)\]）、．]\s*|[.:：]\s+|\.(?=[^\0-\x7f]))(\S.*)$/i;
const TICK = /[✅✔✓☑]\ufe0f?|\(correct( answer)?\)/i;

/** The options on a line, if the first of them is number `index` (0 for A). There may be several: "a) red b) blue". */
export function optionsIn(text: string, index: number, bold: boolean): Option[] {
  const [, letter = '', rest = ''] = OPTION.exec(text) ?? [];
  if (letter.toLowerCase().charCodeAt(0) !== 97 + index) return [];
  const next = text
    .slice(0, text.length - rest.length)
    .trim()
    .replace(letter, String.fromCharCode(letter.charCodeAt(0) + 1));
  const at = rest.replace(/\s/g, ' ').indexOf(` ${next} `);
  const own = at < 0 ? rest : rest.slice(0, at);
  const option = { letter, text: own.replace(TICK, '').trim(), ticked: TICK.test(own) || (bold && at < 0) };
  return at < 0 ? [option] : [option, ...optionsIn(rest.slice(at + 1), index + 1, false)];
}

/** Turns an answer given by letter ("B", "b) Paris", "A and C") into the text of its options. */
export function resolveLetters(answer: string, options: Option[]): string {
  const textOf = (letter: string): string | undefined =>
    options.find((option) => option.letter.toLowerCase() === letter.toLowerCase())?.text;
  const [, letters = '', tail = ''] =
    /^(?:option )?[([（]?([a-h](?:(?:, ?| ?[&/] ?|,? and )[a-h]\b(?! [a-z]{4}))*)\b([^]*)$/i.exec(answer) ??
    [];
  const texts = letters
    .split(/\W+/)
    .filter((word) => word.length === 1)
    .map(textOf);
  const isOptionText = options.some(({ text }) => text === answer) && !textOf(answer);
  if (texts.length === 0 || texts.includes(undefined) || isOptionText) return answer;
  const chosen = texts.join(', ');
  const rest = tail.replace(/^[\s)\]）.。:：,、–—-]+/, '');
  if (rest.toLowerCase().startsWith(chosen.toLowerCase())) return rest;
  if (rest === '' || rest.toLowerCase() === `(${chosen.toLowerCase()})`) return chosen;
  // In "A mammal", the letter is a word.
  return /^ [\w"]/.test(tail) && !/^ (is|because)\b/.test(tail) ? answer : `${chosen}\n${rest}`;
}
