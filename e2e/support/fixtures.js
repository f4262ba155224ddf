import { createDevContext } from '@etudio/dev/createDevContext.js';
import { test as baseTest, chromium, expect } from '@playwright/test';
import { signIn } from './actions.js';
import { createLaunchOptions } from './browser.js';

// Tests share the emulators and never clear them: each creates its own people with dev/fixtures.
export const test = baseTest.extend({
  /** The backend's context, for dev/fixtures and for reading documents. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  backend: [({}, provide) => provide(createDevContext()), { scope: 'worker' }],

  /**
   * `openPhone(user?, options?)` returns the page of a new phone, signed in as `user`. `options` are Playwright context
   * options, plus `microphonePath`. An uncaught error on any phone fails the test.
   */
  openPhone: async ({ browser }, provide) => {
    const resources = [];
    const uncaughtErrors = [];

    await provide(async (user, { microphonePath, ...contextOptions } = {}) => {
      const phoneBrowser = microphonePath ? await chromium.launch(createLaunchOptions({ microphonePath })) : browser;
      const context = await phoneBrowser.newContext(contextOptions);
      resources.push(context, ...(microphonePath ? [phoneBrowser] : []));
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      await page.goto('/');
      if (user) await signIn(page, user);
      return page;
    });

    for (const resource of resources) await resource.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
