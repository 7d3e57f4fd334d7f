import { useMemo, useState } from 'react';
import type { ListAnswer } from '../domain/answers';
import type { QuotationFilter } from '../domain/quotationFilter';
import type { Quotation } from '../domain/records';
import { withQuery } from '../repositories/callServer';
import { useApi } from './useApi';
import { useRemote } from './useRemote';

type Page = Pick<ListAnswer<Quotation>, 'items' | 'nextCursor'>;

export interface QuotationPages {
  /** Newest first. Undefined until the first page is here. */
  loaded: Page | undefined;
  error: unknown;
  isFetching: boolean;
  loadMore: () => Promise<void>;
  reload: () => Promise<unknown>;
}

const PAGE_SIZE = 30;

/** The server's quotations, a page at a time. Only the first page is kept on the device. */
export function useQuotationPages(filter: QuotationFilter, enabled: boolean): QuotationPages {
  const api = useApi();
  const query = { ...filter, order: 'newest', limit: PAGE_SIZE };
  const first = useRemote<Page>('/quotations', query, { enabled });
  // All that was loaded, so that a record which a newer one pushes off the first page is not lost.
  const [further, setFurther] = useState<{ filter: QuotationFilter; page: Page; isFetching?: boolean; error?: unknown }>();
  const current = further?.filter === filter ? further : undefined;
  const [firstPage, allPages] = [enabled ? first.data : undefined, current?.page];
  const loaded = useMemo(
    () => (firstPage && allPages ? { ...allPages, items: [...firstPage.items, ...allPages.items] } : firstPage),
    [firstPage, allPages]
  );

  const loadMore = async (): Promise<void> => {
    if (!loaded?.nextCursor || current?.isFetching) return;
    const before = { filter, page: loaded };
    setFurther({ ...before, isFetching: true });
    const after = await api<Page>('GET', withQuery('/quotations', { ...query, cursor: loaded.nextCursor })).then(
      ({ items, nextCursor }) => ({ filter, page: { items: [...loaded.items, ...items], nextCursor } }),
      (error: unknown) => ({ ...before, error })
    );
    setFurther(latest => (latest?.page === loaded ? after : latest));
  };

  const reload = async (): Promise<unknown> => {
    setFurther(undefined);
    return enabled && first.refetch();
  };

  return {
    loaded,
    error: enabled ? (current?.error ?? first.error) : null,
    isFetching: enabled && (first.isFetching || !!current?.isFetching),
    loadMore,
    reload,
  };
}
