// Faults that similar apps have shipped, as raw snapshots through the real watcher, loop, overlay host and SQLite.
import { setImmediate as settle } from 'node:timers/promises';

import { openStorage } from '../../data/storage';
import { startBreaksOn } from '../../src/logic/breaks/onDevice';
import { openNodeSqlite } from '../../tools/nodeSqlite';
import { memoryKeyValues, memoryPictures } from '../../tools/replay/scriptedPhone';
import {
  appWindow,
  createRawPhone,
  inApp,
  KEYBOARD,
  LAUNCHER,
  NEWS,
  ON_REELS,
  REELS,
  SHADE,
  view,
  WHOLE,
} from './rawPhone';

const INTERVAL_SEC = 300;
const HOUR_SEC = 3600;

let phone, storage, breaks, connection, wallMs, problems;

beforeEach(async () => {
  phone = createRawPhone();
  connection = openNodeSqlite();
  wallMs = Date.UTC(2030, 0, 1);
  problems = [];
  const now = () => wallMs;
  storage = await openStorage({
    connection,
    keyValues: memoryKeyValues(),
    pictures: memoryPictures(),
    apiLevel: 34,
    now,
  });
  await storage.settings.update({ intervalMin: INTERVAL_SEC / 60, a11yConsentAt: wallMs });
  for (const packageId of [REELS, NEWS])
    await storage.settings.setWatched({ packageId, label: packageId }, true);
  const cards = [1, 2, 3, 4, 5, 6].map((n) => ({ front: `A${n}`, back: 'answer' }));
  await storage.library.addDeck({ name: 'A', source: 'paste', cards });
  const reportProblem = (...problem) => problems.push(problem);
  breaks = startBreaksOn(phone.device, { ...storage, decks: storage.library.decks, reportProblem }, now);
});

afterEach(async () => {
  await settle();
  await connection.close();
  expect(problems).toEqual([]);
});

function pass(seconds) {
  phone.state.uptimeMs += seconds * 1000;
  wallMs += seconds * 1000;
}

/** Ticks come as Kotlin sends them: when ordered, or while a window is attached. */
async function wait(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    pass(1);
    if (phone.state.orders.ticking || phone.state.layout) phone.emit({ type: 'tick' });
  }
  await settle();
}

async function show(changes) {
  phone.show(changes);
  await settle();
}

async function reachCow(screen = ON_REELS) {
  await show(screen);
  await wait(INTERVAL_SEC);
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, card: null, moos: 1 });
}

async function swipeOnOverlay() {
  phone.touch(true);
  breaks.overlay.send({ type: 'swipeUp' });
  await settle();
}

async function reachSecondCard() {
  await reachCow();
  await swipeOnOverlay();
  await swipeOnOverlay();
  expect(seen()).toMatchObject({ status: 'inBreak', card: 'A2' });
  expect(phone.state).toMatchObject({ drawing: true, audioFocus: true });
}

function seen() {
  const { layout, moos } = phone.state;
  const { status, accumulatedSec } = breaks.loop.progress.get();
  const card = layout?.stage.shown ? breaks.overlay.view.get().current.card.front : null;
  return { status, seconds: accumulatedSec, cow: layout?.cow.shown ?? false, card, moos };
}

function expectIdle() {
  expect(phone.state).toMatchObject({
    layout: null,
    drawing: false,
    audioFocus: false,
    orders: { ticking: false },
  });
}

// WatchdogTest.kt covers the removal itself.
test('JavaScript stops answering in a break: once it is back, the card stays gone and the break is still due', async () => {
  await reachSecondCard();
  pass(5);
  phone.emit({ type: 'windowsRemoved' });
  expect(phone.state).toMatchObject({ layout: null, drawing: false, audioFocus: false });
  await wait(2);
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, card: null, moos: 1 });
});

test('Home in a break leaves no overlay, and the break goes on from the same card', async () => {
  await reachSecondCard();
  await show(inApp(LAUNCHER));
  expectIdle();
  await show(ON_REELS);
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, card: null });
  await swipeOnOverlay();
  expect(breaks.overlay.view.get().current).toMatchObject({ n: 2, total: 5 });
});

test('during a call a feed counts and the cow comes with no moo; ringing puts a break off', async () => {
  await show({ ...ON_REELS, inCall: true });
  await wait(INTERVAL_SEC);
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, moos: 0 });
  await swipeOnOverlay();
  await show({ ringing: true });
  expectIdle();
  expect(seen().status).toBe('cowShown');
});

test('a break goes on when Android stops listing the app under the stage, and Home still ends it', async () => {
  await reachSecondCard();
  await show({ windows: [], probe: null, announcedUnderCover: [] });
  expect(seen()).toMatchObject({ status: 'inBreak', card: 'A2' });
  await show({ announcedUnderCover: [LAUNCHER] });
  expectIdle();
});

test('no window shows over the lock screen', async () => {
  await reachCow();
  await show({ displayOn: false, locked: true });
  expectIdle();
  await show({ displayOn: true });
  expectIdle();
  await show({ locked: false });
  expect(seen()).toMatchObject({ cow: true, moos: 1 });
});

test('the shade resets nothing, and brings no second moo', async () => {
  const pullShade = async () => {
    await show({ windows: [SHADE], probe: null });
    expectIdle();
    await wait(20);
    await show(ON_REELS);
  };
  await show(ON_REELS);
  await wait(100);
  await pullShade();
  expect(seen().seconds).toBe(100);
  await wait(INTERVAL_SEC - 100);
  await pullShade();
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, moos: 1 });
});

