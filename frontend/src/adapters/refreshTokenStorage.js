const ID_TOKEN_FIELDS = ['accessToken', 'expirationTime'];

function omitIdToken(serializedUser) {
  return JSON.stringify(JSON.parse(serializedUser), (key, value) =>
    ID_TOKEN_FIELDS.includes(key) ? undefined : value,
  );
}

/**
 * Returns a storage for Firebase Auth that keeps the refresh token and leaves the ID token in memory. That also keeps
 * the value under the 2,048 bytes that some iOS versions allow in the keychain.
 */
export function createRefreshTokenStorage(secureStorage) {
  return {
    getItem: secureStorage.getItem,
    setItem: (key, value) => secureStorage.setItem(key, omitIdToken(value)),
    removeItem: secureStorage.removeItem,
  };
}
