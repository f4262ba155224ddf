import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AttemptPlayer from '../audio/AttemptPlayer';
import ScoreRing from '../charts/ScoreRing';
import IconAction from '../ui/IconAction';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import { describeAttempt } from './attemptText';

const TILES_BY_STATE = {
  uploading: { icon: 'cloud-upload-outline', tone: 'blue' },
  scoring: { icon: 'hourglass-outline', tone: 'amber' },
  failed: { icon: 'alert', tone: 'red' },
  unscored: { icon: 'ear-outline', tone: 'blue' },
};

/** One attempt of a history, which plays in place or opens with its marks. `title` replaces its date as the title. */
export default function AttemptRow({ attempt, title, now }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { role } = useSession();
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const { id: attemptId, assignmentId, state, total, metGoal, recordedAt } = attempt;
  const dateText = `${formatRelativeDay(recordedAt, now)}, ${formatTimeOfDay(recordedAt)}`;
  // Until it is uploaded, a recording exists only on the student's phone.
  const isPlayable = state !== 'uploading' || role === 'student';
  const label = t('history.recordingFrom', { date: dateText });

  const playButton = (
    <IconAction
      icon="play"
      color="primary"
      fill="primaryTint"
      label={t('player.play', { label })}
      onPress={() => setIsPlayerOpen(true)}
    />
  );
  return (
    <View style={styles.row}>
      <ListRow
        leading={
          state === 'scored' ? (
            <ScoreRing score={total} successful={metGoal} size={44} />
          ) : (
            <IconTile round {...TILES_BY_STATE[state]} />
          )
        }
        title={title ?? dateText}
        subtitle={joinDetails(title && dateText, describeAttempt(attempt), metGoal && t('history.goalMet'))}
        trailing={isPlayable && !isPlayerOpen && playButton}
        onPress={() => navigation.push(role === 'teacher' ? 'AttemptReview' : 'Result', { assignmentId, attemptId })}
      />
      {isPlayerOpen && <AttemptPlayer attempt={attempt} label={label} autoPlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
});
