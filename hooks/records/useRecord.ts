import { useQuery } from '@tanstack/react-query';
import type { ItemAnswer } from '../../domain/answers';
import type { AnyRecord } from '../../domain/RecordEditor';
import { RECORD_PATHS, type RecordKind, type RecordTypes } from '../../domain/records';
import { mayBeLeftOut } from '../../repositories/finishedRecords';
import { useLocalRecords } from './useLocalRecords';
import { useUserData } from './useUserData';

export interface FoundRecord<Item> {
  record: Item | undefined;
  isFetching: boolean;
  error: Error | null;
}

/** One of the local records, fetched if it is missing, as an old accepted quotation may be. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | null | undefined): FoundRecord<RecordTypes[Kind]> {
  const { request, records, sync } = useUserData();
  const record = useLocalRecords(localRecords => (id ? (localRecords[kind].get(id) as RecordTypes[Kind] | undefined) : undefined));
  const isQueuedDelete = useLocalRecords(localRecords => !record && localRecords.unsentIds.has(id ?? ''));
  const { isFetching, error } = useQuery({
    queryKey: ['missing', kind, id],
    enabled: Boolean(id) && !record && !isQueuedDelete,
    queryFn: async () => {
      const { item } = await request<ItemAnswer<AnyRecord>>({
        method: 'GET',
        path: `${RECORD_PATHS[kind]}/${encodeURIComponent(id ?? '')}`,
      });
      // An open record comes with a sync, and so does the customer whom any other belongs to.
      await sync.run();
      if ('customerId' in item && mayBeLeftOut(item)) await records.keepHistory(item.customerId, { [kind]: [item] });
      return null;
    },
  });
  return { record, isFetching: !record && isFetching, error: record ? null : error };
}
