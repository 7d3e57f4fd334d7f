import { replaceEqualDeep } from '@tanstack/react-query';
import type { LocalRecords, RecordTables } from '../../domain/LocalRecords';
import { recordTablesOf, type AnyRecord } from '../../domain/RecordEditor';
import type { RecordTable } from '../../domain/RecordTable';
import { RuleError } from '../../domain/RuleError';
import type { Account } from '../../repositories/RecordCache';
import type { QueuedWrite } from '../queue/QueuedWrite';
import { settleInquiry } from './digests';
import { layWrite, type Writer } from './layWrite';
import { Ledger, type UnsentEvent } from './Ledger';

export interface OverlayInputs {
  account: Account;
  records: RecordTables;
  writes: readonly QueuedWrite[];
}

export interface Overlay extends OverlayInputs {
  localRecords: LocalRecords;
  /** What the unsent writes will add to customers' timelines, oldest first. */
  events: UnsentEvent[];
}

/** Keeps the earlier records, and the earlier table, wherever nothing differs, so that nothing redraws for them. */
const reusing = (earlier: RecordTable<AnyRecord>, table: RecordTable<AnyRecord>): RecordTable<AnyRecord> =>
  earlier.with(table.changesSince(earlier).filter(({ before, after }) => replaceEqualDeep(before, after) !== before));

const isSameSet = (a: ReadonlySet<string>, b: ReadonlySet<string>): boolean => a.size === b.size && [...a].every(id => b.has(id));

function localRecordsOf(writer: Writer, ledger: Ledger, earlier: Overlay | null): LocalRecords {
  if (!earlier) return { ...writer, unsentIds: ledger.unsentIds, ...ledger.tables };
  const before = earlier.localRecords;
  const unsentIds = isSameSet(before.unsentIds, ledger.unsentIds) ? before.unsentIds : ledger.unsentIds;
  const localRecords = { ...writer, unsentIds, ...recordTablesOf(kind => reusing(before[kind], ledger.table(kind))) };
  return Object.entries(localRecords).every(([name, value]) => before[name as keyof LocalRecords] === value) ? before : localRecords;
}

/** Lays the writes over the records. After a plain save, only the new writes are laid, over the earlier result. */
export function overlaid(inputs: OverlayInputs, earlier: Overlay | null): Overlay {
  const { account, records, writes } = inputs;
  const hasSameBase = earlier?.account === account && earlier.records === records;
  const start = hasSameBase && earlier.writes.every(({ write }, index) => writes[index]?.write === write) ? earlier : null;
  if (start?.writes.length === writes.length) return start;

  const staff = earlier?.account.staff === account.staff ? earlier.localRecords.staff : new Map(account.staff.map(each => [each.id, each]));
  const writer = { ...account, staff };
  const ledger = new Ledger(start?.localRecords ?? records);
  for (const id of start?.localRecords.unsentIds ?? []) ledger.unsentIds.add(id);
  for (const entry of writes.slice(start?.writes.length ?? 0)) {
    try {
      layWrite(ledger, entry, writer);
    } catch (error) {
      // It held when it was saved, but the records have moved on. The server will refuse it, and say why.
      if (!(error instanceof RuleError)) throw error;
    }
  }
  for (const customerId of ledger.stirredCustomerIds) settleInquiry(ledger, customerId);
  const events = replaceEqualDeep(earlier?.events, [...(start?.events ?? []), ...ledger.events]);
  return { ...inputs, events, localRecords: localRecordsOf(writer, ledger, earlier) };
}
