import type { QueryClient } from '@tanstack/react-query';
import type { ListAnswer } from '../domain/answers';
import { upgradedRecord } from '../domain/olderRecords';
import type { Business, Quotation } from '../domain/records';

/** Release 0.1 kept the first page of each quotation list as a plain answer, with that release's fields. */
export function upgradeQuotationPages(queries: QueryClient, business: Pick<Business, 'country'>): void {
  for (const { queryKey, state } of queries.getQueryCache().findAll({ queryKey: ['remote'] })) {
    if (queryKey.length !== 2 || !String(queryKey[1]).startsWith('/quotations?')) continue;
    const { items, nextCursor } = state.data as ListAnswer<Quotation>;
    const page = { items: items.map(item => upgradedRecord('quotations', item, business)), nextCursor };
    queries.removeQueries({ queryKey, exact: true });
    queries.setQueryData([...queryKey, 'pages'], { pages: [page], pageParams: [''] }, { updatedAt: state.dataUpdatedAt });
  }
}
