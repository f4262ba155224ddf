import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, pressButton } from './actions.js';
import { expect } from './fixtures.js';
import { exposePeerConnection, measureReceivedFrequency, writeToneFile } from './liveAudio.js';

export const TEACHER_TONE_HZ = 440;
export const STUDENT_TONE_HZ = 740;

/** Returns a teacher and a student, each signed in on a phone whose microphone hears a different tone. */
export async function openLessonPhones({ backend, openPhone }) {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const [teacherPhone, studentPhone] = await Promise.all([
    openPhone(teacher, { microphonePath: writeToneFile(TEACHER_TONE_HZ) }),
    openPhone(student, { microphonePath: writeToneFile(STUDENT_TONE_HZ) }),
  ]);
  await Promise.all([teacherPhone, studentPhone].map(exposePeerConnection));
  return { teacher, student, teacherPhone, studentPhone };
}

export function getCallText(phone, text) {
  return phone.getByTestId('call').getByText(text, { exact: true });
}

export async function ringStudent({ teacherPhone, studentPhone }) {
  await pressButton(teacherPhone, 'Live lesson');
  await pressButton(teacherPhone, 'Call Jonas');
  await getButton(studentPhone, 'Accept').waitFor();
}

export async function acceptCall({ teacherPhone, studentPhone }) {
  await pressButton(studentPhone, 'Accept');
  await Promise.all([teacherPhone, studentPhone].map((phone) => getCallText(phone, 'Connected').waitFor()));
}

/** Like openLessonPhones, with both phones in a connected call. */
export async function connectLesson(fixtures) {
  const lesson = await openLessonPhones(fixtures);
  await ringStudent(lesson);
  await acceptCall(lesson);
  return lesson;
}

/** Waits until `phone` plays `expectedFrequencyHz`, or silence for null. */
export function expectReceivedTone(phone, expectedFrequencyHz) {
  return expect.poll(() => measureReceivedFrequency(phone)).toBe(expectedFrequencyHz);
}

export async function readLessonSession({ db }, teacher) {
  const [session] = await readRecords(db.collection('liveSessions').where('teacherId', '==', teacher.id));
  return session;
}
