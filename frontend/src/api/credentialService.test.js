import { reload, signInWithEmailAndPassword, signOut, updateCurrentUser } from 'firebase/auth';
import { checkCredentials, signInWithPassword } from './credentialService';

jest.mock('firebase/auth', () => ({
  reload: jest.fn(),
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

describe('checkCredentials', () => {
  const createClient = () => ({ auth: { currentUser: {}, authStateReady: async () => {} } });

  test('is false once the SDK has signed a revoked user out', async () => {
    const client = createClient();
    reload.mockImplementation(() => {
      client.auth.currentUser = null;
      return Promise.reject({ code: 'auth/user-token-expired' });
    });

    expect(await checkCredentials(client)).toBe(false);
  });

  test('is true offline', async () => {
    reload.mockRejectedValue({ code: 'auth/network-request-failed' });

    expect(await checkCredentials(createClient())).toBe(true);
  });

  test('is true after two seconds with no answer', async () => {
    reload.mockReturnValue(new Promise(() => {}));
    const result = checkCredentials(createClient());

    await jest.advanceTimersByTimeAsync(2000);

    expect(await result).toBe(true);
  });
});
