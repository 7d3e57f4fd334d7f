import { LIMITS } from '../../domain/limits';
import type { Write } from '../../domain/writes';
import { requestBodyOf } from '../../domain/writes';
import type { UserData } from '../session/UserData';
import type { QueuedWrite } from './QueuedWrite';
import { type RefusedWrite } from './sortQueue';

const withBody = (write: Write, fields: object): Write =>
  'body' in write ? ({ ...write, body: { ...write.body, ...fields } } as Write) : write;

/** The ways out for a write that the server refused. */
export class RefusedWrites {
  constructor(private readonly userData: UserData) {}

  /** Keeps its key, so a write that did get through is not applied again. */
  retry({ refused }: RefusedWrite): Promise<void> {
    return this.replace([[refused, { ...refused, refusal: undefined }]]);
  }

  async fix({ refused }: RefusedWrite, fields: Record<string, string>): Promise<void> {
    const [fixed] = this.userData.prepare([withBody(refused.write, fields)], refused.batch);
    if (fixed) await this.replace([[refused, { ...fixed, subject: fixed.subject || refused.subject, seenVersion: refused.seenVersion }]]);
  }

  discard({ refused, held }: RefusedWrite): Promise<void> {
    return this.replace([refused, ...held].map(entry => [entry, null]));
  }

  async sendToOwner(stuck: RefusedWrite, text: string): Promise<void> {
    const { key } = stuck.refused;
    await this.userData.request({ method: 'POST', path: '/activities/owner-note', body: { id: key, text }, idempotencyKey: `note-${key}` });
    await this.discard(stuck);
  }

  /** Gives the duplicate's follow-ups, projects and drafts to the existing customer, and adds its notes to theirs. */
  async moveToExisting({ refused, held }: RefusedWrite, existingId: string): Promise<void> {
    const { sync, view, userId } = this.userData;
    if (!view?.getState().localRecords.customers.has(existingId)) await sync.run();
    const existing = view?.getState().localRecords.customers.get(existingId);
    const isAboutDuplicate = ({ write }: QueuedWrite): boolean => write.id === refused.write.id;

    const typedNotes = [refused, ...held.filter(isAboutDuplicate)].map(({ write }) => ('body' in write ? write.body : {}));
    const { notes: added } = Object.assign({}, ...typedNotes) as { notes?: string | null };
    const notes = [existing?.notes, added].filter(Boolean).join('\n\n');
    const notesPatch: Write = { kind: 'customers', action: 'patch', id: existingId, body: { notes } };
    const [noted = null] = existing && added && notes.length <= LIMITS.note ? this.userData.prepare([notesPatch], refused.batch) : [];

    const moved = (entry: QueuedWrite): QueuedWrite | null => {
      if (isAboutDuplicate(entry)) return null;
      const { customerId, assignedUserId } = requestBodyOf(entry.write);
      if (customerId !== refused.write.id) return entry;
      // The duplicate's assignee need not be the existing customer's.
      const write = withBody(entry.write, { customerId: existingId, assignedUserId: assignedUserId === userId ? userId : undefined });
      return { ...entry, write };
    };
    await this.replace([[refused, noted], ...held.map((entry): [QueuedWrite, QueuedWrite | null] => [entry, moved(entry)])]);
  }

  private async replace(pairs: [before: QueuedWrite, after: QueuedWrite | null][]): Promise<void> {
    const byKey = new Map(pairs.map(([before, after]) => [before.key, after]));
    await this.userData.queue.change(entry => (byKey.has(entry.key) ? (byKey.get(entry.key) ?? null) : entry));
    this.userData.sync.request();
  }
}
