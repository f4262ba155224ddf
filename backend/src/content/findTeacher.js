import { emailEntrySchema } from '@etudio/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { readRecords } from '../core/firestoreRecords.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { requireColleague } from './lessonShares.js';

export const TEACHER_SEARCH_LIMIT = { name: 'teacherSearch', maxCount: 30, windowMs: millisecondsInHour };

/** Finds a colleague by their whole email address. The limit keeps it from being used to list teachers. */
export const findTeacher = {
  roles: ['teacher'],
  schema: emailEntrySchema,
  async handler(context, { caller, input: { email } }) {
    await consumeRateLimit(context, TEACHER_SEARCH_LIMIT, caller.id);
    const [user] = await readRecords(context.db.collection('users').where('email', '==', email).limit(1));
    requireColleague(user, caller);
    return { teacherId: user.id, name: user.name };
  },
};
