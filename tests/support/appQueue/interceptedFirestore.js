// The real Firestore SDK, with each request passed through the `runStep` that a test attached to its instance.
import * as sdk from '@firebase/firestore';

export * from '@firebase/firestore';

function interceptRequest(stepName) {
  return (reference, fields) =>
    reference.firestore.runStep(stepName, reference.id, () => sdk[stepName](reference, fields));
}

export const setDoc = interceptRequest('setDoc');
export const updateDoc = interceptRequest('updateDoc');
export const getDocFromServer = interceptRequest('getDocFromServer');
