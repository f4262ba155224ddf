import { addCalendarDays, assignmentGoalSchema, formatCalendarDate } from '@etudio/domain';
import { updateAssignment, withdrawAssignment } from '../../api/assignmentService';
import { setWeeklyGoal } from '../../api/practiceWeekService';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';

const EXTENSION_DAYS = 7;

/** Returns the fields of `assignment` that its teacher sets. */
export function pickGoal(assignment) {
  return assignmentGoalSchema.parse(assignment);
}

/** Returns the day a week after the due date, or a week from today when that has passed. */
export function getExtendedDueDate({ dueDate }) {
  const today = formatCalendarDate(new Date());
  return addCalendarDays(dueDate > today ? dueDate : today, EXTENSION_DAYS);
}

function useServerAction(sendRequest, onDone) {
  const { client } = useSession();
  return useAsyncAction(async (value) => {
    await sendRequest(client, value);
    onDone();
  });
}

export function useGoalUpdate(assignmentId, onDone) {
  return useServerAction((client, goal) => updateAssignment(client, assignmentId, goal), onDone);
}

export function useWithdrawal(assignmentId, onDone) {
  return useServerAction((client) => withdrawAssignment(client, assignmentId), onDone);
}

export function useWeeklyGoalUpdate(studentId, onDone) {
  return useServerAction((client, goalDays) => setWeeklyGoal(client, studentId, goalDays), onDone);
}
