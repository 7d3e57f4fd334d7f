import type { Write } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';

/**
 * Another way to store work on a follow-up that the server lacks, such as a next step that a colleague's kept from being made.
 * A completion becomes a logged contact under the same id. A move or cancellation goes to the finished follow-up before it,
 * which it cannot change, but whose timeline keeps what it said.
 */
export function substituteWrite({ write, followUp, customer }: QueuedWrite): Write | undefined {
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
