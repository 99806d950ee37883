import { memoryKeyValues } from '../../tools/replay/scriptedPhone';
import { after, FEED, inWatchedApp, NEWS, swipes, withCowWaiting } from './helpers';

test('typing counts in an ordinary app but not in a feed', async () => {
  const player = await inWatchedApp();
  expect(await after(player, ['keyboard', true], ['wait', 40])).toMatchObject({ seconds: 40 });
  expect(await after(player, ['open', FEED], ['screen', 'video'], ['wait', 40])).toMatchObject({
    seconds: 40,
  });
  expect(await after(player, ['keyboard', false], ['wait', 7])).toMatchObject({ seconds: 47 });
});

test('short visits add up to the fraction of a second', async () => {
  const player = await inWatchedApp();
  const visit = [
    ['wait', 0.5],
    ['open', 'launcher'],
    ['wait', 9],
    ['open', NEWS],
  ];
  expect(await after(player, ...Array(8).fill(visit).flat())).toMatchObject({ seconds: 4 });
});

test('leaving the app saves the counter to the second', async () => {
  const player = await inWatchedApp();
  expect(await after(player, ['wait', 43], ['display', false], ['kill'])).toMatchObject({ seconds: 43 });
});

test('a break with a card done stays due when the interval is raised', async () => {
  const player = await withCowWaiting();
  const report = await after(player, ...swipes(2), ['close'], ['set', { intervalMin: 30 }]);
  expect(report).toMatchObject({ status: 'cowShown', cow: 'cow' });
});

test('a break stays due when the interval was raised during its sitting', async () => {
  const player = await withCowWaiting();
  await player.play(['swipe'], ['set', { intervalMin: 30 }], ['close'], ['kill']);
  expect(await after(player, ['set', { breakSize: 5 }])).toMatchObject({ status: 'cowShown', moos: 1 });
});

test('a break that falls due again after the interval was raised moos again', async () => {
  const player = await withCowWaiting();
  expect(await after(player, ['set', { intervalMin: 10 }], ['wait', 300])).toMatchObject({
    cow: 'cow',
    moos: 2,
  });
});

test('a kill does not make the cow moo twice', async () => {
  expect(await after(await withCowWaiting(), ['kill'])).toMatchObject({ cow: 'cow', moos: 1 });
});

test('resetting progress clears reviews and the counter, and starts the decks over', async () => {
  const player = await withCowWaiting({ decks: { A: 5, B: 5 } });
  await player.play(...swipes(2));
  await player.storage.library.clearReviews();
  player.loop.resetCounter();
  expect(await after(player)).toMatchObject({ status: 'counting', seconds: 0, card: null });
  expect((await player.report()).reviews).toEqual({});
  expect(await after(player, ['wait', 300], ['swipe'])).toMatchObject({ card: 'A1', total: 3 });
});

test('an hour away from the watched apps asks for no tick and writes nothing', async () => {
  const keyValues = memoryKeyValues();
  const player = await inWatchedApp(
    {
      steps: [
        ['wait', 20],
        ['open', 'launcher'],
      ],
    },
    { keyValues },
  );
  const calls = [
    jest.spyOn(keyValues, 'setItem'),
    ...['run', 'all'].map((name) => jest.spyOn(player.storage.database, name)),
  ];
  await player.play(['wait', 1800], ['open', 'org.example.mail'], ['keyboard', true], ['wait', 1800]);
  expect(player.phone.ticking).toBe(false);
  calls.forEach((call) => expect(call).not.toHaveBeenCalled());
});
