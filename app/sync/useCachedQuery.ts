import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@app/api/client';
import { ApiError, isTemporaryError } from '@app/api/errors';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';

import { useWorkspace } from './hooks';
import type { CachedResponseKind } from './ResponseCache';

interface CachedQueryOptions<T> {
  kind: CachedResponseKind;
  id: string;
  /** The data is fetched again when this changes. */
  version?: string;
  isEnabled?: boolean;
  /** For this long, another screen reuses the data instead of fetching it again. */
  staleTimeMs?: number;
  fetchData: (client: ApiClient) => Promise<T>;
}

/** Fetches data that the change feed does not carry. Offline, it returns the last fetched copy. */
export function useCachedQuery<T extends object>({
  kind,
  id,
  version,
  isEnabled = true,
  staleTimeMs = 0,
  fetchData,
}: CachedQueryOptions<T>): UseQueryResult<T> {
  const { client, responseCache } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);

  async function fetchOrReadCache(): Promise<T> {
    try {
      if (isOffline) {
        throw new ApiError();
      }
      const data = await fetchData(client);
      responseCache.storeResponse(kind, id, data);
      return data;
    } catch (error) {
      const cachedData = isTemporaryError(error) && (await responseCache.readResponse<T>(kind, id));
      if (!cachedData) {
        throw error;
      }
      return cachedData;
    }
  }

  return useQuery({
    queryKey: [kind, id, version, isOffline],
    queryFn: fetchOrReadCache,
    enabled: isEnabled,
    staleTime: staleTimeMs,
    placeholderData: (data, query) => (query?.queryKey[1] === id ? data : undefined),
  });
}
