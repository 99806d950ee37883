export const sum = <Item>(items: Item[], amount: (item: Item) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

/** The trait that the most characters have, such as a font or a size. */
export function prevailing<Item extends { text: string }, Trait>(
  items: Item[],
  traitOf: (item: Item) => Trait,
): Trait | undefined {
  const weights = new Map<Trait, number>();
  let best: Trait | undefined;
  let most = -1;
  for (const item of items) {
    const trait = traitOf(item);
    const weight = (weights.get(trait) ?? 0) + item.text.length;
    weights.set(trait, weight);
    if (weight > most) [best, most] = [trait, weight];
  }
  return best;
}
