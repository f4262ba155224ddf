import { useTranslation } from 'react-i18next';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';

/** Loads the next page of a `usePagedQuery` result, and shows nothing after the last one. */
export default function LoadMoreButton({ query: { hasMore, loadMore, isLoadingMore, loadMoreError }, label }) {
  const { t } = useTranslation();
  if (!hasMore) return null;
  if (loadMoreError) return <ErrorBanner error={loadMoreError} actionLabel={t('actions.retry')} onAction={loadMore} />;
  return (
    <PillButton variant="text" label={label ?? t('actions.showMore')} loading={isLoadingMore} onPress={loadMore} />
  );
}
