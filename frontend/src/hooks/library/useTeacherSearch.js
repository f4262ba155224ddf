import { emailEntrySchema } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findTeacher, shareContent } from '../../api/contentService';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';
import useToast from '../useToast';

/** Returns the `search` form, the `colleague` whom the typed email found, and the `share` action for that colleague. */
export default function useTeacherSearch(contentId) {
  const { t } = useTranslation('library');
  const { client } = useSession();
  const showToast = useToast();
  const [result, setResult] = useState(null);

  const search = useSubmittableForm(emailEntrySchema, { email: '' }, async ({ email }) => {
    setResult({ ...(await findTeacher(client, email)), email });
  });
  const typedEmail = emailEntrySchema.safeParse(search.form.watch()).data?.email;
  const colleague = result?.email === typedEmail ? result : null;

  const share = useAsyncAction(async () => {
    await shareContent(client, { contentId, teacherId: colleague.teacherId });
    showToast(t('share.shared', { name: colleague.name }));
    search.form.reset();
  });
  return { search, colleague, share };
}
