import { useTranslation } from 'react-i18next';
import useLessonHistory from '../../hooks/live/useLessonHistory';
import useNow from '../../hooks/useNow';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import LoadMoreButton from '../lists/LoadMoreButton';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import formatLessonLength from './formatLessonLength';

function PastLessonRow({ lesson, now }) {
  const { t } = useTranslation('live');
  const isMissed = lesson.state === 'missed';
  return (
    <ListRow
      leading={<IconTile round icon={isMissed ? 'call-outline' : 'call'} tone={isMissed ? 'gray' : 'teal'} />}
      title={t('history.time', {
        day: formatRelativeDay(lesson.createdAt, now),
        time: formatTimeOfDay(lesson.createdAt),
      })}
      subtitle={joinDetails(
        !isMissed && formatLessonLength(lesson.durationSec),
        lesson.endReason !== 'hungUp' && t(`history.reasons.${lesson.endReason}`),
      )}
    />
  );
}

/** A student's past live lessons under a heading, or nothing when there are none. */
export default function PastLessonList({ studentId }) {
  const { t } = useTranslation('live');
  const now = useNow();
  const history = useLessonHistory(studentId);
  const lessons = history.data ?? [];
  if (lessons.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('history.title')} />
      <PanelGroup>
        {lessons.map((lesson) => (
          <PastLessonRow key={lesson.id} lesson={lesson} now={now} />
        ))}
      </PanelGroup>
      <LoadMoreButton query={history} label={t('history.more')} />
    </>
  );
}
