import { contentEditFormSchema } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import useCloseForm from '../useCloseForm';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';

export default function useContentEditForm({ id: contentId, title, instrument, level, bpm }) {
  const { t } = useTranslation('library');
  const { writeQueue } = useSession();
  const closeForm = useCloseForm();
  const defaultValues = { title, instrument, level, bpm: String(bpm ?? '') };
  return useSubmittableForm(contentEditFormSchema, defaultValues, async (details) => {
    await writeQueue.enqueue({ kind: 'contentUpdate', orderKey: contentId, payload: { ...details, contentId } });
    closeForm(t('edit.saved'));
  });
}
