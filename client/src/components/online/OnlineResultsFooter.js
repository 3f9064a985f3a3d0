import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';

/** The button serves when the profile excludes a whole page, which leaves nothing new to scroll to. */
export function OnlineResultsFooter({ request, canLoadMore }) {
  const { t } = useTranslation();

  if (request.isFetchingNextPage) {
    return <LoadingState rowCount={1} />;
  }
  if (request.isFetchNextPageError) {
    return (
      <Notice
        tone="warning"
        message={t('online.search.pageFailed')}
        actionLabel={t('common.retry')}
        onAction={request.fetchNextPage}
      />
    );
  }
  return (
    canLoadMore && <Button variant="secondary" label={t('online.search.loadMore')} onPress={request.fetchNextPage} />
  );
}
