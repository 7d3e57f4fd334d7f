import { isTimelineEntry } from '../../domain/activity';
import type { ItemAnswer, TimelineAnswer } from '../../domain/answers';
import type { AnyRecord } from '../../domain/RecordEditor';
import type { RecordKind } from '../../domain/records';
import { notFound } from '../../domain/Refusal';
import type { PageQuery } from '../../domain/requests/listQueries';
import { activitiesOfCustomer } from '../repositories/activities';
import { searchCandidates } from '../repositories/customerSearchIndex';
import { customerFilter, followUpFilter, productFilter, projectFilter, quotationFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { findRecord } from '../repositories/records';
import type { ReadScope } from '../repositories/scope';
import { listChangedRecords } from './changedRecords';
import { asOfToday } from './expiry';
import { listRecords } from './lists';

const FILTERS = {
  customers: customerFilter,
  projects: projectFilter,
  products: productFilter,
  quotations: quotationFilter,
  followUps: followUpFilter,
};

/** A ListAnswer, as JSON. `query` has passed the kind's own schema. */
export async function readList(scope: ReadScope, kind: RecordKind, query: PageQuery & { search?: string }): Promise<string> {
  const candidates = kind === 'customers' && query.search ? await searchCandidates(scope.sql, query.search) : undefined;
  const filter = { ...FILTERS[kind](scope, query), candidates };
  const { updatedSince } = query;
  return updatedSince ? listChangedRecords(scope, filter, Date.parse(updatedSince), query) : listRecords(scope, filter, query);
}

export async function readRecord(scope: ReadScope, kind: RecordKind, id: string): Promise<ItemAnswer<AnyRecord>> {
  const record = await findRecord(scope, kind, id);
  if (!record) throw notFound(kind);
  return { item: 'lines' in record ? asOfToday(scope, record) : record };
}

export async function readTimeline(scope: ReadScope, customerId: string): Promise<TimelineAnswer> {
  await readRecord(scope, 'customers', customerId);
  const quotations = await filteredRecords(scope, quotationFilter(scope, { customerId }));
  return {
    items: (await activitiesOfCustomer(scope, customerId)).filter(isTimelineEntry),
    followUps: await filteredRecords(scope, followUpFilter(scope, { customerId })),
    quotations: quotations.map(quotation => asOfToday(scope, quotation)),
  };
}
