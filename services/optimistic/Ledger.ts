import type { Activity, ActivityDetail } from '../../domain/activity';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { WriteContext } from '../../domain/recordChanges';
import { RecordEditor } from '../../domain/RecordEditor';
import type { Customer, RecordKind, RecordTypes } from '../../domain/records';
import type { QueuedWrite } from '../queue/QueuedWrite';

export interface UnsentEvent extends Pick<Activity, 'entity' | 'entityId' | 'at' | 'detail'> {
  customerId: string;
}

/** The records while queued writes are being laid over them, and what those writes did. */
export class Ledger extends RecordEditor {
  readonly unsentIds = new Set<string>();
  readonly events: UnsentEvent[] = [];
  /** Customers whose inquiry may have opened or closed. */
  readonly stirredCustomerIds = new Set<string>();

  write<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): void {
    this.put(kind, record);
    this.unsentIds.add(record.id);
  }

  /** Changes a customer's summary, which is no write of the customer's own. For a follow-up, whose outcome alone can open or close an inquiry. */
  redigest(customerId: string, digest: Partial<Customer>): void {
    const customer = this.get('customers', customerId);
    if (!customer) return;
    const differs = Object.entries(digest).some(([name, value]) => customer[name as keyof Customer] !== value);
    if (differs) this.put('customers', { ...customer, ...digest });
    if (customer.closedByOutcome !== (digest.closedByOutcome ?? customer.closedByOutcome)) this.stirredCustomerIds.add(customerId);
  }

  /** The same, for a write that may open or close the inquiry in other ways. */
  stir(customerId: string, digest: Partial<Customer> = {}): void {
    this.redigest(customerId, digest);
    this.stirredCustomerIds.add(customerId);
  }

  tell(entity: UnsentEvent['entity'], record: { id: string; customerId: string }, at: string, detail: ActivityDetail): void {
    this.events.push({ entity, entityId: record.id, customerId: record.customerId, at, detail });
  }
}

export interface Step extends WriteContext, Pick<QueuedWrite, 'digestBefore'>, Pick<LocalRecords, 'staff'> {
  ledger: Ledger;
}
