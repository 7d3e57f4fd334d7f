import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ListAnswer } from '../../domain/answers';
import type { QuotationFilter } from '../../domain/quotationFilter';
import type { Quotation } from '../../domain/records';
import { withQuery } from '../../repositories/api/callServer';
import { useApi } from '../api/useApi';
import { useServerQuery } from '../api/useServerQuery';

type Page = Pick<ListAnswer<Quotation>, 'items' | 'nextCursor'>;

export interface QuotationPages {
  /** Newest first. Undefined until the first page is here. */
  loaded: Page | undefined;
  error: unknown;
  isFetching: boolean;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

const PAGE_SIZE = 30;

/** The server's quotations, a page at a time. Only the first page is kept on the device. */
export function useQuotationPages(filter: QuotationFilter, enabled: boolean): QuotationPages {
  const api = useApi();
  const query = { ...filter, order: 'newest', limit: PAGE_SIZE };
  const first = useServerQuery<Page>('/quotations', query, { enabled });
  // All that was loaded, so that a record which a newer one pushes off the first page is not lost.
  const [reached, setReached] = useState<{ filter: QuotationFilter; pages: Page }>();
  const earlier = enabled && reached?.filter === filter ? reached.pages : undefined;
  const nextPath = earlier?.nextCursor && withQuery('/quotations', { ...query, cursor: earlier.nextCursor });
  // As a query, a page that fails is asked for again after the next sync, and not at each redraw.
  const next = useQuery({ queryKey: ['nextPage', nextPath], queryFn: nextPath ? () => api<Page>('GET', nextPath) : skipToken, gcTime: 0 });
  const [firstPage, nextPage] = [enabled ? first.data : undefined, next.data];
  const loaded = useMemo(() => {
    if (!firstPage || !earlier) return firstPage;
    return { items: [firstPage, earlier, nextPage].flatMap(page => page?.items ?? []), nextCursor: (nextPage ?? earlier).nextCursor };
  }, [firstPage, earlier, nextPage]);

  const loadMore = (): void => {
    if (loaded?.nextCursor && (!earlier || nextPage)) setReached({ filter, pages: loaded });
  };

  const reload = async (): Promise<unknown> => {
    setReached(undefined);
    return enabled && first.refetch();
  };

  return {
    loaded,
    error: enabled ? (next.error ?? first.error) : null,
    isFetching: enabled && (first.isFetching || next.isFetching),
    loadMore,
    reload,
  };
}
