import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({ query, loadingRowCount }) {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState rowCount={loadingRowCount} />;
}
