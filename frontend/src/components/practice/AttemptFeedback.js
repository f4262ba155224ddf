import { describeMark } from '@etudio/domain';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import useComparedPlayback from '../../hooks/practice/useComparedPlayback';
import useLineFollower from '../../hooks/practice/useLineFollower';
import { useMediaJson } from '../../hooks/useMediaFile';
import PlayerBar from '../audio/PlayerBar';
import MarkLegend from '../notation/MarkLegend';
import NotationView from '../notation/NotationView';
import NoticeBanner from '../ui/NoticeBanner';
import Panel from '../ui/Panel';
import QueryView from '../ui/QueryView';
import SegmentedSwitch from '../ui/SegmentedSwitch';
import { formatFinding } from './practiceText';

// A longer piece scrolls within the card, so that the player stays beside the music.
const MAX_NOTATION_HEIGHT_RATIO = 0.5;

function MarkCaption({ mark, notation, alignment }) {
  const { t } = useTranslation('practice');
  if (!mark) return <NoticeBanner tone="gray" icon="hand-left-outline" message={t('feedback.hint')} />;
  const message = formatFinding(t, 'marks', describeMark(mark, notation, alignment));
  return <NoticeBanner tone="amber" icon="musical-note" message={message} />;
}

function MarkedNotation({ notation, attempt, comparison }) {
  const { height } = useWindowDimensions();
  const { scrollProps, followLine } = useLineFollower();
  return (
    <>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        style={{ maxHeight: height * MAX_NOTATION_HEIGHT_RATIO }}
        {...scrollProps}
      >
        <NotationView
          notation={notation}
          marks={attempt.noteMarks}
          passage={attempt}
          currentTimeSec={comparison.currentTimeSec}
          selectedMark={comparison.selectedMark}
          onMarkPress={comparison.selectMark}
          onCurrentLineChange={followLine}
        />
      </ScrollView>
      <MarkLegend />
      {attempt.noteMarks.some(({ type }) => type !== 'correct') && (
        <MarkCaption mark={comparison.selectedMark} notation={notation} alignment={comparison.alignment} />
      )}
    </>
  );
}

function FeedbackPanel({ attempt, content, performerLabel, positionRef }) {
  const { t } = useTranslation('practice');
  const notationQuery = useMediaJson(attempt.noteMarks ? content.notationMediaId : null);
  const comparison = useComparedPlayback(attempt, content, notationQuery.data);
  useImperativeHandle(positionRef, () => comparison.attemptPositionSec, [comparison.attemptPositionSec]);

  const isAttemptChosen = comparison.source === 'attempt';
  const { waveform, durationSec } = isAttemptChosen ? attempt : content;
  const sourceOptions = [
    { value: 'attempt', label: performerLabel },
    { value: 'reference', label: t('feedback.reference') },
  ];
  return (
    <Panel>
      <QueryView queries={[notationQuery]}>
        {(notation) => notation && <MarkedNotation notation={notation} attempt={attempt} comparison={comparison} />}
      </QueryView>
      <SegmentedSwitch options={sourceOptions} value={comparison.source} onChange={comparison.switchSource} />
      <PlayerBar
        playback={comparison.playback}
        label={isAttemptChosen ? t('feedback.attemptAudio') : t('feedback.referenceAudio')}
        waveform={waveform}
        durationSec={durationSec}
      />
    </Panel>
  );
}

/**
 * An attempt's marks on the notation, with a player that switches between the performer and the reference.
 * `positionRef.current` is the playback position in the attempt, in seconds.
 */
export default function AttemptFeedback(props) {
  return <FeedbackPanel key={props.attempt.id} {...props} />;
}
