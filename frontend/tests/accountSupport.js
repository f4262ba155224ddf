import { USER_IDS } from './records';
import { pressButton } from './userActions';

export const PARENT_PROFILE = { userId: USER_IDS.parent, role: 'parent', email: 'yuki@example.com' };
export const CHILD_PROFILE = { userId: USER_IDS.student, role: 'student', email: null };
export const FAMILY_PROFILES = [PARENT_PROFILE, CHILD_PROFILE];

export async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}
