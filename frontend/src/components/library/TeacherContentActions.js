import { canShareContent, getLibrarySource } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useContentCopy from '../../hooks/library/useContentCopy';
import useSession from '../../hooks/useSession';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import FailedContentActions from './FailedContentActions';

export default function TeacherContentActions({ content }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { userId } = useSession();
  const copy = useContentCopy(content.id);
  const isReady = content.processing === 'ready';

  const openShare = () => navigation.navigate('ShareLesson', { contentId: content.id });
  // An Assign form that opened the library to choose a piece is returned to, with what was entered in it.
  const openAssign = () => navigation.navigate('Assign', { contentId: content.id }, { pop: true, merge: true });

  if (content.processing === 'failed' && content.ownerId === userId) return <FailedContentActions content={content} />;
  return (
    <>
      <ErrorBanner error={copy.error} />
      <Row wrap gap={8}>
        {isReady && canShareContent(content, userId) && (
          <PillButton grow variant="outlined" icon="people-outline" label={t('detail.share')} onPress={openShare} />
        )}
        {getLibrarySource(content, userId) === 'shared' && (
          <PillButton
            grow
            variant="outlined"
            icon="copy-outline"
            label={t('detail.copy')}
            loading={copy.isPending}
            onPress={() => copy.run()}
          />
        )}
        <PillButton grow icon="add" label={t('detail.assign')} disabled={!isReady} onPress={openAssign} />
      </Row>
    </>
  );
}
