// Instants in epoch milliseconds, read inside the page so that they hold none of Playwright's polling delay.

/** Clicks `locator` and returns the time of the click. */
export async function clickAndReadTime(locator) {
  await locator.evaluate((element) => {
    element.addEventListener('click', () => Object.assign(window, { clickedAt: Date.now() }), { once: true });
  });
  await locator.click();
  return locator.page().evaluate(() => window.clickedAt);
}

/** Resolves with the time of the first frame in which an element that matches `selector` holds `text`. */
export async function waitForTextTime(page, selector, text) {
  const shownAt = await page.waitForFunction(
    (expected) => {
      const elements = [...document.querySelectorAll(expected.selector)];
      return elements.some(({ textContent }) => textContent.includes(expected.text)) && Date.now();
    },
    { selector, text },
  );
  return shownAt.jsonValue();
}
