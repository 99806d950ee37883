import { createQueue } from '../common/queue';
import type { Library } from '../library/library';
import type { Deck } from '../library/model';
import { loadDeck, type DeckChoice } from './buildDeck';
import type { ReadDeckFile } from './deckFiles';
import { pairCode } from './languages';

// A second press must see the deck that the first is still saving.
const inTurn = createQueue();

export const findInstalled = (decks: Deck[], choice: DeckChoice): Deck | undefined =>
  decks.find((deck) => deck.langPair === pairCode(choice) && deck.level === choice.level);

/** Adds the deck, unless it is there already. */
export function installDeck(choice: DeckChoice, library: Library, read: ReadDeckFile): Promise<Deck> {
  return inTurn(
    async () => findInstalled(library.decks.get(), choice) ?? library.addDeck(await loadDeck(choice, read)),
  );
}
