import { fireEventAsync, screen } from '@testing-library/react-native';

export function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

export function chooseRadio(name) {
  return fireEventAsync.press(screen.getByRole('radio', { name }));
}

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
