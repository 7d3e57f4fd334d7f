import { refusals } from '../../locales/en/refusals';
import { fieldNames } from '../../locales/en/validation';
import type { WriteAnswer } from '../answers';
import { isActiveProject } from '../inquiry';
import type { Customer, Quotation } from '../records';
import type { CloseInquiryRequest } from '../requests/customerRequests';
import { RuleError } from '../RuleError';
import { statusAt } from './draftEffects';
import type { EffectContext } from './EffectContext';
import { checkedLinks, ownTime, written } from './lateWrites';
import { pendingOf } from './pendingOf';
import { editProject } from './projectEffects';
import { decide, renewAndAccept } from './quotationEffects';
import { cancelFollowUp } from './schedulingEffects';

/** All that follows from Ordered or Not interested, or none of it. A project or follow-up that is finished already is left as it is. */
export function closeInquiry(context: EffectContext, customerId: string, request: CloseInquiryRequest): WriteAnswer<Customer> {
  const { records } = context;
  const { accept, rejectQuotationIds = [], cancelFollowUpIds = [], decidedAt, lostReason } = request;
  records.require('customers', customerId);

  function theirQuotation(id: string): Quotation {
    const quotation = records.require('quotations', id);
    if (quotation.customerId !== customerId) throw new RuleError('quotationId', refusals.otherCustomer(fieldNames.quotation));
    return quotation;
  }

  if (accept) {
    const quotation = theirQuotation(accept.quotationId);
    const hadEnded = statusAt(context, quotation, ownTime(context, decidedAt, quotation.sentAt)) === 'expired';
    const isRepeat = !!records.get('quotations', accept.renewedId);
    if (hadEnded || isRepeat) renewAndAccept(context, quotation.id, { id: accept.renewedId, decidedAt });
    else decide(context, quotation, { status: 'accepted', decidedAt });
  }
  for (const id of rejectQuotationIds)
    decide(context, theirQuotation(id), { status: 'rejected', decidedAt, lostReason, evenIfExpired: true });

  for (const [status, ids = []] of [
    ['won', request.wonProjectIds],
    ['lost', request.lostProjectIds],
  ] as const) {
    for (const id of ids) {
      const project = records.get('projects', checkedLinks(context, customerId, { projectId: id }).projectId);
      if (project && isActiveProject(project)) editProject(context, id, { status });
    }
  }
  for (const { id } of pendingOf(context, customerId)) if (cancelFollowUpIds.includes(id)) cancelFollowUp(context, id, {});
  return written(records.require('customers', customerId));
}
