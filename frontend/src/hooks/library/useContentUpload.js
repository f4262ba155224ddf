import { uploadFormSchema } from '@etudio/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { createContent } from '../../api/contentService';
import { getErrorReason, isRefusal } from '../../utils/errors';
import { createId } from '../../utils/ids';
import useSession from '../useSession';
import useWakeLock from '../useWakeLock';
import useNewContentForm from './useNewContentForm';
import useOpenSavedContent from './useOpenSavedContent';

/** The form's file fields, in upload order. Each is named after its media kind. */
const FILE_KINDS = ['pdf', 'audio'];
const DEFAULT_VALUES = { pdf: null, audio: null, feedbackEnabled: true };

/** Returns the upload form as `{ form, submit, isPending, error, progress }`, where `progress` is 0-1. */
export default function useContentUpload() {
  const navigation = useNavigation();
  const route = useRoute();
  const { client, files, mediaStore } = useSession();
  const openSavedContent = useOpenSavedContent();
  const [contentId] = useState(createId);
  const [progress, setProgress] = useState(0);
  const upload = useNewContentForm(uploadFormSchema, DEFAULT_VALUES, saveUpload);
  useWakeLock(upload.isPending);

  const isDiscarded = () => !navigation.getState().routes.some(({ key }) => key === route.key);

  /** Returns false when the server refuses a file, whose field then shows the cause. */
  async function uploadFiles(values) {
    const totalBytes = values.pdf.sizeBytes + values.audio.sizeBytes;
    let finishedBytes = 0;
    for (const kind of FILE_KINDS) {
      const file = { ...values[kind], parentCollection: 'content', parentId: contentId };
      const onProgress = (fraction) => setProgress((finishedBytes + fraction * file.sizeBytes) / totalBytes);
      onProgress(0);
      try {
        await mediaStore.upload(file, kind, { onProgress });
      } catch (error) {
        if (!isRefusal(error)) throw error;
        upload.form.setError(kind, { message: getErrorReason(error) });
        return false;
      }
      finishedBytes += file.sizeBytes;
    }
    return true;
  }

  async function saveUpload(values) {
    const areFilesAccepted = await uploadFiles(values);
    // The server sweeps files that no content names.
    if (!areFilesAccepted || isDiscarded()) return;

    const { pdf, audio, ...details } = values;
    const mediaIds = { scorePdfMediaId: pdf.id, referenceMediaId: audio.id };
    await createContent(client, { ...details, ...mediaIds, contentId, source: 'upload' });
    await Promise.allSettled([files.deleteFile(pdf.uri), files.deleteFile(audio.uri)]);
    if (!isDiscarded()) openSavedContent(contentId);
  }

  return { ...upload, progress };
}
