import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryPlaceholder';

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
      {isError && (
        <Notice
          tone="warning"
          message={t('common.error.staleMessage')}
          actionLabel={t('common.retry')}
          onAction={refetch}
          style={noticeStyle}
        />
      )}
      {children(data)}
    </>
  );
}
