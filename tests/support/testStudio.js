import { readRecord } from '@etudio/backend/src/core/firestoreRecords.js';
import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createParent, createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { createTestContext } from './testContext.js';
import { createTestMediaAdapters } from './testMedia.js';

async function createFamily(context, teacher) {
  const parent = await createParent(context);
  return { parent, student: await createStudent(context, { teacher, parents: [parent], timeZone: 'Asia/Tokyo' }) };
}

/** Returns a test context with a teacher, two of her families in Tokyo, and another teacher with no students. */
export async function createTestStudio(adapters) {
  const context = createTestContext({ ...createTestMediaAdapters(), ...adapters });
  const [teacher, otherTeacher] = await Promise.all([createTeacher(context), createTeacher(context)]);
  const [family, otherFamily] = await Promise.all([createFamily(context, teacher), createFamily(context, teacher)]);
  return {
    context,
    teacher,
    ...family,
    otherTeacher,
    otherStudent: otherFamily.student,
    otherParent: otherFamily.parent,
    assignScale: (goal) => assignPiece(context, { teacher, student: family.student, contentId: SCALE_ID, ...goal }),
    readDocument: (documentPath) => readRecord(context.db.doc(documentPath)),
    readAssignment: ({ id }) => readRecord(context.db.doc(`assignments/${id}`)),
  };
}
