/** Lets the screen draw, and throws once the user has cancelled. */
export type Pause = () => Promise<void>;

const ITEMS_BETWEEN_PAUSES = 50;

export async function forEachPausing<Item>(
  items: Item[],
  visit: (item: Item, index: number) => void,
  pause: Pause,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_BETWEEN_PAUSES === 0) await pause();
    visit(item, index);
  }
}

export async function flatMapPausing<Item, Result>(
  items: Item[],
  map: (item: Item, index: number) => Result[],
  pause: Pause,
): Promise<Result[]> {
  const results: Result[][] = [];
  await forEachPausing(items, (item, index) => results.push(map(item, index)), pause);
  return results.flat();
}
