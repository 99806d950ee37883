export type Sibling<Card> = { card: Card; note: string | number };

/** The largest break, so that no break holds two cards of one note. */
const NOTES_BETWEEN = 10;

/** Keeps the given order as far as it can while it moves the cards of each note away from one another. */
export function keepSiblingsApart<Card>(ordered: readonly Sibling<Card>[]): Card[] {
  type Placed = { card: Card; place: number; turn: number; index: number };
  const notes = new Map<Sibling<Card>['note'], Placed[]>();
  let lastPlace = -1;
  const placed = ordered.map(({ card, note }, index) => {
    if (note !== ordered[index - 1]?.note) lastPlace += 1;
    const siblings = notes.get(note) ?? [];
    const entry = { card, place: lastPlace, turn: siblings.length, index };
    siblings.push(entry);
    notes.set(note, siblings);
    return entry;
  });

  for (const siblings of notes.values()) {
    if (siblings.length < 2) continue;
    const gap = Math.min(NOTES_BETWEEN, Math.ceil((lastPlace + 1) / 2), lastPlace / (siblings.length - 1));
    let earliest = 0;
    for (const entry of siblings) {
      // Later cards move back, but none past the end, where there would be nothing left to part them.
      const latest = lastPlace - gap * (siblings.length - 1 - entry.turn);
      entry.place = Math.min(Math.max(entry.place, earliest), latest);
      earliest = entry.place + gap;
    }
  }
  return placed
    .sort((one, other) => one.place - other.place || one.turn - other.turn || one.index - other.index)
    .map(({ card }) => card);
}
