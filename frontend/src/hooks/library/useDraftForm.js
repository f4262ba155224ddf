import { contentDetailsSchema } from '@etudio/domain';
import { queueRecordingDraft } from '../../store/media/recordingDrafts';
import useSession from '../useSession';
import useNewContentForm from './useNewContentForm';
import useOpenSavedContent from './useOpenSavedContent';

/** Returns the form that saves a recording `draft` to the library. Saving needs no connection. */
export default function useDraftForm(draft) {
  const session = useSession();
  const openSavedContent = useOpenSavedContent();
  return useNewContentForm(contentDetailsSchema, {}, async (details) => {
    await queueRecordingDraft(session, draft, details);
    openSavedContent(draft.contentId);
  });
}
