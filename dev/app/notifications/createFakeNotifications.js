// The notifications adapter of the browser preview. The permission is the browser's own; pushes appear on the stand-in
// server's /push page, and pressing Tap there reaches this adapter.
import { STAND_IN_URL } from '../devHost';

const TOKEN_KEY = 'etudio-dev/pushToken';
const POLL_INTERVAL_MS = 1000;
const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'blocked' };

function watchPermission(onPermission) {
  const controller = new AbortController();
  navigator.permissions.query({ name: 'notifications' }).then((status) => {
    const publishPermission = () => onPermission(PERMISSIONS_BY_STATE[status.state]);
    status.addEventListener('change', publishPermission, { signal: controller.signal });
    publishPermission();
  });
  return () => controller.abort();
}

async function getDevice() {
  if (!localStorage.getItem(TOKEN_KEY)) localStorage.setItem(TOKEN_KEY, crypto.randomUUID());
  return { platform: 'android', token: localStorage.getItem(TOKEN_KEY) };
}

async function takeTap() {
  const token = localStorage.getItem(TOKEN_KEY);
  if (!token) return null;
  const response = await fetch(`${STAND_IN_URL}/push/taps/${token}`, { method: 'DELETE' });
  return response.json();
}

function watchTaps(onTap) {
  const timer = setInterval(async () => {
    const payload = await takeTap().catch(() => null);
    if (payload) onTap(payload);
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export default function createFakeNotifications() {
  return {
    watchPermission,
    requestPermission: () => Notification.requestPermission(),
    getDevice,
    watchDevice: () => () => {},
    watchTaps,
    watchForegroundPushes: () => () => {},
    dismissAll: async () => {},
  };
}
