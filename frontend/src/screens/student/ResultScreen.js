import { useTranslation } from 'react-i18next';
import ResultView from '../../components/practice/ResultView';
import QueryScreen from '../../components/ui/QueryScreen';
import useAttemptResult from '../../hooks/practice/useAttemptResult';
import usePracticePiece from '../../hooks/practice/usePracticePiece';

export default function ResultScreen({ route }) {
  const { t } = useTranslation('practice');
  const { attemptId, stopReason } = route.params;
  const { query: attemptQuery, displayState, retry } = useAttemptResult(attemptId);
  const attempt = attemptQuery.data;
  const pieceQuery = usePracticePiece(attempt ?? {});
  return (
    <QueryScreen closable title={t('result.title')} query={attempt ? pieceQuery : attemptQuery}>
      {(piece) => (
        <ResultView
          attempt={attempt}
          piece={piece}
          displayState={displayState}
          stopReason={stopReason}
          onRetry={retry}
        />
      )}
    </QueryScreen>
  );
}
