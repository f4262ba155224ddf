import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function chooseRadio(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

/** Opens the sheet behind the button `buttonName`, and chooses `optionName` in it. */
export async function chooseOption(buttonName, optionName) {
  await pressButton(buttonName);
  await chooseRadio(optionName);
}
