import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ScorePdfView from '../../components/library/ScorePdfView';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useLibraryItem from '../../hooks/library/useLibraryItem';
import useWakeLock from '../../hooks/useWakeLock';

/** A score on the whole screen, which stays on for playing from a music stand. */
export default function ScoreScreen({ route }) {
  const { t } = useTranslation('library');
  const query = useLibraryItem(route.params.contentId);
  useWakeLock(useIsFocused());
  return (
    <QueryScreen query={query} title={t('score.title')} closable>
      {(content) => (
        <ScreenLayout title={content.title} closable scrollable={false}>
          <ScorePdfView mediaId={content.scorePdfMediaId} />
        </ScreenLayout>
      )}
    </QueryScreen>
  );
}
