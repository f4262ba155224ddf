import { getText, pressButton } from './actions.js';

export async function openSubscriptionScreen(page) {
  await pressButton(page, 'Account');
  await pressButton(page, 'Subscription');
  await getText(page, "What's included").waitFor();
}
