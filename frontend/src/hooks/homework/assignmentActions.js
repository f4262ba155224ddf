import { updateAssignment, withdrawAssignment } from '../../api/assignmentService';
import { setWeeklyGoal } from '../../api/practiceWeekService';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';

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
