import { signInWithEmailAndPassword, signOut, updateCurrentUser } from 'firebase/auth';
import { signInWithPassword } from './credentialService';

jest.mock('firebase/auth', () => ({
  signInWithEmailAndPassword: jest.fn(),
  signOut: jest.fn(),
  updateCurrentUser: jest.fn(),
}));

function signIn() {
  return signInWithPassword((userId) => ({ auth: userId ?? 'guest' }), {
    email: 'yuki@example.com',
    password: 'secret',
  });
}

function mockUser(claims) {
  const user = { uid: 'parent-1', email: 'yuki@example.com', getIdTokenResult: async () => ({ claims }) };
  signInWithEmailAndPassword.mockResolvedValue({ user });
  return user;
}

test('moves the user from the guest client to their own', async () => {
  const user = mockUser({ role: 'parent' });

  await signIn();

  expect(updateCurrentUser).toHaveBeenCalledWith('parent-1', user);
  expect(signOut).toHaveBeenCalledWith('guest');
});

test('rejects an account with no role', async () => {
  mockUser({});

  await expect(signIn()).rejects.toMatchObject({ details: { reason: 'no-role' } });
});

test('rejects after 15 seconds with no answer', async () => {
  signInWithEmailAndPassword.mockReturnValue(new Promise(() => {}));
  const result = signIn();

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ details: { reason: 'slow' } });
});
