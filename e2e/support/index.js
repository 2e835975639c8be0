import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { isErrorLine, startProduct } from '../../simulation/product.js';
import { storedSignIn } from '../../simulation/storedSignIn.js';
import { chromiumOptions } from './chromium.js';

export { expect };

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

const DEVICES = ['camera', 'microphone'];

export const signedInState = (origin, person) => ({
  cookies: [],
  origins: [{ origin, localStorage: [storedSignIn(person)] }],
});

export const test = base.extend({
  /** The running product, which a worker's tests share. See simulation/product.js. */
  product: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const product = await startProduct();
      await use(product);
      await product.stop();
    },
    { scope: 'worker' },
  ],

  /** Uncaught page errors and server error logs fail the test, unless it calls `allow(pattern)`. */
  errors: [
    async ({ product }, use, testInfo) => {
      const firstLine = product.output.length;
      const noted = [];
      const allowed = [];
      await use({ note: (text) => noted.push(text), allow: (pattern) => allowed.push(pattern) });

      // The next test gets a whole product, whatever this one broke.
      product.school.dismiss();
      await product.startServer();
      await Promise.all([product.thawJanus(0), product.thawJanus(1)]);

      const output = product.output.slice(firstLine);
      if (output.length > 0) await testInfo.attach('server output', { body: output.join('\n') });
      const unexpected = [...noted, ...output.filter(isErrorLine)].filter(
        (text) => !allowed.some((pattern) => pattern.test(text)),
      );
      expect(unexpected, 'errors in pages or on the server').toEqual([]);
    },
    { auto: true },
  ],

  /**
   * `openAs(person, { path, audioFile, beforeLoad, ...contextOptions })` gives a page in a browser
   * context of its own, signed in as a SimulatedPerson, or signed out for null.
   */
  openAs: async ({ browser, playwright, product, errors }, use) => {
    const opened = [];
    await use(async (person, { path = '/app/', audioFile, beforeLoad, ...options } = {}) => {
      const { baseURL = product.origin, permissions = DEVICES } = options;
      const refuses = DEVICES.some((device) => !permissions.includes(device));
      const ownBrowser = audioFile || refuses;
      const host = ownBrowser
        ? await playwright.chromium.launch(chromiumOptions({ audioFile, refuses }))
        : browser;
      const context = await host.newContext({
        baseURL,
        viewport: VIEWPORTS.desktop,
        permissions,
        storageState: person ? signedInState(baseURL, person) : undefined,
        ...options,
      });
      opened.push(context, ...(ownBrowser ? [host] : []));
      const who = person?.user.displayName ?? 'Someone signed out';
      context.on('weberror', (event) => {
        errors.note(`${who}: ${event.error().stack || event.error().message}`);
      });

      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    for (const each of opened) await each.close();
  },
});

/** Fails on any serious or critical axe finding in what the page shows now. */
export async function expectAccessible(page) {
  // Text that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
  // Legacy mode covers same-origin frames without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, 'accessibility findings').toEqual([]);
}
