import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyContent } from '../../api/contentService';
import { createId } from '../../utils/ids';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useToast from '../useToast';
import useOpenSavedContent from './useOpenSavedContent';

/** Returns the action that copies a colleague's lesson into the teacher's own content, and opens the copy. */
export default function useContentCopy(sourceContentId) {
  const { t } = useTranslation('library');
  const { client } = useSession();
  const showToast = useToast();
  const openSavedContent = useOpenSavedContent();
  const [contentId] = useState(createId);
  return useAsyncAction(async () => {
    await copyContent(client, { sourceContentId, contentId });
    showToast(t('detail.copied'));
    openSavedContent(contentId);
  });
}
