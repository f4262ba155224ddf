import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { deletePath } from '../../store/media/mediaPaths';
import { findRecordingDraft, storeRecordingDraft } from '../../store/media/recordingDrafts';
import useSession from '../useSession';

/**
 * Returns the teacher's unsaved recording as `draft`: undefined while it is looked up, and null when there is none.
 * `retryStore` is set while a finished recording could not be stored, as on a full disk.
 */
export default function useRecordingDraft() {
  const session = useSession();
  const [draft, setDraft] = useState(undefined);
  const [unstoredRecording, setUnstoredRecording] = useState(null);

  useFocusEffect(
    useCallback(() => {
      findRecordingDraft(session).then(setDraft);
    }, [session]),
  );

  async function storeDraft(recording) {
    try {
      setDraft(await storeRecordingDraft(session, recording));
      setUnstoredRecording(null);
    } catch {
      setUnstoredRecording(recording);
    }
  }

  async function deleteDraft() {
    await deletePath(session.files, draft.filePath);
    setDraft(null);
  }

  const retryStore = unstoredRecording && (() => storeDraft(unstoredRecording));
  return { draft, storeDraft, retryStore, deleteDraft };
}
