import { expect } from '@playwright/test';
import { fillField, getButton, getText, pressButton } from './actions.js';

export function fillSearch(page, text) {
  return fillField(page, 'Search title or composer', text);
}

/** Searches the open Library for a piece and presses its card. */
export async function openLibraryItem(page, title, instrument = 'Violin') {
  await fillSearch(page, `${title} ${instrument}`);
  // The search is debounced, and a card that moves during a click is missed. Only cards have a comma in their name.
  await expect(getButton(page, /, /)).toHaveCount(1);
  await pressButton(page, `${title}, ${instrument}`);
}

/** Presses the button `label` and answers the file picker with `file`, `{ name, buffer }`, of no known MIME type. */
export async function chooseFile(page, label, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, label)]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Finds the first drawn page of the score on the top screen. */
export function getScoreCanvas(page) {
  return page.getByTestId('score-pdf').filter({ visible: true }).frameLocator('iframe').locator('canvas').first();
}

/** Assigns the piece whose detail is open to the student `firstName`, with the form's default goal. */
export async function assignOpenPiece(page, firstName) {
  await pressButton(page, 'Assign');
  await pressButton(page, firstName);
  await pressButton(page, `Assign to ${firstName}`);
  await getText(page, 'Assignment sent').waitFor();
}
