import { requireOptionalNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import createStoreBilling from './createStoreBilling';

const SUBSCRIPTION_PAGE_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

function openStorePage(source) {
  return openURL(SUBSCRIPTION_PAGE_URLS[source]);
}

function createBilling({ client, teacherId }) {
  const storeModule = requireOptionalNativeModule('EtudioStore');
  return createStoreBilling({ client, teacherId, storeModule, openStorePage });
}

export default { createBilling, openStorePage };
