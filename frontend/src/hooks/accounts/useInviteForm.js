import { createInviteFormSchema, formatCalendarDate, getInviteRecipient } from '@etudio/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createInvite } from '../../api/inviteService';
import useNow from '../useNow';
import useRequestId from '../useRequestId';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';
import useOpenInvites from './useOpenInvites';

const EMPTY_VALUES = { studentName: '', birthDate: null, instrument: null, email: '', parentEmail: '' };

/** `emailField` names the address that the birth date calls for, and `lastInvite` is the record of the last submit. */
export default function useInviteForm(onSent) {
  const { client } = useSession();
  const getRequestId = useRequestId();
  const today = formatCalendarDate(useNow());
  const [lastInviteId, setLastInviteId] = useState(null);
  const lastInvite = useOpenInvites().data?.find(({ id }) => id === lastInviteId);

  const { form, ...submission } = useSubmittableForm(createInviteFormSchema(today), EMPTY_VALUES, async (invite) => {
    // With the previous id in the key, an invite that was revoked and is entered again is a new request.
    const requestId = getRequestId([invite, lastInviteId]);
    const { inviteId } = await createInvite(client, { ...invite, requestId });
    setLastInviteId(inviteId);
    // Most teachers teach one instrument.
    form.reset({ ...EMPTY_VALUES, instrument: invite.instrument });
    Keyboard.dismiss();
    onSent();
  });

  const { emailField } = getInviteRecipient(useWatch({ control: form.control, name: 'birthDate' }), today);
  return { form, ...submission, today, emailField, lastInvite };
}
