import { useTranslation } from 'react-i18next';
import AttemptFeedback from '../../components/practice/AttemptFeedback';
import AttemptStatus from '../../components/practice/AttemptStatus';
import CoachingTips from '../../components/practice/CoachingTips';
import GoalCelebration from '../../components/practice/GoalCelebration';
import PendingScreen from '../../components/practice/PendingScreen';
import RecordingCard from '../../components/practice/RecordingCard';
import ResultActions from '../../components/practice/ResultActions';
import ScoreSummary from '../../components/practice/ScoreSummary';
import NoticeBanner from '../../components/ui/NoticeBanner';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useAttemptResult from '../../hooks/practice/useAttemptResult';
import usePracticePiece from '../../hooks/practice/usePracticePiece';
import useSession from '../../hooks/useSession';

export default function ResultScreen({ navigation, route }) {
  const { t } = useTranslation('practice');
  const { attemptId, stopReason } = route.params;
  const isStudent = useSession().role === 'student';
  const { query: attemptQuery, displayState, retry } = useAttemptResult(attemptId);
  const attempt = attemptQuery.data;
  const pieceQuery = usePracticePiece(attempt ?? {});
  const piece = pieceQuery.data;

  function handlePractice(changes) {
    const { assignmentId, contentId, tempoPct, barRange, timeRange } = attempt;
    const params = { assignmentId, contentId, tempoPct, barRange, timeRange, ...changes };
    navigation.popTo('Practice', params, { merge: true });
  }

  if (!attempt) return <PendingScreen closable title={t('result.title')} query={attemptQuery} />;
  if (!piece) return <PendingScreen closable title={t('result.title')} query={pieceQuery} />;

  const { assignment, content } = piece;
  const { attemptNumber } = attempt;
  return (
    <>
      <ScreenLayout
        closable
        title={attemptNumber ? t('result.numberedTitle', { attemptNumber }) : t('result.title')}
        footer={
          isStudent && <ResultActions attempt={attempt} piece={piece} onRetry={retry} onPractice={handlePractice} />
        }
      >
        {stopReason && <NoticeBanner tone="amber" message={t(`stopReasons.${stopReason}`)} />}
        {displayState === 'scored' ? (
          <>
            <ScoreSummary attempt={attempt} piece={piece} />
            <CoachingTips attempt={attempt} content={content} onPractice={isStudent ? handlePractice : undefined} />
            <AttemptFeedback
              attempt={attempt}
              content={content}
              performerLabel={isStudent ? t('result.you') : t('result.yourChild')}
            />
          </>
        ) : (
          <>
            <AttemptStatus displayState={displayState} attempt={attempt} assignment={assignment} />
            {displayState !== 'remoteUpload' && <RecordingCard attempt={attempt} content={content} />}
          </>
        )}
      </ScreenLayout>
      {attempt.metGoal && <GoalCelebration attempt={attempt} />}
    </>
  );
}
