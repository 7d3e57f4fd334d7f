import { mayTakeFollowUp } from '../../domain/access';
import type { ActivityDetail } from '../../domain/activity';
import { cancelled, completed, isUndoable, loggedContact, newFollowUp, reopened, successorOf } from '../../domain/followUps/transitions';
import { withFields } from '../../domain/recordChanges';
import type { FollowUp } from '../../domain/records';
import type { CompletionRequest, FollowUpPatch } from '../../domain/requests/followUpRequests';
import type { Write } from '../../domain/writes';
import { digestAfterContact, digestAfterUndo } from './digests';
import type { Step } from './Ledger';

function record({ ledger, at }: Step, followUp: FollowUp, detail: ActivityDetail): void {
  const { channel, purpose, dueAt } = followUp;
  ledger.write('followUps', followUp);
  ledger.tell('follow_up', followUp, at, { channel, purpose, dueAt, ...detail });
}

function schedule(step: Step, followUp: FollowUp): void {
  record(step, followUp, { event: 'scheduled' });
  step.ledger.redigest(followUp.customerId, { closedByOutcome: false });
}

const successorsOf = ({ ledger }: Step, { id, customerId }: FollowUp): FollowUp[] =>
  ledger.ofCustomer('followUps', customerId).filter(other => other.previousId === id && other.status !== 'cancelled');

function finish(step: Step, done: FollowUp, { next }: CompletionRequest, earlier: FollowUp[]): void {
  const customer = step.ledger.get('customers', done.customerId);
  record(step, done, { event: done.logged ? 'logged' : 'completed', result: done.result, note: done.outcome });
  if (customer) step.ledger.redigest(customer.id, digestAfterContact(customer, done));
  const isUntouched = (successor: FollowUp): boolean => successor.status === 'pending' && successor.updatedAt === successor.createdAt;
  if (!next || step.ledger.get('followUps', next.id) || !earlier.every(isUntouched)) return;
  for (const successor of earlier) step.ledger.write('followUps', cancelled(successor));
  schedule(step, successorOf(done, next, step));
}

function complete(step: Step, followUp: FollowUp, request: CompletionRequest): void {
  const done = completed(followUp, request, step);
  const isRepeat = followUp.completedBy === done.completedBy && followUp.result === done.result && followUp.outcome === done.outcome;
  if (!isRepeat) finish(step, done, request, followUp.status === 'done' ? successorsOf(step, followUp) : []);
}

function undo(step: Step, followUp: FollowUp): void {
  const { ledger } = step;
  const customer = ledger.get('customers', followUp.customerId);
  const successors = successorsOf(step, followUp);
  if (!customer || !isUndoable(followUp, successors)) return;
  for (const successor of successors) ledger.write('followUps', cancelled(successor));
  const assignee = step.staff.get(followUp.assignedUserId);
  const { assignedUserId } = assignee && mayTakeFollowUp(assignee, customer) ? followUp : customer;
  record(step, { ...reopened(followUp), assignedUserId }, { event: 'reopened' });
  ledger.redigest(customer.id, digestAfterUndo(ledger, customer, followUp, step.digestBefore));
}

function edit(step: Step, followUp: FollowUp, patch: FollowUpPatch): void {
  const edited = withFields(followUp, patch);
  record(step, edited, edited.dueAt === followUp.dueAt ? { event: 'edited' } : { event: 'moved', fromDueAt: followUp.dueAt });
}

export function layFollowUp(write: Extract<Write, { kind: 'followUps' }>, step: Step): void {
  const followUp = step.ledger.get('followUps', write.id);
  if (write.action === 'create' || write.action === 'log') {
    const customer = step.ledger.get('customers', write.body.customerId);
    if (followUp || !customer) return;
    if (write.action === 'create') return schedule(step, newFollowUp({ ...write.body, id: write.id }, customer, step));
    return finish(step, loggedContact({ ...write.body, id: write.id }, customer, step), write.body, []);
  }
  if (!followUp) return;
  if (write.action === 'patch') return edit(step, followUp, write.body);
  if (write.action === 'complete') return complete(step, followUp, write.body);
  if (write.action === 'reopen') return undo(step, followUp);
  if (followUp.status === 'pending') record(step, cancelled(followUp), { event: 'cancelled', note: write.body.reason });
}
