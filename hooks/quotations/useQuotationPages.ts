import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { ListAnswer } from '../../domain/answers';
import type { QuotationFilter } from '../../domain/quotationFilter';
import type { Quotation } from '../../domain/records';
import { withQuery } from '../../repositories/api/callServer';
import { useApi } from '../api/useApi';
import { useIsInView } from '../api/useIsInView';
import { useUserData } from '../records/useUserData';

type Page = Pick<ListAnswer<Quotation>, 'items' | 'nextCursor'>;

export interface QuotationPages {
  /** Newest first. Undefined until the first page is here. */
  loaded: Page | undefined;
  error: unknown;
  isFetching: boolean;
  loadMore: () => void;
  /** Starts again from the first page. */
  reload: () => Promise<unknown>;
}

const PAGE_SIZE = 30;
// A save marks the pages stale at once. Without one, coming back to the list need not fetch them all again.
const FRESH_MS = 60_000;

/** The server's quotations, a page at a time, while the screen is in view. The device keeps a filter's first page, but no search. */
export function useQuotationPages(filter: QuotationFilter, search: string, enabled: boolean): QuotationPages {
  const [api, queries, { answers }] = [useApi(), useQueryClient(), useUserData()];
  const query = { ...filter, search: search || undefined, order: 'newest', limit: PAGE_SIZE };
  const path = withQuery('/quotations', query);
  const queryKey = search ? ['search', path] : [...answers.remote(path).queryKey, 'pages'];
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api<Page>('GET', withQuery('/quotations', { ...query, cursor: pageParam || undefined })),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled,
    subscribed: useIsInView(),
    staleTime: FRESH_MS,
    ...(search && { gcTime: 0 }),
  });
  const pages = enabled ? data?.pages : undefined;
  const loaded = useMemo(
    () => pages && { items: pages.flatMap(page => page.items), nextCursor: pages.at(-1)?.nextCursor ?? null },
    [pages]
  );

  // A list reports its end once, so an end that is reached during a refresh waits for it.
  const [isEndReached, setEndReached] = useState(false);
  useEffect(() => {
    if (!isEndReached || isFetching) return;
    setEndReached(false);
    if (enabled && hasNextPage && !error) void fetchNextPage();
  }, [isEndReached, isFetching, enabled, hasNextPage, error, fetchNextPage]);
  const loadMore = (): void => setEndReached(!isFetchingNextPage);

  const reload = async (): Promise<unknown> => {
    if (!enabled) return undefined;
    queries.setQueryData<InfiniteData<Page>>(
      queryKey,
      all => all && { pages: all.pages.slice(0, 1), pageParams: all.pageParams.slice(0, 1) }
    );
    return refetch();
  };

  return { loaded, error: enabled ? error : null, isFetching: enabled && isFetching, loadMore, reload };
}
