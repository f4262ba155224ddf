import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { cancelSubscription } from './cancelSubscription.js';
import { handleStoreNotification } from './handleStoreNotification.js';
import { preparePurchase } from './preparePurchase.js';
import { refreshSubscription } from './refreshSubscription.js';
import { expireSubscriptions, retryAcknowledgments } from './subscriptionJobs.js';
import { verifyPurchase } from './verifyPurchase.js';

export default {
  callables: { preparePurchase, verifyPurchase, refreshSubscription, cancelSubscription },
  jobs: {
    expireSubscriptions: { schedule: 'every 15 minutes', run: expireSubscriptions },
    retryAcknowledgments: { schedule: 'every 60 minutes', run: retryAcknowledgments },
  },
  functions: {
    // Both stores send a notification again when its handler fails.
    receiveAppStoreNotification: (getContext) =>
      onRequest({ memory: '512MiB' }, async (request, response) => {
        await handleStoreNotification(getContext(), 'appStore', request.body);
        response.sendStatus(200);
      }),
    receivePlayNotification: (getContext) =>
      onMessagePublished({ topic: 'play-subscriptions', memory: '512MiB', retry: true }, ({ data }) =>
        handleStoreNotification(getContext(), 'playStore', data.message.json),
      ),
  },
};
