import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteContent, unshareContent } from '../../api/contentService';
import useConfirmedAction from '../useConfirmedAction';
import useSession from '../useSession';
import useToast from '../useToast';

/** Returns the confirmed action that deletes the teacher's own `content`, or ends the share of a colleague's. */
export default function useContentRemoval(content) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { client, userId } = useSession();
  const showToast = useToast();
  const isOwner = content.ownerId === userId;

  const removal = useConfirmedAction(async () => {
    if (isOwner) await deleteContent(client, content.id);
    else await unshareContent(client, { contentId: content.id, teacherId: userId });
    showToast(t('removal.done', { title: content.title }));
    if (navigation.isFocused()) navigation.popTo('Library', {}, { merge: true });
  });
  return { ...removal, isOwner };
}
