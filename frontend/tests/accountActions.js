import { fireEventAsync, screen } from '@testing-library/react-native';
import { USER_IDS } from './records';

export const PARENT_PROFILE = { userId: USER_IDS.parent, role: 'parent', email: 'yuki@example.com' };
export const CHILD_PROFILE = { userId: USER_IDS.student, role: 'student', email: null };
export const FAMILY_PROFILES = [PARENT_PROFILE, CHILD_PROFILE];

export function pressControl(name, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}
