import type { z } from 'zod';
import type { Customer } from '../../domain/records';
import type { RecordTable } from '../../domain/RecordTable';
import { customerCreate, customerPatch } from '../../domain/requests/customerRequests';
import * as followUp from '../../domain/requests/followUpRequests';
import { productCreate, productPatch } from '../../domain/requests/productRequests';
import { projectCreate, projectPatch } from '../../domain/requests/projectRequests';
import { quotationCreate, quotationPatch } from '../../domain/requests/quotationRequests';
import { RuleError } from '../../domain/RuleError';
import type { Write } from '../../domain/writes';
import { failureText } from '../../locales/en/failures';
import { Refusal } from '../../utils/failures';
import { newId } from '../../utils/newId';

type Body = { id?: string; updatedAt?: string; lines?: { id?: string }[]; areas?: { id?: string }[] } & Record<string, unknown>;

const SCHEMAS: Record<Write['kind'], Partial<Record<Write['action'], z.ZodType<Body>>>> = {
  customers: { create: customerCreate, patch: customerPatch },
  projects: { create: projectCreate, patch: projectPatch },
  products: { create: productCreate, patch: productPatch },
  quotations: { create: quotationCreate, patch: quotationPatch },
  followUps: {
    create: followUp.followUpCreate,
    patch: followUp.followUpPatch,
    complete: followUp.completionRequest,
    log: followUp.contactLogRequest,
    cancel: followUp.cancellationRequest,
  },
};

/** The write as the server will read it. Lines and areas get their ids now, so that they are the same on both sides. */
export function checkedWrite(write: Write): Write {
  const schema = SCHEMAS[write.kind][write.action];
  if (!schema || !('body' in write)) return write;
  const { data, error } = schema.safeParse({ ...write.body, id: write.id });
  if (!data) throw new RuleError(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message ?? failureText.unexpected);
  const { id: _id, updatedAt: _seen, ...body } = data;
  for (const part of [...(body.lines ?? []), ...(body.areas ?? [])]) part.id ??= newId();
  return { ...write, body } as Write;
}

export function refuseDuplicatePhone(customers: RecordTable<Customer>, customerId: string): void {
  const phone = customers.get(customerId)?.phoneE164;
  for (const other of customers.all) {
    if (other.phoneE164 !== phone || other.id === customerId) continue;
    throw new Refusal(409, { code: 'duplicate_phone', message: failureText.duplicatePhone(other.name), existingId: other.id });
  }
}
