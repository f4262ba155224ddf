import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SLOW_CALL_TIMEOUT_MS } from '../../config/timeouts';
import useTimeout from '../../hooks/useTimeout';
import { useColors } from '../../styles/themeHooks';
import { describeReason } from '../../utils/errors';
import StateMessage from '../ui/StateMessage';
import StatusPill from '../ui/StatusPill';
import GoalChecklist from './GoalChecklist';

const APPEARANCE_BY_STATE = {
  uploading: { icon: 'cloud-upload-outline', tone: 'blue', isBusy: true },
  offline: { icon: 'phone-portrait-outline', tone: 'blue', isWaitingToUpload: true },
  remoteUpload: { icon: 'cloud-upload-outline', tone: 'blue', isWaitingToUpload: true },
  refused: { icon: 'alert-circle-outline', tone: 'red' },
  scoring: { icon: 'ear-outline', tone: 'teal', isBusy: true },
  scoringOffline: { icon: 'cloud-offline-outline', tone: 'amber' },
  slow: { icon: 'hourglass-outline', tone: 'amber', isBusy: true },
  failed: { icon: 'alert-circle-outline', tone: 'amber' },
  unscored: { icon: 'checkmark', tone: 'green' },
  unscoredGoalMet: { icon: 'trophy-outline', tone: 'green' },
};

const ICONS_BY_FAILURE_REASON = {
  'no-signal': 'volume-mute-outline',
  'no-match': 'musical-notes-outline',
  'too-long': 'timer-outline',
  timeout: 'hourglass-outline',
};

function StatusMessage({ state, attempt, assignment }) {
  const { t } = useTranslation('practice');
  const colors = useColors();
  const { icon, tone, isBusy, isWaitingToUpload } = APPEARANCE_BY_STATE[state];
  const failureIcon = state === 'failed' && ICONS_BY_FAILURE_REASON[attempt.failureReason];
  const textKey = state === 'failed' ? `failures.${attempt.failureReason}` : `attemptStates.${state}`;
  const message = t(`${textKey}.message`, { reason: describeReason(attempt.refusalReason) });
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.message}>
        <StateMessage icon={failureIcon || icon} tone={tone} title={t(`${textKey}.title`)} message={message} />
      </View>
      {isBusy && <ActivityIndicator size="large" color={colors.primary} />}
      {isWaitingToUpload && <StatusPill tone="blue" label={t('attemptStates.uploadingPill')} />}
      {attempt.state === 'unscored' && <GoalChecklist assignment={assignment} attempt={attempt} />}
    </View>
  );
}

function BusyMessage({ state, ...props }) {
  const { hasElapsed } = useTimeout(SLOW_CALL_TIMEOUT_MS);
  return <StatusMessage state={hasElapsed ? 'slow' : state} {...props} />;
}

/** Says where an attempt without scores stands. `displayState` comes from useAttemptResult. */
export default function AttemptStatus({ displayState, attempt, assignment }) {
  const state = attempt.metGoal ? 'unscoredGoalMet' : displayState;
  const Message = APPEARANCE_BY_STATE[state].isBusy ? BusyMessage : StatusMessage;
  return <Message state={state} attempt={attempt} assignment={assignment} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
  message: { alignSelf: 'stretch' },
});
