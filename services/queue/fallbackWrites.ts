import { fieldsOf, withBody } from '../../domain/writeFields';
import type { Write } from '../../domain/writes';
import type { SyncNotice } from '../notices/SyncNotice';
import { noticesOfAnswer, substitutionNotices } from '../notices/writeNotices';
import type { AnyWriteAnswer, QueuedWrite } from './QueuedWrite';

/**
 * The write to send instead when the server has no such follow-up, as when a colleague's next step was kept and the user's was not made.
 * A completion becomes a logged contact with the same id. An edit or cancellation is sent to the previous follow-up:
 * that one is finished and does not change, but the timeline keeps the text.
 */
function substituteWrite({ write, followUp, customer }: QueuedWrite): Write | undefined {
  if (write.kind !== 'followUps' || !followUp || !customer) return undefined;
  const { previousId, purpose, ...contact } = followUp;
  if (write.action === 'complete') {
    const next = write.body.next && { purpose, ...write.body.next };
    return {
      ...write,
      action: 'log',
      body: { ...contact, ...write.body, channel: write.body.channel ?? contact.channel, customerId: customer.id, next },
    };
  }
  return previousId && (write.action === 'patch' || write.action === 'cancel') ? { ...write, id: previousId } : undefined;
}

/** The write without its link to a quotation that the server never made, as when a renewal turned out not to be needed. */
function withoutQuotationLink(write: Write): Write | undefined {
  return write.kind === 'followUps' && fieldsOf(write).quotationId ? withBody(write, { quotationId: undefined }) : undefined;
}

interface FallbackWrite {
  write: Write;
  /** What the user is told if the server takes it. */
  noticesOf: (answer: AnyWriteAnswer) => SyncNotice[];
}

/** What to try, in order, when the server lacks a record that a write names. */
export function fallbackWrites(entry: QueuedWrite): FallbackWrite[] {
  const fallbacks: FallbackWrite[] = [];
  const [unlinked, substitute] = [withoutQuotationLink(entry.write), substituteWrite(entry)];
  if (unlinked) fallbacks.push({ write: unlinked, noticesOf: answer => noticesOfAnswer(entry, answer) });
  if (!substitute) return fallbacks;
  for (const write of [substitute, withoutQuotationLink(substitute)]) {
    if (write) fallbacks.push({ write, noticesOf: answer => substitutionNotices(entry, substitute, answer) });
  }
  return fallbacks;
}
