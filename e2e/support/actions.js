import { TEST_PASSWORD } from '@etudio/dev/fixtures/people.js';

// Fixed in the slider's web build, whose track is inset by half of it at each end.
const SLIDER_THUMB_SIZE = 20;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the top screen; the stack keeps the screens below it in the page, hidden. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function chooseOption(page, label, option) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export async function chooseDate(page, label, calendarDate) {
  await pressButton(page, new RegExp(`^${label}: `));
  await fillField(page, label, calendarDate);
  await pressButton(page, 'Done');
}

export async function setSlider(page, label, value) {
  const slider = page.getByRole('slider', { name: label, exact: true });
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = await slider.boundingBox();
  const x = SLIDER_THUMB_SIZE / 2 + ((width - SLIDER_THUMB_SIZE) * (value - min)) / (max - min);
  await slider.click({ position: { x, y: height / 2 } });
}

export async function signIn(page, { email, password = TEST_PASSWORD }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await getButton(page, 'Account').waitFor();
}
