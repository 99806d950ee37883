import * as fc from 'fast-check';
import { readBundledDeckFile } from '../../data/bundledDecks';
import { loadDeck } from '../../src/logic/language/buildDeck';
import { groupWords, placePopover } from '../../src/logic/language/glossLayout';
import { LANGUAGES, LEVELS } from '../../src/logic/language/languages';
import { parseSentence } from '../../src/logic/language/markup';

const written = (groups) =>
  groups.map((group) => group.map(({ before, word, after }) => before + word.text + after).join('|'));

test.each([
  ['es', '[Ana=a], ¿[dónde=a] [estás=a]?', ['Ana,', '¿dónde', 'estás?']],
  ['fr', "[Veux=a]-[tu=a] [l'=a][eau=a]\u00a0?", ['Veux-|tu', "l'|eau\u00a0?"]],
  ['ko', '[고양이=a][가=a] [자요=a].', ['고양이|가', '자요.']],
  ['ja', '[彼=a][は=a]、「[はい=a]」[と=a]。', ['彼', 'は、', '「はい」', 'と。']],
])('in %s, punctuation and parts of one written word stay together', (lang, markup, groups) => {
  const words = parseSentence(markup).map(({ text, ids }) => ({ text, meaning: ids[0] }));
  expect(written(groupWords(words, lang))).toEqual(groups);
});

test.each(LANGUAGES)('grouping loses nothing of any %s sentence', async (target) => {
  const unspaced = (text) => text.replace(/[ |]/g, '');
  for (const level of LEVELS) {
    const native = target === 'en' ? 'es' : 'en';
    const { cards } = await loadDeck({ native, target, level }, readBundledDeckFile);
    expect(cards.map(({ lesson }) => unspaced(written(groupWords(lesson.words, target)).join('')))).toEqual(
      cards.map(({ example }) => unspaced(example)),
    );
  }
});

test('the popover goes above its word, or below when there is no room', () => {
  const place = (y) =>
    placePopover(
      { x: 100, y, width: 50, height: 48 },
      { width: 120, height: 60 },
      { width: 300, height: 400 },
    );
  expect(place(200)).toEqual({ left: 65, top: 136, side: 'above' });
  expect(place(20)).toEqual({ left: 65, top: 72, side: 'below' });
});

test('a popover that can fit on the card does, wherever its word is', () => {
  const card = { width: 300, height: 260 };
  const between = (min, max) => fc.integer({ min, max });
  const word = fc.record({
    x: between(0, 252),
    y: between(-47, 259),
    width: between(48, 48),
    height: between(48, 120),
  });
  const popover = fc.record({ width: between(40, 284), height: between(40, 260) });
  fc.assert(
    fc.property(word, popover, (anchor, size) => {
      const { left, top } = placePopover(anchor, size, card);
      return left >= 0 && top >= 0 && left + size.width <= card.width && top + size.height <= card.height;
    }),
    { seed: 11, numRuns: 500 },
  );
});
