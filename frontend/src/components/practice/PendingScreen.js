import { useTranslation } from 'react-i18next';
import QueryView from '../ui/QueryView';
import ScreenLayout from '../ui/ScreenLayout';
import StateMessage from '../ui/StateMessage';

/** A screen whose `query` has no data: it is loading, it failed, or its document no longer exists. */
export default function PendingScreen({ query, ...layoutProps }) {
  const { t } = useTranslation('practice');
  return (
    <ScreenLayout {...layoutProps}>
      <QueryView queries={[query]}>
        {() => <StateMessage icon="musical-notes-outline" title={t('unavailableTitle')} message={t('unavailable')} />}
      </QueryView>
    </ScreenLayout>
  );
}
