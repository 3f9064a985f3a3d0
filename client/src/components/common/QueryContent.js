import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders children(query.data) once query has succeeded, and its loading or error state until then. */
export function QueryContent({ query, loadingRowCount, children }) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.isPending ? <LoadingState rowCount={loadingRowCount} /> : children(query.data);
}
