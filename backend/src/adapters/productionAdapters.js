// Builds each outside service's adapter from environment variables, which docs/deployment.md describes.
import { getMessaging } from 'firebase-admin/messaging';
import { createApnsSender } from './apnsSender.js';
import { createAppStoreAdapter } from './appStore.js';
import { createFcmSender } from './fcmSender.js';
import { createLiveAudioRooms } from './liveAudioRooms.js';
import { createPlayStoreAdapter } from './playStore.js';
import { createS3Storage } from './s3Storage.js';
import { createSmtpMailer } from './smtpMailer.js';

const SETTING_NAMES = {
  accounts: ['FUNCTIONS_URL', 'ACCESS_CODE_SECRET'],
  mail: ['SMTP_URL', 'MAIL_FROM'],
  storage: ['S3_ENDPOINT', 'S3_REGION', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  turn: ['TURN_URLS', 'TURN_SECRET'],
  apns: ['IOS_BUNDLE_ID', 'APNS_TEAM_ID', 'APNS_PRIVATE_KEY', 'APNS_HOST'],
  appStore: [
    'IOS_BUNDLE_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_APP_ID',
    'APP_STORE_ROOT_CERTIFICATE',
  ],
};

/** The settings that come from Secret Manager. */
export const SECRET_NAMES = [
  'ACCESS_CODE_SECRET',
  'SMTP_URL',
  'S3_SECRET_ACCESS_KEY',
  'TURN_SECRET',
  'APNS_PRIVATE_KEY',
  'APP_STORE_PRIVATE_KEY',
];

function requireSettings(environment, names) {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing required settings: ${missingNames.join(', ')}`);
}

export function createProductionMailer(environment) {
  requireSettings(environment, SETTING_NAMES.mail);
  return createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM });
}

export function createProductionStorage(environment) {
  requireSettings(environment, SETTING_NAMES.storage);
  return createS3Storage({
    endpoint: environment.S3_ENDPOINT,
    region: environment.S3_REGION,
    bucket: environment.S3_BUCKET,
    accessKeyId: environment.S3_ACCESS_KEY_ID,
    secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
  });
}

function createProductionApnsSender(environment) {
  requireSettings(environment, SETTING_NAMES.apns);
  return createApnsSender({
    teamId: environment.APNS_TEAM_ID,
    keyId: environment.APNS_KEY_ID,
    privateKey: environment.APNS_PRIVATE_KEY,
    bundleId: environment.IOS_BUNDLE_ID,
    host: environment.APNS_HOST,
  });
}

function createProductionAppStore(environment) {
  requireSettings(environment, SETTING_NAMES.appStore);
  return createAppStoreAdapter({
    issuerId: environment.APP_STORE_ISSUER_ID,
    keyId: environment.APP_STORE_KEY_ID,
    privateKey: environment.APP_STORE_PRIVATE_KEY,
    bundleId: environment.IOS_BUNDLE_ID,
    appAppleId: Number(environment.APP_STORE_APP_ID),
    rootCertificates: [Buffer.from(environment.APP_STORE_ROOT_CERTIFICATE, 'base64')],
    allowsSandbox: environment.APP_STORE_ALLOW_SANDBOX === 'true',
  });
}

/** Returns the adapters of the functions' context. APNs and each store are optional: their id setting turns them on. */
export function createProductionAdapters(environment) {
  const { accounts, mail, storage, turn } = SETTING_NAMES;
  requireSettings(environment, [...accounts, ...mail, ...storage, ...turn]);
  return {
    accessCodeSecret: environment.ACCESS_CODE_SECRET,
    appLinkPrefix: 'etudio://',
    invitePageUrl: `${environment.FUNCTIONS_URL}/etudio-invitePage`,
    mailer: createProductionMailer(environment),
    storage: createProductionStorage(environment),
    liveAudioRooms: createLiveAudioRooms({
      pageUrl: `${environment.FUNCTIONS_URL}/etudio-liveAudioPage`,
      turnUrls: environment.TURN_URLS,
      turnSecret: environment.TURN_SECRET,
      isRelayOnly: environment.TURN_RELAY_ONLY === 'true',
    }),
    pushSenders: {
      android: createFcmSender(getMessaging()),
      ...(environment.APNS_KEY_ID && { ios: createProductionApnsSender(environment) }),
    },
    stores: {
      ...(environment.APP_STORE_KEY_ID && { appStore: createProductionAppStore(environment) }),
      ...(environment.PLAY_PACKAGE_NAME && {
        playStore: createPlayStoreAdapter({ packageName: environment.PLAY_PACKAGE_NAME }),
      }),
    },
  };
}
