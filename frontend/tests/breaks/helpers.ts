import { Player } from '../../tools/replay/player';
import { scenarioShape } from '../../tools/replay/scenario';

export const FEED = 'com.instagram.android';
export const NEWS = 'org.example.news';
export const DAY = 86_400;

/** A phone with a five-minute interval and breaks of three, showing a watched app. */
export const inWatchedApp = ({ settings = {}, steps = [], ...scenario } = {}, parts = {}) =>
  Player.start(
    scenarioShape.parse({
      watch: [FEED, NEWS],
      decks: { A: 20 },
      settings: { intervalMin: 5, breakSize: 3, ...settings },
      steps: [['open', NEWS], ...steps],
      ...scenario,
    }),
    parts,
  );

export const withCowWaiting = (scenario = {}, parts = {}) =>
  inWatchedApp({ ...scenario, steps: [['wait', 300]] }, parts);

export const swipes = (count) => Array(count).fill(['swipe']);

export async function after(player, ...steps) {
  await player.play(...steps);
  return player.report();
}

/** The fronts that so many swipes bring. */
export async function frontsOf(player, count) {
  const fronts = [];
  while (fronts.length < count) fronts.push((await after(player, ['swipe'])).card);
  return fronts;
}
