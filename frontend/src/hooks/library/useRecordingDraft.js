import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { deletePath } from '../../store/media/mediaPaths';
import { findRecordingDraft, storeRecordingDraft } from '../../store/media/recordingDrafts';
import useSession from '../useSession';

/** Returns the teacher's unsaved recording as `draft`: undefined while it is looked up, and null when there is none. */
export default function useRecordingDraft() {
  const session = useSession();
  const [draft, setDraft] = useState(undefined);

  useFocusEffect(
    useCallback(() => {
      findRecordingDraft(session).then(setDraft);
    }, [session]),
  );

  async function storeDraft(recording) {
    setDraft(await storeRecordingDraft(session, recording));
  }

  async function deleteDraft() {
    await deletePath(session.files, draft.filePath);
    setDraft(null);
  }

  return { draft, storeDraft, deleteDraft };
}
