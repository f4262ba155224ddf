import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useSession from '../../hooks/useSession';
import NoticeBanner from '../ui/NoticeBanner';
import ScreenLayout from '../ui/ScreenLayout';
import AttemptFeedback from './AttemptFeedback';
import AttemptStatus from './AttemptStatus';
import CoachingTips from './CoachingTips';
import GoalCelebration from './GoalCelebration';
import RecordingCard from './RecordingCard';
import ResultActions from './ResultActions';
import ScoreSummary from './ScoreSummary';

/** The Result screen once its attempt and piece have loaded. A parent sees it without actions. */
export default function ResultView({ attempt, piece, displayState, stopReason, onRetry }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const isStudent = useSession().role === 'student';
  const { assignment, content } = piece;
  const { attemptNumber } = attempt;

  function handlePractice(changes) {
    const { assignmentId, contentId, tempoPct, barRange, timeRange } = attempt;
    const params = { assignmentId, contentId, tempoPct, barRange, timeRange, ...changes };
    navigation.popTo('Practice', params, { merge: true });
  }

  return (
    <>
      <ScreenLayout
        closable
        title={attemptNumber ? t('result.numberedTitle', { attemptNumber }) : t('result.title')}
        footer={
          isStudent && <ResultActions attempt={attempt} piece={piece} onRetry={onRetry} onPractice={handlePractice} />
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
