import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';

/** query is a result of useNutritionDays. children is a function of its days. */
export function DaysQueryState({ query, children }) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.days ? children(query.days) : <LoadingState rowCount={4} />;
}
