import { queryOptions, skipToken, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi, type CallApi } from './useApi';

const KEPT_IN_MEMORY_MS = 5 * 60_000;

const asDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

// An address always gives the same picture. It needs the bearer token, so an image tag cannot fetch it by itself.
const imageQuery = (api: CallApi, url: string | null): UseQueryOptions<string> =>
  queryOptions<string>({
    queryKey: ['image', url],
    queryFn: url ? async () => asDataUri(await api<Blob>('GET', url, undefined, { as: 'blob' })) : skipToken,
    staleTime: Infinity,
    gcTime: KEPT_IN_MEMORY_MS,
  });

/** Resolves with a picture on the server as a data: URI. */
export function useImageData(): (url: string) => Promise<string> {
  const api = useApi();
  const queries = useQueryClient();
  return useCallback(url => queries.fetchQuery(imageQuery(api, url)), [api, queries]);
}

/** The same for drawing: undefined until it has arrived. */
export const useImageSource = (url: string | null): string | undefined => useQuery(imageQuery(useApi(), url)).data;
