import { idSchema, weeklyGoalDaysSchema } from '@etudio/domain';
import { z } from 'zod';
import { requireTeacherLink } from '../core/access.js';
import { readPracticeWeek } from './practiceWeeks.js';

/** Sets the goal from the current week on. Earlier weeks keep theirs, so that a higher goal ends no streak. */
export const setWeeklyGoal = {
  roles: ['teacher'],
  schema: z.object({ studentId: idSchema, weeklyGoalDays: weeklyGoalDaysSchema }),
  async handler(context, { caller, input: { studentId, weeklyGoalDays } }) {
    const { db, getNow } = context;
    const link = await requireTeacherLink(context, caller.id, studentId);
    const selector = { studentId, teacherId: caller.id, instant: getNow(), timeZone: link.studentTimeZone };

    await db.runTransaction(async (transaction) => {
      const { reference, week } = await readPracticeWeek(db, transaction, selector);
      transaction.update(db.doc(`links/${link.id}`), { weeklyGoalDays });
      if (week) transaction.update(reference, { goalDays: weeklyGoalDays });
    });
  },
};
