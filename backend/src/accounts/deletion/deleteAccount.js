import { idSchema, ROLES } from '@etudio/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { requireParentLink } from '../../core/access.js';
import { createRefusal } from '../../core/errors.js';
import { readStudentLinks } from '../familyLinks.js';
import { deleteParent } from './deleteParent.js';
import { deleteStudent } from './deleteStudent.js';
import { deleteTeacher } from './deleteTeacher.js';

const MAX_SIGN_IN_AGE_MS = 5 * millisecondsInMinute;

/** Each is `(context, userId) => deletedUserIds`, and can be repeated after a failure. */
const DELETE_FUNCTIONS_BY_ROLE = { teacher: deleteTeacher, student: deleteStudent, parent: deleteParent };

function requireRecentSignIn({ getNow }, caller) {
  if (getNow() - caller.token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    const message = `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS} ms`;
    throw createRefusal('failed-precondition', 'recent-sign-in-required', message);
  }
}

export const deleteAccount = {
  roles: ROLES,
  schema: z.object({}),
  async handler(context, { caller }) {
    const { parentLinks } = await readStudentLinks(context.db, caller.id);
    if (parentLinks.length > 0) {
      throw createRefusal('permission-denied', 'parent-required', `student ${caller.id} is a child`);
    }
    requireRecentSignIn(context, caller);
    return { deletedUserIds: await DELETE_FUNCTIONS_BY_ROLE[caller.role](context, caller.id) };
  },
};

export const deleteChildAccount = {
  roles: ['parent'],
  schema: z.object({ studentId: idSchema }),
  async handler(context, { caller, input: { studentId } }) {
    await requireParentLink(context, caller.id, studentId);
    requireRecentSignIn(context, caller);
    const { parentLinks } = await readStudentLinks(context.db, studentId);
    if (parentLinks.length > 1) {
      throw createRefusal('failed-precondition', 'child-has-other-parent', `student ${studentId} has another parent`);
    }
    return { deletedUserIds: await deleteStudent(context, studentId) };
  },
};
