import type { LocalRecords } from '../../domain/LocalRecords';
import { isEditable, isRevisable, latestVersionOf } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import type { CustomerPatch } from '../../domain/requests/customerRequests';
import { notFound } from '../../domain/Refusal';
import { fieldsOf, isDraftEdit, withBody } from '../../domain/writeFields';
import type { Write } from '../../domain/writes';
import type { UserData } from '../session/UserData';
import { mergedIntoCustomer } from './mergedIntoCustomer';
import { unrefused, withValues } from './obsoleteRefusals';
import type { QueuedWrite } from './QueuedWrite';
import { laterEdits, withLaterEdits, type RefusedWrite } from './partitionQueue';
import type { Replacement } from './WriteQueue';

/** For an edit of a draft that was shared meanwhile: the quotation's latest version, if that is a draft or can be revised. */
export function versionToRevise({ refused: { write, refusal } }: RefusedWrite, { quotations }: LocalRecords): Quotation | undefined {
  if (refusal?.answer.code !== 'wrong_status' || !isDraftEdit(write)) return undefined;
  const shared = quotations.get(write.id);
  const latest = shared && latestVersionOf(shared, quotations.all);
  return latest && (isEditable(latest.status) || isRevisable(latest.status)) ? latest : undefined;
}

/** The earliest contact that the refused work promised the customer. */
function promisedTime({ refused, held }: RefusedWrite): string | undefined {
  const plans = new Map<string, string | undefined>();
  for (const { write } of [refused, ...held]) {
    if (write.kind !== 'followUps') continue;
    if (write.action === 'create' || write.action === 'patch') plans.set(write.id, write.body.dueAt ?? plans.get(write.id));
    else plans.delete(write.id);
    if ((write.action === 'complete' || write.action === 'log') && write.body.next) plans.set(write.body.next.id, write.body.next.dueAt);
  }
  return [...plans.values()].filter(Boolean).sort()[0];
}

/** What the user can do with a write that the server refused. */
export class RefusedWriteActions {
  constructor(private readonly userData: UserData) {}

  /** Keeps its key, so a write that did get through is not applied again. */
  retry({ refused }: RefusedWrite): Promise<void> {
    return this.replace([[refused, unrefused(refused)]]);
  }

  /** The new text is checked as a new save would be. */
  async fix(item: RefusedWrite, values: Record<string, string>): Promise<void> {
    const { refused } = item;
    const [checked = refused] = this.userData.prepare([withBody(refused.write, values)], refused.batch);
    const { write, subject, customer = refused.customer } = checked;
    const [, ...edits] = withValues(item, Object.fromEntries(Object.keys(values).map(name => [name, fieldsOf(write)[name]])));
    await this.replace([[refused, unrefused({ ...refused, write, customer, subject: subject || refused.subject })], ...edits]);
  }

  discard({ refused, held }: RefusedWrite): Promise<void> {
    return this.replace([refused, ...held].map(entry => [entry, null]));
  }

  /** The phone or the id lets the server give an owner a follow-up on the customer. */
  async sendToOwner(item: RefusedWrite, text: string): Promise<void> {
    const { key, customer, refusal } = item.refused;
    const isDuplicate = refusal?.answer.code === 'duplicate_phone';
    const about = isDuplicate ? { phone: fieldsOf(item.refused.write).phone } : { customerId: customer?.id, phone: customer?.phone };
    const body = { id: key, text, ...about, dueAt: promisedTime(item) };
    await this.userData.request({ method: 'POST', path: '/activities/owner-note', body, idempotencyKey: `note-${key}` });
    await this.discard(item);
  }

  /** Gives the duplicate's follow-ups, projects, drafts and details to the existing customer. */
  async moveToExisting(item: RefusedWrite, existingId: string): Promise<void> {
    const { refused, held } = item;
    const { sync, view, userId } = this.userData;
    const failure = view?.getState().localRecords.customers.has(existingId) ? null : await sync.run();
    const existing = view?.getState().localRecords.customers.get(existingId);
    if (!existing) throw failure ?? notFound('customers');

    const body = mergedIntoCustomer(existing, fieldsOf(withLaterEdits(item)) as CustomerPatch);
    const patch: Write = { kind: 'customers', action: 'patch', id: existingId, body };
    const [details = null] = Object.keys(body).length ? this.userData.prepare([patch], refused.batch) : [];
    const edits = laterEdits(item);
    const moved = (entry: QueuedWrite): QueuedWrite | null => {
      if (edits.includes(entry)) return null;
      const { customerId, assignedUserId } = fieldsOf(entry.write);
      // The duplicate's assignee need not be the existing customer's.
      const owner = { customerId: existingId, assignedUserId: assignedUserId === userId ? userId : undefined };
      const write = customerId === refused.write.id ? withBody(entry.write, owner) : entry.write;
      return {
        ...entry,
        write: write.id === refused.write.id ? { ...write, id: existingId } : write,
        subject: entry.subject.replace(entry.customer?.name ?? refused.subject, () => existing.name),
        customer: { id: existingId, name: existing.name, phone: existing.phone },
      };
    };
    await this.replace([[refused, details], ...held.map((entry): Replacement => [entry, moved(entry)])]);
  }

  /** Makes the edits on the quotation's next version. Needs a connection, unless that version exists. Resolves to its id. */
  async keepAsRevision(item: RefusedWrite, latest: Quotation): Promise<string> {
    const { refused, held } = item;
    const revise = { method: 'POST', path: `/quotations/${latest.id}/revise`, body: { id: refused.key } } as const;
    const draft = isEditable(latest.status) ? latest : (await this.userData.writeNow<{ item: Quotation }>(revise)).item;
    // If a colleague made the revision, the user has not seen it. Sending the older version reports that as a conflict.
    const seenVersion = draft.id === refused.key ? draft.updatedAt : refused.seenVersion;
    const onDraft = (entry: QueuedWrite): QueuedWrite => unrefused({ ...entry, write: { ...entry.write, id: draft.id }, seenVersion });
    await this.replace([refused, ...held].map(entry => [entry, onDraft(entry)]));
    return draft.id;
  }

  private async replace(replacements: Replacement[]): Promise<void> {
    await this.userData.queue.replace(() => replacements);
    this.userData.sync.request();
  }
}
