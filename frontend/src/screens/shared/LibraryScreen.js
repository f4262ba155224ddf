import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import DraftNotice from '../../components/library/DraftNotice';
import LibraryBrowser from '../../components/library/LibraryBrowser';
import ErrorBanner from '../../components/ui/ErrorBanner';
import PillButton from '../../components/ui/PillButton';
import QueryView from '../../components/ui/QueryView';
import Row from '../../components/ui/Row';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useLibraryIndex from '../../hooks/library/useLibraryIndex';
import useSession from '../../hooks/useSession';

export default function LibraryScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const isTeacher = useSession().role === 'teacher';
  const isPicking = route.params?.isPicking;
  const library = useLibraryIndex();

  const handlePressContent = useCallback(
    ({ id: contentId, processing }) => {
      if (isPicking && processing === 'ready') navigation.popTo('Assign', { contentId }, { merge: true });
      else navigation.navigate('ContentDetail', { contentId });
    },
    [isPicking, navigation],
  );
  const openRecorder = () => navigation.navigate('RecordContent');
  const openUpload = () => navigation.navigate('UploadContent');

  const footer = isTeacher && (
    <Row wrap gap={8}>
      <PillButton grow variant="outlined" icon="mic-outline" label={t('list.record')} onPress={openRecorder} />
      <PillButton grow icon="cloud-upload-outline" label={t('list.upload')} onPress={openUpload} />
    </Row>
  );
  return (
    <ScreenLayout title={isPicking ? t('list.pickingTitle') : t('list.title')} scrollable={false} footer={footer}>
      <QueryView queries={[library]} padded>
        {(index) => (
          <LibraryBrowser index={index} onPressContent={handlePressContent}>
            <ErrorBanner error={library.error} actionLabel={t('actions.retry')} onAction={library.retry} />
            {isTeacher && <DraftNotice />}
          </LibraryBrowser>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
