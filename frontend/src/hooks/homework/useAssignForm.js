import {
  addCalendarDays,
  DEFAULT_DAYS_UNTIL_DUE,
  DEFAULT_GOAL,
  formatCalendarDate,
  newAssignmentsSchema,
} from '@etudio/domain';
import { useEffect } from 'react';
import { createAssignments } from '../../api/assignmentService';
import useAsyncAction from '../useAsyncAction';
import usePreference from '../usePreference';
import useRequestId from '../useRequestId';
import useSchemaForm from '../useSchemaForm';
import useSession from '../useSession';

/** The New assignment form. It starts from `goal` when one is given, and otherwise from the teacher's last settings. */
export default function useAssignForm({ contentId = '', studentIds = [], goal }, onAssigned) {
  const { client } = useSession();
  const [lastSettings, setLastSettings] = usePreference('lastAssignmentSettings', DEFAULT_GOAL);
  const getRequestId = useRequestId();
  const dueDate = addCalendarDays(formatCalendarDate(new Date()), DEFAULT_DAYS_UNTIL_DUE);
  const form = useSchemaForm(newAssignmentsSchema, {
    ...lastSettings,
    note: '',
    barRange: null,
    ...goal,
    contentId,
    studentIds,
    dueDate,
  });

  // The library returns its choice as a route parameter.
  useEffect(() => {
    if (contentId === form.getValues('contentId')) return;
    form.setValue('contentId', contentId, { shouldDirty: true, shouldValidate: true });
    form.setValue('barRange', null);
  }, [contentId, form]);

  const submission = useAsyncAction(async (values) => {
    await createAssignments(client, { requestId: getRequestId(values), ...values });
    const { targetScore, minAttempts, startTempo, goalTempo } = values;
    setLastSettings({ targetScore, minAttempts, startTempo, goalTempo });
    onAssigned();
  });

  return { form, submission };
}
