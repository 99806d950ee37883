import { readFileSync } from 'node:fs';
import path from 'node:path';

import { captures, MAIN, sources } from './kotlin';

const FORBIDDEN = {
  'reads words':
    /\b(get)?(text|hintText|beforeText|tooltipText|(content|state|supplemental)Description|(pane|container)?Title|extras|parcelableData)\b|\.error\b|getError|ByText|ExtraData/i,
  // The description of a node or an event contains its text.
  'prints a node':
    /\$\{?(node|child|root|event|window)\b(?!\.)|\b(node|child|root|event|window)\??\.toString/,
  acts: /perform\w*Action|dispatchGesture|GestureDescription|softKeyboardController|\binputMethod\b(?!")/,
  'captures the screen or keys': /Screenshot|MediaProjection|onKeyEvent|onMotionEvent/,
  'uses the network': /java\.net|okhttp|HttpURLConnection/,
};

const violations = (source) => Object.keys(FORBIDDEN).filter((name) => FORBIDDEN[name].test(source));

test.each(Object.keys(sources))('%s reads no words and performs no action', (file) => {
  expect(violations(sources[file])).toEqual([]);
});

test.each([
  ['node.text', 'reads words'],
  ['node.getText()', 'reads words'],
  ['with(node) { hintText }', 'reads words'],
  ['node.contentDescription', 'reads words'],
  ['window.title', 'reads words'],
  ['root.findAccessibilityNodeInfosByText("Reels")', 'reads words'],
  ['Log.d(LOG_TAG, "$node")', 'prints a node'],
  ['node.performAction(16)', 'acts'],
  ['service.performGlobalAction(1)', 'acts'],
  ['service.dispatchGesture(swipe, null, null)', 'acts'],
  ['service.takeScreenshot(0, worker, callback)', 'captures the screen or keys'],
])('the guard fails on a planted %s', (line, violation) => {
  const planted = sources['WindowReader.kt'].replace('if (node.isEditable)', (rest) => `${line}\n${rest}`);
  expect(violations(planted)).toEqual([violation]);
});

test('the service asks Android for window layout and nothing more', () => {
  const xml = readFileSync(path.join(MAIN, 'res/xml/watch_service.xml'), 'utf8');
  expect(captures(xml, /android:(can\w+)=/g)).toEqual(['canRetrieveWindowContent']);
  expect(captures(xml, /\b(flag\w+)/g).sort()).toEqual([
    'flagIncludeNotImportantViews',
    'flagReportViewIds',
    'flagRetrieveInteractiveWindows',
  ]);
  expect(xml).toContain('android:isAccessibilityTool="false"');
});

test('no wake lock is taken, and no window can draw over the lock screen', () => {
  for (const source of Object.values(sources)) {
    expect(source).not.toMatch(/WakeLock|HeadlessJsTaskService|TYPE_ACCESSIBILITY_OVERLAY|SHOW_WHEN_LOCKED/);
  }
});
