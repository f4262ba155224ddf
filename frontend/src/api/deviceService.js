import { callFunction } from './clientService';

export function registerDevice(client, { token, platform }) {
  return callFunction(client, 'registerDevice', { token, platform });
}

export function unregisterDevice(client, { userId, token }) {
  return callFunction(client, 'unregisterDevice', { userId, token });
}
