import { test } from 'node:test';
import { INSTRUMENTS, MAX_NAME_LENGTH, MAX_TITLE_LENGTH, NOTIFICATION_KINDS } from '@etudio/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { UPLOAD_FIELDS, USER_FIELDS } from '../support/rulesDocuments.js';
import { getFirestoreAs, seedDocuments } from '../support/rulesEnvironment.js';

await seedDocuments({ 'users/student': USER_FIELDS, 'content/upload-1': UPLOAD_FIELDS });

const VALID_USER_CHANGES = {
  'the longest name': { name: 'n'.repeat(MAX_NAME_LENGTH) },
  'a time zone': { timeZone: 'America/Argentina/Buenos_Aires' },
  'every notification kind muted': { preferences: { mutedNotificationKinds: NOTIFICATION_KINDS } },
};

const INVALID_USER_CHANGES = {
  'a role': { role: 'teacher' },
  'a birth date': { birthDate: '1990-01-01' },
  'an email': { email: 'mia@example.com' },
  'a blank name': { name: '  ' },
  'a name above the longest': { name: 'n'.repeat(MAX_NAME_LENGTH + 1) },
  'a time zone that is not text': { timeZone: 1 },
  'an unknown notification kind': { preferences: { mutedNotificationKinds: ['unknown'] } },
};

const VALID_CONTENT_CHANGES = {
  'the longest title': { title: 't'.repeat(MAX_TITLE_LENGTH) },
  'a level': { level: 3 },
  'a bpm': { bpm: 96 },
};

const INVALID_CONTENT_CHANGES = {
  'a title above the longest': { title: 't'.repeat(MAX_TITLE_LENGTH + 1) },
  'an unknown instrument': { instrument: 'theremin' },
  'a bpm of zero': { bpm: 0 },
  'the source': { source: 'publisher' },
  'the processing state': { processing: 'ready' },
  'the teachers it is shared with': { sharedWithIds: ['otherTeacher'] },
  'the owner': { ownerId: 'otherTeacher' },
  'a media id': { referenceMediaId: 'attempt-1' },
};

const updateUser = (change) => updateDoc(doc(getFirestoreAs('student'), 'users/student'), change);
const updateContent = (change) => updateDoc(doc(getFirestoreAs('teacher'), 'content/upload-1'), change);

for (const [description, change] of Object.entries(VALID_USER_CHANGES)) {
  test(`allows a user to write ${description}`, () => assertSucceeds(updateUser(change)));
}

for (const [description, change] of Object.entries(INVALID_USER_CHANGES)) {
  test(`denies a user who writes ${description}`, () => assertFails(updateUser(change)));
}

for (const [description, change] of Object.entries(VALID_CONTENT_CHANGES)) {
  test(`allows the owner of content to write ${description}`, () => assertSucceeds(updateContent(change)));
}

for (const [description, change] of Object.entries(INVALID_CONTENT_CHANGES)) {
  test(`denies the owner of content who writes ${description}`, () => assertFails(updateContent(change)));
}

test('allows every instrument that the app offers', async () => {
  for (const instrument of INSTRUMENTS) await assertSucceeds(updateContent({ instrument }));
});

test('denies a bare account that creates its own user document', async () => {
  await assertFails(setDoc(doc(getFirestoreAs('bareAccount'), 'users/bareAccount'), USER_FIELDS));
});
