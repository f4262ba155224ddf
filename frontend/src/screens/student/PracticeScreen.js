import { useTranslation } from 'react-i18next';
import PracticeView from '../../components/practice/PracticeView';
import RecordScreen from '../../components/ui/RecordScreen';
import usePracticePiece from '../../hooks/practice/usePracticePiece';

export default function PracticeScreen({ route }) {
  const { t } = useTranslation('practice');
  const { assignmentId, contentId } = route.params;
  const pieceQuery = usePracticePiece({ assignmentId, contentId });
  return (
    <RecordScreen title={t('title')} query={pieceQuery}>
      {(piece) => <PracticeView key={assignmentId ?? contentId} piece={piece} />}
    </RecordScreen>
  );
}
