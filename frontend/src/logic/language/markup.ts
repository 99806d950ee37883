/** Text with its readings, stored as `水~みず~mizu`. */
export type Spelling = { text: string; readings: string[] };

/** A word has the ids of its meanings and grammar notes. What lies between words has none. */
export type Piece = Spelling & { ids: string[] };

export function parseSpelling(markup: string): Spelling {
  const [text = '', ...readings] = markup.split('~');
  return { text, readings };
}

/** Splits `[She=she] [ran=run+past].` Whatever is outside brackets is kept as written, so each language spaces its own way. */
export function parseSentence(markup: string): Piece[] {
  return markup
    .split(/(\[[^[\]]*\])/)
    .filter((part) => part !== '')
    .map((part) => {
      const [, spelling, ids] = /^\[([^=]+)=([^=]+)\]$/.exec(part) ?? [];
      return spelling && ids
        ? { ...parseSpelling(spelling), ids: ids.split('+') }
        : { text: part, readings: [], ids: [] };
    });
}

export function plainText(pieces: readonly { text: string }[]): string {
  return pieces.map((piece) => piece.text).join('');
}
