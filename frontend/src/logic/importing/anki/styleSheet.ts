/** The ".class" and "#id" selectors that a style sheet hides outright and that no other rule of it shows. */
export function hiddenSelectors(css: string): Set<string> {
  const hidden = new Set<string>();
  const shown = new Set<string>();
  const uncommented = css
    .split('/*')
    .map((piece, index) => (index === 0 ? piece : piece.slice(piece.indexOf('*/') + 2)));
  let depth = 0;
  for (const block of uncommented.join('').split('}')) {
    const parts = block.split('{');
    depth += parts.length - 1;
    const [selectors = '', declarations = ''] = parts.slice(-2);
    const display = /(?:^|[\s;])display\s*:\s*([a-z]+)/i.exec(declarations)?.[1];
    // A rule inside another, such as @media, holds only some of the time.
    if (display === 'none' && depth === 1)
      selectors.split(',').forEach((selector) => hidden.add(selector.trim()));
    else if (display && display !== 'none')
      selectors.match(/[.#][\w-]+/g)?.forEach((name) => shown.add(name));
    depth = Math.max(depth - 1, 0);
  }
  return new Set([...hidden].filter((selector) => /^[.#][\w-]+$/.test(selector) && !shown.has(selector)));
}
