// What a create or a patch makes of a record. The server stores the result; a device shows it while the write is queued.
import { fieldNames, problems } from '../locales/en/validation';
import { NEW_INQUIRY_SUMMARY } from './inquiry';
import { readPhone } from './phoneNumbers';
import type { Business, Customer, Product, Project, ProjectArea } from './records';
import type { CustomerCreate, CustomerPatch } from './requests/customerRequests';
import { measureField } from './requests/fields';
import type { ProductCreate } from './requests/productRequests';
import type { AreaRequest, ProjectCreate, ProjectPatch } from './requests/projectRequests';
import { RuleError } from './RuleError';
import { rectangleArea } from './tiles';

export interface WriteContext {
  business: Pick<Business, 'id' | 'country' | 'taxPercent'>;
  userId: string;
  /** The write's timestamp. */
  at: string;
  newId: () => string;
}

type Stamps = Pick<Customer, 'businessId' | 'createdAt' | 'updatedAt'>;

export const stampsOf = ({ business, at }: WriteContext): Stamps => ({ businessId: business.id, createdAt: at, updatedAt: at });

/** Lays the fields that are present over a record. `updatedAt` in a patch is the version seen, so it is not copied. */
export function withFields<Item extends object>(record: Item, fields: Partial<NoInfer<Item>>): Item {
  const given = Object.entries(fields).filter(([name, value]) => value !== undefined && name !== 'updatedAt');
  return { ...record, ...Object.fromEntries(given) };
}

/** A form's patch. `before` is the record as the form opened, so that a colleague's edit to another field is left alone. */
export function changedFields<Fields extends object>(before: NoInfer<Fields>, after: Fields): Partial<Fields> {
  const changed = Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]));
  return Object.fromEntries(changed) as Partial<Fields>;
}

function e164(field: 'phone' | 'otherPhone', phone: string, { business }: WriteContext): string {
  const { value, problem } = readPhone(phone, business.country);
  if (value === undefined) throw new RuleError(field, problem);
  return value;
}

export function newCustomer(request: CustomerCreate, context: WriteContext): Customer {
  return {
    id: request.id,
    ...stampsOf(context),
    name: request.name,
    phone: request.phone,
    phoneE164: e164('phone', request.phone, context),
    otherPhone: request.otherPhone ?? null,
    otherPhoneName: request.otherPhoneName ?? null,
    otherPhoneE164: request.otherPhone ? e164('otherPhone', request.otherPhone, context) : null,
    email: request.email ?? null,
    address: request.address ?? null,
    type: request.type ?? 'walk_in',
    source: request.source ?? null,
    notes: request.notes ?? null,
    archived: false,
    assignedUserId: request.assignedUserId ?? context.userId,
    createdBy: context.userId,
    ...NEW_INQUIRY_SUMMARY,
  };
}

export const patchedCustomer = (customer: Customer, patch: CustomerPatch, context: WriteContext): Customer =>
  withFields(customer, {
    ...patch,
    phoneE164: patch.phone && e164('phone', patch.phone, context),
    otherPhoneE164: patch.otherPhone && e164('otherPhone', patch.otherPhone, context),
  });

export function newProduct(request: ProductCreate, context: WriteContext): Product {
  const { finish = null, imageUrl = null, active = true } = request;
  return { ...request, ...stampsOf(context), finish, imageUrl, active };
}

const AREA = measureField(fieldNames.area);

function measured(area: AreaRequest, index: number, context: WriteContext): ProjectArea {
  const { id = context.newId(), label, surface, lengthM = null, widthM = null } = area;
  // Two sides that are each within the limit can still multiply past it.
  const { data: areaSqm, error } = AREA.safeParse(area.areaSqm ?? rectangleArea(lengthM ?? '0', widthM ?? '0'));
  if (error) throw new RuleError(`areas.${index}.areaSqm`, error.issues[0]?.message ?? problems.areaOrSides);
  return { id, label, surface, lengthM, widthM, areaSqm };
}

export const patchedProject = (project: Project, patch: ProjectPatch, context: WriteContext): Project =>
  withFields(project, { ...patch, areas: patch.areas?.map((area, index) => measured(area, index, context)) });

export function newProject(request: ProjectCreate, context: WriteContext): Project {
  const { id, customerId, name } = request;
  const bare: Project = {
    id,
    ...stampsOf(context),
    customerId,
    name,
    siteAddress: null,
    status: 'inquiry',
    productIds: [],
    areas: [],
    createdBy: context.userId,
  };
  return patchedProject(bare, request, context);
}
