import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { RetryNotice } from '../common/RetryNotice';

/** The button serves when the profile excludes a whole page, which leaves nothing new to scroll to. */
export function OnlineResultsFooter({ request, canLoadMore }) {
  const { t } = useTranslation();

  if (request.isFetchingNextPage) {
    return <LoadingState rowCount={1} />;
  }
  if (request.isFetchNextPageError) {
    return <RetryNotice message={t('online.search.pageFailed')} onRetry={request.fetchNextPage} />;
  }
  return (
    canLoadMore && <Button variant="secondary" label={t('online.search.loadMore')} onPress={request.fetchNextPage} />
  );
}
