import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

/**
 * Reads rows that no store holds, and reads them again after a commit to one of tableNames.
 * key is an array that names the query and every value that read(repositories) uses.
 */
export function useDatabaseQuery({ key, tableNames, read, isEnabled = true, keepsPreviousData = false }) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['database', ...key],
    queryFn: () => database.runQuery(read),
    meta: { tableNames },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    retry: false,
  });
}
