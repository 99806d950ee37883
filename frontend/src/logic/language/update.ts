import { unwatched, type Checkpoint } from '../common/checkpoint';
import type { DeckServer } from '../common/deckServer';
import { UserError } from '../common/errors';
import type { Library } from '../library/library';
import type { Deck } from '../library/model';
import { buildDeck, type DeckChoice } from './buildDeck';
import { checkDeck, checkLanguage } from './checkDecks';
import { parseLanguageFile, parseMeanings, type LanguageFile, type Meanings } from './deckFiles';
import { allPairs, pairCode, type Language } from './languages';

type Installed = { deck: Deck; choice: DeckChoice };

export function languageDecks(decks: Deck[]): Installed[] {
  const pairs = allPairs();
  return decks.flatMap((deck) => {
    const pair = pairs.find((each) => pairCode(each) === deck.langPair);
    return pair && deck.level ? [{ deck, choice: { ...pair, level: deck.level } }] : [];
  });
}

/** Makes something from what the server sent, and refuses the update at the first fault. */
function checked<Made>(subject: string, make: () => Made, problemsOf?: (made: Made) => string[]): Made {
  let fault: string | undefined;
  try {
    const made = make();
    fault = problemsOf?.(made).map((problem) => `${subject}: ${problem}`)[0];
    if (fault === undefined) return made;
  } catch (error) {
    fault = (error as Error).message;
  }
  throw new UserError(`The update was refused, and your decks are as they were. ${fault.slice(0, 160)}`);
}

function languageFetcher(
  server: DeckServer,
  meanings: Meanings,
): (language: Language) => Promise<LanguageFile> {
  const fetched = new Map<Language, LanguageFile>();
  return async (language) => {
    const known = fetched.get(language);
    if (known) return known;
    const json = await server.fetchDeckFile(`${language}.json`);
    const file = checked(
      `${language}.json`,
      () => parseLanguageFile(json, language),
      (parsed) => checkLanguage(language, parsed, meanings),
    );
    fetched.set(language, file);
    return file;
  };
}

/** Brings older language decks up to the server's version, and resolves to how many there were. */
export async function updateDecks(
  library: Library,
  server: DeckServer,
  checkpoint: Checkpoint = unwatched,
): Promise<number> {
  const json = await server.fetchDeckFile('meanings.json');
  const meanings = checked('meanings.json', () => parseMeanings(json));
  const fetchLanguage = languageFetcher(server, meanings);
  const older = languageDecks(library.decks.get()).filter(
    ({ deck }) => (deck.contentVersion ?? 0) < meanings.version,
  );

  const revisions = [];
  for (const { deck, choice } of older) {
    await checkpoint(revisions.length, older.length);
    const [native, target] = [await fetchLanguage(choice.native), await fetchLanguage(choice.target)];
    const revised = checked(deck.name, () => buildDeck(choice, { meanings, native, target }), checkDeck);
    revisions.push({ deckId: deck.id, revised });
  }
  await checkpoint(older.length, older.length);
  for (const { deckId, revised } of revisions) await library.reviseDeck(deckId, revised);
  return revisions.length;
}
