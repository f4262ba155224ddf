import { useTranslation } from 'react-i18next';
import PendingScreen from '../../components/practice/PendingScreen';
import PracticeView from '../../components/practice/PracticeView';
import usePracticePiece from '../../hooks/practice/usePracticePiece';

export default function PracticeScreen({ route }) {
  const { t } = useTranslation('practice');
  const { assignmentId, contentId } = route.params;
  const pieceQuery = usePracticePiece({ assignmentId, contentId });
  if (!pieceQuery.data) return <PendingScreen title={t('title')} query={pieceQuery} />;
  return <PracticeView key={assignmentId ?? contentId} piece={pieceQuery.data} />;
}
