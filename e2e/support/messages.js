import { fillField, pressButton } from './actions.js';

/** Opens the thread named `title` from a home screen. */
export async function openThread(phone, title) {
  await pressButton(phone, /^Messages/);
  await pressButton(phone, new RegExp(`^${title}, `));
}

export async function sendMessage(phone, text) {
  await fillField(phone, 'Message', text);
  await pressButton(phone, 'Send');
}

export function getMessage(phone, text) {
  return phone.getByTestId('message').filter({ has: phone.getByText(text, { exact: true }) });
}
