import { useTranslation } from 'react-i18next';
import useProcessingRetry from '../../hooks/library/useProcessingRetry';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import RemoveContentButton from './RemoveContentButton';

/** The failures of audio that is usable when nothing is scored against it. */
const FEEDBACK_FAILURE_REASONS = ['no-signal', 'too-long-for-feedback'];

export default function FailedContentActions({ content }) {
  const { t } = useTranslation('library');
  const retry = useProcessingRetry(content.id);
  return (
    <>
      <ErrorBanner error={retry.error} />
      {FEEDBACK_FAILURE_REASONS.includes(content.failureReason) && (
        <PillButton
          variant="text"
          label={t('detail.useWithoutFeedback')}
          disabled={retry.isPending}
          onPress={() => retry.run({ feedbackEnabled: false })}
        />
      )}
      <Row wrap gap={8}>
        <RemoveContentButton grow content={content} />
        <PillButton
          grow
          icon="refresh"
          label={t('actions.retry')}
          loading={retry.isPending}
          onPress={() => retry.run({ feedbackEnabled: content.feedbackEnabled })}
        />
      </Row>
    </>
  );
}
