import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

// Set SCREENSHOTS to a folder to keep a picture of every screen in every layout.
const LAYOUTS = {
  '360x640': { viewport: { width: 360, height: 640 }, axe: true },
  '412x915': { viewport: { width: 412, height: 915 } },
  '320x568': { viewport: { width: 320, height: 568 } },
  landscape: { viewport: { width: 740, height: 360 } },
  'large-text': { viewport: { width: 360, height: 740 }, textScale: 2 },
};

/** Scales text as Android's font size does: all of it, but not icons, the tab bar or the practice phone's own bar. */
function scaleText(scale) {
  const scaled = new WeakMap();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto], input, textarea')) {
      const style = getComputedStyle(element);
      const isExempt =
        style.fontFamily.includes('ionicons') || element.closest('[role=toolbar], [role=tablist]');
      if (isExempt || style.fontSize === scaled.get(element)) continue;
      scaled.set(element, `${parseFloat(style.fontSize) * scale}px`);
      element.style.fontSize = scaled.get(element);
    }
  }).observe(document, { subtree: true, childList: true });
}

function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility() && !one.closest('[inert], [aria-hidden=true]'),
    );
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent.slice(0, 30);
  for (const control of shown(
    '[role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], input, textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5)
      faults.push(`small target: ${nameOf(control)}, ${width} by ${height}`);
  }
  for (const text of shown('[dir=auto]')) {
    const box = text.getBoundingClientRect();
    if (box.left < -0.5 || box.right > innerWidth + 0.5) faults.push(`off the side: ${nameOf(text)}`);
    let scrolls = !!text.closest('[data-testid=card]');
    for (let parent = text; parent; parent = parent.parentElement)
      scrolls ||= getComputedStyle(parent).overflowY === 'auto';
    if (!scrolls && (box.top < -0.5 || box.bottom > innerHeight + 0.5))
      faults.push(`out of reach: ${nameOf(text)}`);
  }
  return faults;
}

for (const [name, { viewport, axe, textScale }] of Object.entries(LAYOUTS)) {
  test(`every screen is usable at ${name}`, async ({ phone, page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    if (textScale) await page.addInitScript(scaleText, textScale);
    let count = 0;
    await tour(phone, async (screen) => {
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}/${(count += 1) + 100} ${screen}.png`,
        });
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      if (!axe) return;
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
          screen,
        )
        .toEqual([]);
    });
  });
}

test('with reduced motion the cow and the flip are at their end at once', async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.setUp();
  await phone.paste('la vaca\tthe cow');
  await page.evaluate(`window.steps = new Set();
    new MutationObserver((changes) => changes.forEach(({ target }) =>
      steps.add(/translateX\\(.+?\\)|rotateY\\(.+?\\)/.exec(target.style.transform)?.[0] ?? 'translateX(0px)'),
    )).observe(document.body, { subtree: true, attributeFilter: ['style'] }); 0`);
  await phone.startBreak();
  await phone.flip();
  const steps = await page.evaluate('[...steps]');
  expect(steps.filter((step) => !/\((0px|-84px|0deg|-?90deg)\)/.test(step))).toEqual([]);
});
