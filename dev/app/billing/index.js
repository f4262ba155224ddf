import createStoreBilling from '@etudio/frontend/src/adapters/billing/createStoreBilling';
import { Linking } from 'react-native';
import { STAND_IN_URL } from '../devHost';
import createFakeStoreModule from './createFakeStoreModule';

function openStorePage() {
  return Linking.openURL(`${STAND_IN_URL}/billing`);
}

/** The production Billing on a fake store, so the function still verifies each purchase and writes the result. */
function createFakeBilling({ client, teacherId }) {
  return createStoreBilling({ client, teacherId, storeModule: createFakeStoreModule(teacherId), openStorePage });
}

export default { createBilling: createFakeBilling, openStorePage };
