import { replaceEqualDeep } from '@tanstack/react-query';
import type { LocalRecords, RecordTables } from '../../domain/LocalRecords';
import { recordTablesOf, type AnyRecord } from '../../domain/RecordEditor';
import type { RecordTable } from '../../domain/RecordTable';
import { Refusal } from '../../domain/Refusal';
import { RuleError } from '../../domain/RuleError';
import type { Account } from '../../repositories/RecordCache';
import type { QueuedWrite } from '../queue/QueuedWrite';
import { OptimisticRecords, type UnsentEvent, type Writer } from './OptimisticRecords';

export interface ViewInputs extends Pick<Writer, 'deletedProducts'> {
  account: Account;
  records: RecordTables;
  writes: readonly QueuedWrite[];
}

export interface OptimisticView extends ViewInputs {
  localRecords: LocalRecords;
  /** What the unsent writes will add to customers' timelines, oldest first. */
  events: UnsentEvent[];
}

/** Keeps the earlier records, and the earlier table, wherever nothing differs, so that nothing redraws for them. */
const reusing = (earlier: RecordTable<AnyRecord>, table: RecordTable<AnyRecord>): RecordTable<AnyRecord> =>
  earlier.with(table.changesSince(earlier).filter(({ before, after }) => replaceEqualDeep(before, after) !== before));

const isSameSet = (a: ReadonlySet<string>, b: ReadonlySet<string>): boolean => a.size === b.size && [...a].every(id => b.has(id));

function localRecordsOf(writer: Omit<Writer, 'deletedProducts'>, applied: OptimisticRecords, earlier: OptimisticView | null): LocalRecords {
  if (!earlier) return { ...writer, unsentIds: applied.unsentIds, ...applied.tables };
  const before = earlier.localRecords;
  const unsentIds = isSameSet(before.unsentIds, applied.unsentIds) ? before.unsentIds : applied.unsentIds;
  const localRecords = { ...writer, unsentIds, ...recordTablesOf(kind => reusing(before[kind], applied.table(kind))) };
  return Object.entries(localRecords).every(([name, value]) => before[name as keyof LocalRecords] === value) ? before : localRecords;
}

/** The records with the queued writes applied. After a plain save, only the new writes are applied, to the earlier result. */
export function optimisticView(inputs: ViewInputs, earlier: OptimisticView | null): OptimisticView {
  const { account, records, writes } = inputs;
  const hasSameBase = earlier?.account === account && earlier.records === records;
  const start = hasSameBase && earlier.writes.every(({ write }, index) => writes[index]?.write === write) ? earlier : null;
  if (start?.writes.length === writes.length) return start;

  const staff = earlier?.account.staff === account.staff ? earlier.localRecords.staff : new Map(account.staff.map(each => [each.id, each]));
  const writer = { ...account, staff };
  const applied = new OptimisticRecords(start?.localRecords ?? records, { ...writer, deletedProducts: inputs.deletedProducts });
  for (const id of start?.localRecords.unsentIds ?? []) applied.unsentIds.add(id);
  for (const entry of writes.slice(start?.writes.length ?? 0)) {
    try {
      applied.applyWrite(entry);
    } catch (error) {
      // It held when it was saved, but the records have moved on. The server will refuse it, and say why.
      if (!(error instanceof RuleError || error instanceof Refusal)) throw error;
    }
  }
  const events = replaceEqualDeep(earlier?.events, [...(start?.events ?? []), ...applied.events]);
  return { ...inputs, events, localRecords: localRecordsOf(writer, applied, earlier) };
}
