import type { Updateable } from 'kysely';
import { needsNextStep } from '../../domain/inquiry';
import { toMinorUnits } from '../../domain/pricing';
import type { RecordKind, RecordTypes } from '../../domain/records';
import { customerSearchText, foldText, quotationSearchText } from '../../domain/search';
import { flagOf, type Tables } from '../database/tables';

export type Columns<Kind extends RecordKind> = Updateable<Tables[Kind]>;

/** The columns that repeat a record's fields. They are derived here on every save, so they cannot drift from its `doc`. */
export const columnsOf: { [Kind in RecordKind]: (record: RecordTypes[Kind]) => Columns<Kind> } = {
  products: ({ name, active }) => ({ sortName: foldText(name), active: flagOf(active) }),
  customers: customer => ({
    holderId: customer.assignedUserId,
    phoneE164: customer.phoneE164,
    searchText: customerSearchText(customer),
    archived: flagOf(customer.archived),
    openInquiry: flagOf(customer.openInquiry),
    needsNextStep: flagOf(needsNextStep(customer)),
    createdAt: customer.createdAt,
    createdBy: customer.createdBy,
  }),
  projects: ({ customerId, createdAt, status, createdBy }) => ({ customerId, createdAt, status, createdBy }),
  quotations: ({
    customerId,
    createdAt,
    status,
    projectId,
    validUntil,
    createdBy,
    acceptedAt,
    rejectedAt,
    lostReason,
    total,
    number,
    firstSentAt,
    firstCreatedBy,
    firstCreatedAt,
  }) => ({
    customerId,
    createdAt,
    status,
    projectId,
    validUntil,
    createdBy,
    acceptedAt,
    rejectedAt,
    lostReason,
    firstSentAt,
    firstCreatedBy,
    firstCreatedAt,
    searchText: quotationSearchText({ number }),
    totalMinor: toMinorUnits(total),
  }),
  followUps: ({
    customerId,
    createdAt,
    status,
    quotationId,
    previousId,
    assignedUserId,
    dueAt,
    completedAt,
    result,
    logged,
    withdrawn,
    missed,
    moveCount,
    lostReason,
  }) => ({
    customerId,
    createdAt,
    status,
    quotationId,
    previousId,
    assignedUserId,
    dueAt,
    completedAt,
    result,
    logged: flagOf(logged),
    withdrawn: flagOf(withdrawn),
    missedAt: missed?.dueAt ?? null,
    missedBy: missed?.userId ?? null,
    moveCount,
    lostReason,
  }),
};
