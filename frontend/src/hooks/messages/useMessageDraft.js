import { MAX_MESSAGE_LENGTH } from '@etudio/domain';
import { useState } from 'react';
import usePreference from '../usePreference';

// All preferences share one storage row, whose size Android limits. The field itself keeps a longer paste.
const MAX_STORED_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

export function useStoredDraft(threadId) {
  return usePreference(`messageDraft/${threadId}`, '');
}

/** Like useState, for the text in a thread's composer. It outlasts the screen and a restart. */
export default function useMessageDraft(threadId) {
  const [storedDraft, storeDraft] = useStoredDraft(threadId);
  const [draft, setDraft] = useState(storedDraft);

  function changeDraft(text) {
    setDraft(text);
    storeDraft(text.slice(0, MAX_STORED_DRAFT_LENGTH));
  }

  return [draft, changeDraft];
}
