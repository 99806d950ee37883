// Counts, rates, pastes and deletes for ever on the files in a folder, printing each step once it is acknowledged.
import { existsSync, readFileSync, renameSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeSqlite } from '../../tools/nodeSqlite';
import { Player } from '../../tools/replay/player';
import { scenarioShape } from '../../tools/replay/scenario';

const folder = process.argv[2];
const say = (...fact) => writeSync(1, `${JSON.stringify(fact)}\n`);

// Like async storage on Android, each value is replaced whole or not at all.
const keyValues = {
  getItem: async (key) => (existsSync(join(folder, key)) ? readFileSync(join(folder, key), 'utf8') : null),
  setItem: async (key, value) => {
    writeFileSync(join(folder, 'next'), value);
    renameSync(join(folder, 'next'), join(folder, key));
  },
};

async function main() {
  const scenario = scenarioShape.parse({
    settings: { intervalMin: 5, breakSize: 10 },
    watch: ['news'],
    steps: [['open', 'news']],
  });
  const player = await Player.start(scenario, {
    connection: openNodeSqlite(join(folder, 'library.db')),
    keyValues,
  });
  const { study, library } = player.storage;
  const { saveReview } = study;
  study.saveReview = (card, review) =>
    saveReview(card, review).then(() => say('reviewed', card.id, card.deckId, review.shownCount));
  player.loop.progress.subscribe(({ accumulatedSec }) => say('counted', accumulatedSec));
  const has = (name) => library.decks.get().some((deck) => deck.name === name);
  if (!has('Kept')) await player.play(['addDeck', 'Kept', 40]);

  const activities = {
    counting: () => player.play(['wait', 300]),
    rating: async () => {
      for (let card = 0; card < 11; card += 1)
        await player.play(['swipe'], ['rate', card % 2 ? 'knew' : 'again']);
    },
    pasting: () => has('Pasted') || player.play(['addDeck', 'Pasted', 1500]),
    deleting: () => player.play(['deleteDeck', 'Pasted']),
  };
  for (;;) {
    for (const [name, activity] of Object.entries(activities)) {
      say('begins', name);
      await activity();
    }
  }
}

void main();
