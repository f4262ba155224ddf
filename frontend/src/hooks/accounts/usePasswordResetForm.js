import { emailEntrySchema } from '@etudio/domain';
import { useState } from 'react';
import { requestPasswordReset } from '../../api/accountService';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';

export default function usePasswordResetForm(initialEmail = '') {
  const { client } = useSession();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const submittableForm = useSubmittableForm(emailEntrySchema, { email: initialEmail }, async ({ email }) => {
    await requestPasswordReset(client, email);
    setRequestedEmail(email);
  });
  return { ...submittableForm, requestedEmail };
}
