import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SLOW_CALL_TIMEOUT_MS } from '../../config/timeouts';
import useTimeout from '../../hooks/useTimeout';
import { selectIsOnline } from '../../store/connectionSlice';
import { SCREEN_CONTENT } from '../../styles/theme';
import { describeError } from '../../utils/errors';
import SkeletonList from './SkeletonList';
import StateMessage from './StateMessage';

function PendingQueries({ queries, padded }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { hasElapsed, restart } = useTimeout(SLOW_CALL_TIMEOUT_MS);
  const error = queries.find((query) => query.error)?.error;

  function handleRetry() {
    restart();
    for (const query of queries) query.retry();
  }

  const retry = { actionLabel: t('actions.retry'), onAction: handleRetry };
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="amber"
        title={t('states.notSavedTitle')}
        message={t('states.notSaved')}
      />
    );
  }
  if (error) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="red"
        title={t('states.errorTitle')}
        message={describeError(error)}
        {...retry}
      />
    );
  }
  if (hasElapsed) {
    return (
      <StateMessage
        icon="hourglass-outline"
        tone="amber"
        title={t('states.slowTitle')}
        message={t('states.slow')}
        {...retry}
      />
    );
  }
  return <SkeletonList style={padded && SCREEN_CONTENT} />;
}

/**
 * Renders `children(...data)` once each of `queries` (`{ data, error, retry }`) has data, and the loading, slow, offline
 * or error state until then. `padded` adds the screen's margins, for use outside a scroll view.
 */
export default function QueryView({ queries, padded = false, children }) {
  const pendingQueries = queries.filter((query) => query.data === undefined);
  if (pendingQueries.length > 0) return <PendingQueries queries={pendingQueries} padded={padded} />;
  return children(...queries.map((query) => query.data));
}