test('the keyboard hides the cow, which returns after it', async () => {
  await reachCow(inApp(NEWS));
  await show({ windows: [KEYBOARD, appWindow(NEWS)] });
  expectIdle();
  await show(inApp(NEWS));
  expect(seen()).toMatchObject({ status: 'cowShown', cow: true, moos: 1 });
});

// Kotlin answers any event from a watched app with a snapshot, so the event's kind never matters.
test('counting resumes from a snapshot alone after the launcher', async () => {
  await show(ON_REELS);
  await wait(10);
  await show(inApp(LAUNCHER));
  expect(Object.keys(phone.state.orders.viewIdsByPackage)).toContain(REELS);
  await wait(30);
  await show(ON_REELS);
  await wait(10);
  expect(seen().seconds).toBe(20);
});

test('time on the launcher is not counted', async () => {
  await show(ON_REELS);
  await wait(60);
  await show(inApp(LAUNCHER));
  expectIdle();
  await wait(600);
  await show(ON_REELS);
  expect(seen().seconds).toBe(60);
});

test('a feed in picture-in-picture earns no time and no cow', async () => {
  await show(ON_REELS);
  await show({
    windows: [appWindow(REELS, { pictureInPicture: true, focused: false }), appWindow(LAUNCHER)],
  });
  await wait(2 * INTERVAL_SEC);
  expect(seen()).toMatchObject({ seconds: 0, cow: false });
});

test('a feed that scrolls by itself brings no card, and the same scroll after a touch does', async () => {
  await reachCow();
  for (let second = 0; second < 120; second += 1) {
    phone.scroll(REELS, 200, 400, 200);
    await wait(1);
  }
  expect(seen()).toMatchObject({ status: 'cowShown', card: null });
  expect(phone.state.drawing).toBe(false);
  phone.touch();
  phone.scroll(REELS, 200, 400, 200);
  expect(seen().card).toBe('A1');
});

test('sideways scrolls in a profile bring no card', async () => {
  await reachCow();
  await show(inApp(REELS, []));
  phone.touch();
  phone.scroll(REELS, { deltaX: 200, itemIndex: 0 }, { deltaX: 200, itemIndex: 1 });
  expectIdle();
  expect(seen().status).toBe('cowShown');
});

test('a hidden pager beside a visible one is the video screen', async () => {
  await show(
    inApp(REELS, [view('clips_viewer_view_pager', { visible: false }), view('clips_viewer_view_pager')]),
  );
  await wait(10);
  expect(seen().seconds).toBe(10);
});

test('a pager with empty bounds is not', async () => {
  await show(inApp(REELS, [view('clips_viewer_view_pager', { bounds: { ...WHOLE, width: 0 } })]));
  await wait(10);
  expect(seen().seconds).toBe(0);
});

test('eight hours between two ticks count as one capped step', async () => {
  await show(ON_REELS);
  await wait(1);
  pass(8 * HOUR_SEC);
  phone.emit({ type: 'tick' });
  expect(seen()).toMatchObject({ status: 'counting', seconds: 11 });
});

test('moving the clock either way leaves the counter alone', async () => {
  await show(ON_REELS);
  await wait(10);
  for (const hours of [1, -2]) {
    wallMs += hours * HOUR_SEC * 1000;
    phone.emit({ type: 'tick' });
    expect(seen().seconds).toBe(10);
  }
});

test('an app switched off while a break is due has no cow, and another app still does', async () => {
  await reachCow();
  await storage.settings.setWatched({ packageId: REELS, label: REELS }, false);
  expectIdle();
  await show(inApp(NEWS));
  expect(seen().cow).toBe(true);
});

test('the break stays due as ticks go on past the interval', async () => {
  await reachCow();
  await wait(3 * INTERVAL_SEC);
  expect(seen()).toEqual({ status: 'cowShown', seconds: INTERVAL_SEC, cow: true, card: null, moos: 1 });
});

test('in split screen only the focused app counts', async () => {
  const focusOn = (packageId) =>
    show({
      ...ON_REELS,
      windows: [REELS, LAUNCHER].map((each) => appWindow(each, { focused: each === packageId })),
    });
  await focusOn(REELS);
  await wait(10);
  await focusOn(LAUNCHER);
  await wait(50);
  await focusOn(REELS);
  await wait(10);
  expect(seen().seconds).toBe(20);
});

test('a brief system window in a break leaves the same card up', async () => {
  await reachSecondCard();
  await show({ windows: [{ ...SHADE, focused: false }, appWindow(REELS)], probe: null });
  await show({ windows: [appWindow(REELS, { focused: false })] });
  await show({ windows: [appWindow(REELS)] });
  expect(seen()).toMatchObject({ status: 'inBreak', card: 'A2' });
});

test('a null root is survived, and a service that is on but not connected is reported', async () => {
  await reachCow();
  await show({ windows: [appWindow(null)], probe: null });
  expectIdle();
  await show({ ...ON_REELS, serviceConnected: false });
  expectIdle();
  expect(breaks.health.get()).toMatchObject({ known: true, service: 'notConnected' });
});

test('an hour in a feed’s app with no video screen is reported, at the cost of no tick', async () => {
  await show(inApp(REELS, []));
  expectIdle();
  await wait(HOUR_SEC);
  await show(inApp(LAUNCHER));
  expect(breaks.health.get().unrecognisedFeeds).toEqual([REELS]);
});
