// The phone lists each `{ userId, token }` that it may have registered, outside any profile's storage. An entry leaves
// the list only once the server has removed it, so a sign-out made offline is completed later.
import pLimit from 'p-limit';
import { registerDevice, unregisterDevice } from '../../api/deviceService';
import { readValue, writeValue } from '../versionedStorage';

const STORAGE_KEY = 'etudio/deviceRegistrations';

// Changes run one after another, so a removal never overtakes the registration that it undoes.
const enqueueChange = pLimit(1);

async function readOtherRegistrations({ userId, token }) {
  const registrations = await readValue(STORAGE_KEY, []);
  return registrations.filter((other) => other.userId !== userId || other.token !== token);
}

/** Asks the server to send the alerts of `userId` to `device`, `{ token, platform }`. */
export function addRegistration(getClient, userId, device) {
  return enqueueChange(async () => {
    const registration = { userId, token: device.token };
    await writeValue(STORAGE_KEY, [...(await readOtherRegistrations(registration)), registration]);
    await registerDevice(getClient(userId), device);
  });
}

/** Removes from the server each registration for which `isObsolete` returns true. It needs no credentials. */
export function removeRegistrations(getClient, isObsolete) {
  return enqueueChange(async () => {
    const registrations = await readValue(STORAGE_KEY, []);
    for (const registration of registrations.filter(isObsolete)) {
      await unregisterDevice(getClient(null), registration);
      await writeValue(STORAGE_KEY, await readOtherRegistrations(registration));
    }
  });
}
