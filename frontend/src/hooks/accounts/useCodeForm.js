import { codeEntrySchema } from '@etudio/domain';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { previewCode } from '../../api/inviteService';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';

/** The form that turns a code into its `preview`. `linkedCode`, from a deep link, is submitted at once. */
export default function useCodeForm(linkedCode) {
  const { client } = useSession();
  const [preview, setPreview] = useState(null);
  const submittableForm = useSubmittableForm(codeEntrySchema, { code: linkedCode ?? '' }, async ({ code }) => {
    setPreview({ code, ...(await previewCode(client, code)) });
  });

  const submit = useLatestCallback(submittableForm.submit);
  useEffect(() => {
    if (linkedCode) submit();
  }, [linkedCode, submit]);

  return { ...submittableForm, preview };
}
