import { test } from 'node:test';
import { MAX_COMMENT_LENGTH, MAX_MESSAGE_LENGTH } from '@etudio/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDoc, collection } from 'firebase/firestore';
import {
  buildCommentFields,
  buildMessageFields,
  buildSignalingFields,
  PAIR,
  STUDIO_DOCUMENTS,
} from '../support/rulesDocuments.js';
import { getFirestoreAs, seedDocuments } from '../support/rulesEnvironment.js';

await seedDocuments({
  ...STUDIO_DOCUMENTS,
  'attempts/attempt-1': { ...PAIR, assignmentId: 'assignment-1' },
  'attempts/unrelated': { ...PAIR, assignmentId: 'assignment-2' },
  'links/teacher_formerTeacher_student': { ...PAIR, teacherId: 'formerTeacher', active: false },
  'liveSessions/ended': { ...PAIR, state: 'ended' },
});

const VALID_COMMENTS = {
  'the longest text': { text: 'c'.repeat(MAX_COMMENT_LENGTH) },
  'a moment of an attempt': { attemptId: 'attempt-1', timeSec: 7 },
};

const INVALID_COMMENTS = {
  'text above the longest': { text: 'c'.repeat(MAX_COMMENT_LENGTH + 1) },
  'an attempt of another assignment': { attemptId: 'unrelated' },
  "a student other than the assignment's": { studentId: 'unrelatedStudent' },
  'another author': { authorId: 'otherTeacher' },
};

const VALID_MESSAGES = {
  'the longest text': { text: 'm'.repeat(MAX_MESSAGE_LENGTH) },
  'the longest text in Japanese': { text: '音'.repeat(MAX_MESSAGE_LENGTH) },
};

const INVALID_MESSAGES = {
  'text above the longest': { text: 'm'.repeat(MAX_MESSAGE_LENGTH + 1) },
  'blank text': { text: ' \n' },
  'another sender': { senderId: 'teacher' },
  'a time from the client': { sentAt: new Date(0) },
  'readers already set': { readBy: ['teacher'] },
  'a teacher who is not linked': { teacherId: 'unrelatedTeacher' },
  'a teacher who archived the student': { teacherId: 'formerTeacher' },
};

const addDocument = (actor, path, fields) => addDoc(collection(getFirestoreAs(actor), path), fields);
const createComment = (fields) => addDocument('teacher', 'comments', buildCommentFields(fields));
const createMessage = (fields) => addDocument('parent', 'messages', buildMessageFields(fields));

for (const [description, fields] of Object.entries(VALID_COMMENTS)) {
  test(`allows a comment with ${description}`, () => assertSucceeds(createComment(fields)));
}

for (const [description, fields] of Object.entries(INVALID_COMMENTS)) {
  test(`denies a comment with ${description}`, () => assertFails(createComment(fields)));
}

for (const [description, fields] of Object.entries(VALID_MESSAGES)) {
  test(`allows a message with ${description}`, () => assertSucceeds(createMessage(fields)));
}

for (const [description, fields] of Object.entries(INVALID_MESSAGES)) {
  test(`denies a message with ${description}`, () => assertFails(createMessage(fields)));
}

test("denies a teacher who comments on another teacher's assignment", async () => {
  const fields = buildCommentFields({ teacherId: 'otherTeacher', authorId: 'otherTeacher' });

  await assertFails(addDocument('otherTeacher', 'comments', fields));
});

test('denies a signaling message in an ended session', async () => {
  await assertFails(addDocument('teacher', 'liveSessions/ended/signalingMessages', buildSignalingFields()));
});

test('denies a signaling message in the name of the other side', async () => {
  await assertFails(
    addDocument('student', 'liveSessions/session-1/signalingMessages', buildSignalingFields({ senderId: 'teacher' })),
  );
});
