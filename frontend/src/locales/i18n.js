// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import accounts from './en/accounts.json';
import billing from './en/billing.json';
import common from './en/common.json';
import homework from './en/homework.json';
import library from './en/library.json';
import live from './en/live.json';
import messages from './en/messages.json';
import notation from './en/notation.json';
import notifications from './en/notifications.json';
import practice from './en/practice.json';
import progress from './en/progress.json';

const en = {
  accounts,
  billing,
  common,
  homework,
  library,
  live,
  messages,
  notation,
  notifications,
  practice,
  progress,
};

export const NAMESPACES = Object.keys(en);

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18n;
