import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RetryNotice } from './RetryNotice';

/**
 * Renders children(query.data) once query has data, and its loading or error state until then. After a failed
 * refetch the children stay mounted below a notice, so that an open sheet keeps its input.
 */
export function QueryContent({ query, loadingRowCount, noticeStyle, children }) {
  const { t } = useTranslation();
  const { data, isError, refetch } = query;
  if (data === undefined) {
    return <QueryPlaceholder query={query} loadingRowCount={loadingRowCount} />;
  }

  return (
    <>
      {isError && <RetryNotice message={t('common.error.staleMessage')} onRetry={refetch} style={noticeStyle} />}
      {children(data)}
    </>
  );
}
