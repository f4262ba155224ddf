export const PROJECT_ID = 'demo-etudio';

// The emulators' ports are also in firebase.dev.json.
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  standIns: 4600,
  smtp: 2525,
  metro: 8081,
};

export const LOOPBACK_HOST = '127.0.0.1';
