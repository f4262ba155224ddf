import { useTranslation } from 'react-i18next';
import QueryView from './QueryView';
import ScreenLayout from './ScreenLayout';
import StateMessage from './StateMessage';

/**
 * Renders the screen `children(record)` once `query` has its record. Until then, and when the record does not exist,
 * it renders a ScreenLayout with the other props around the query's state.
 */
export default function QueryScreen({ query, children, ...layoutProps }) {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <ScreenLayout {...layoutProps}>
      <QueryView queries={[query]}>
        {() => <StateMessage icon="file-tray-outline" tone="gray" title={t('errors.not-found')} />}
      </QueryView>
    </ScreenLayout>
  );
}
