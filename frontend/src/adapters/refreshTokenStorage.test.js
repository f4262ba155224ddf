import { setItemAsync } from 'expo-secure-store';
import { createRefreshTokenStorage } from './refreshTokenStorage';
import * as secureStorage from './secureStorage';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));

const USER = { uid: 'user-1', stsTokenManager: { refreshToken: 'refresh', accessToken: 'id', expirationTime: 1 } };

async function storeUser() {
  await createRefreshTokenStorage(secureStorage).setItem('firebase:authUser:key:profile-1', JSON.stringify(USER));
  const [key, value] = setItemAsync.mock.lastCall;
  return { key, user: JSON.parse(value) };
}

test('stores the refresh token without the ID token', async () => {
  expect((await storeUser()).user).toEqual({ uid: 'user-1', stsTokenManager: { refreshToken: 'refresh' } });
});

test('uses a key that SecureStore accepts', async () => {
  expect((await storeUser()).key).toBe('firebase_authUser_key_profile-1');
});
