import { useTranslation } from 'react-i18next';
import PracticeView from '../../components/practice/PracticeView';
import QueryScreen from '../../components/ui/QueryScreen';
import usePracticePiece from '../../hooks/practice/usePracticePiece';

export default function PracticeScreen({ route }) {
  const { t } = useTranslation('practice');
  const { assignmentId, contentId } = route.params;
  const pieceQuery = usePracticePiece({ assignmentId, contentId });
  return (
    <QueryScreen title={t('title')} query={pieceQuery}>
      {(piece) => <PracticeView key={assignmentId ?? contentId} piece={piece} />}
    </QueryScreen>
  );
}
