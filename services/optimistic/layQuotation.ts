import { asDay } from '../../domain/days';
import { newDraft, patchedDraft, type QuotingContext } from '../../domain/quotationChanges';
import { isDecidable, isEditable } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { reconsiderOutcome } from './digests';
import type { WriteOf } from './layRecords';
import type { Step } from './Ledger';

const quoting = (step: Step): QuotingContext => ({ ...step, products: step.ledger.table('products'), today: asDay(step.at) });

function decide({ ledger, at }: Step, quotation: Quotation, status: 'accepted' | 'rejected'): void {
  const { customerId, createdAt } = quotation;
  ledger.write('quotations', { ...quotation, status, acceptedAt: status === 'accepted' ? at : null });
  ledger.tell('quotation', quotation, at, { event: status, label: quotation.number ?? undefined, version: quotation.version });
  const decidedBefore = ledger.get('customers', customerId)?.lastDecidedAt ?? '';
  ledger.stir(customerId, { lastDecidedAt: createdAt > decidedBefore ? createdAt : decidedBefore });
  const project = ledger.get('projects', quotation.projectId);
  if (project && status === 'accepted') ledger.write('projects', { ...project, status: 'won' });
}

/** Deleting a revision brings back the version before it, with the follow-ups that had been carried over. */
function discard({ ledger }: Step, { id, customerId, parentId }: Quotation): void {
  ledger.remove('quotations', id);
  const parent = ledger.get('quotations', parentId);
  if (parent) ledger.write('quotations', { ...parent, status: 'sent' });
  for (const followUp of ledger.ofCustomer('followUps', customerId)) {
    if (followUp.quotationId === id) ledger.write('followUps', { ...followUp, quotationId: parentId });
  }
  const hasOthers = Boolean(parentId ?? ledger.get('customers', customerId)?.lastDecidedAt);
  ledger.stir(customerId, { hasQuotations: hasOthers || ledger.ofCustomer('quotations', customerId).length > 0 });
  reconsiderOutcome(ledger, customerId);
}

export function layQuotation(write: WriteOf<'quotations'>, step: Step): void {
  const { ledger } = step;
  const quotation = ledger.get('quotations', write.id);
  if (write.action === 'create') {
    if (quotation || !ledger.get('customers', write.body.customerId)) return;
    ledger.write('quotations', newDraft({ ...write.body, id: write.id }, quoting(step)));
    return ledger.stir(write.body.customerId, { hasQuotations: true, closedByOutcome: false });
  }
  if (!quotation) return;
  if (write.action === 'delete') return isEditable(quotation.status) ? discard(step, quotation) : undefined;

  const { status, ...edits } = write.body;
  if (status && isDecidable(quotation.status)) decide(step, quotation, status);
  if (!status && isEditable(quotation.status)) ledger.write('quotations', patchedDraft(quotation, edits, quoting(step)));
}
