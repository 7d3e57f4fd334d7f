// The saves that a person could make from what their device shows, chosen at random.
import { asDay } from '../../domain/days';
import { isUndoable } from '../../domain/followUps/transitions';
import type { LocalRecords } from '../../domain/LocalRecords';
import { statusOn } from '../../domain/quotationStatus';
import { CHANNELS, CONTACT_RESULTS, PROJECT_STATUSES } from '../../domain/vocabulary';
import type { Write } from '../../domain/writes';
import type { Random } from '../support/seededRandom';

export interface SaveInputs {
  random: Random;
  localRecords: LocalRecords;
  now: number;
  /** Gives text, or a due time, that no other save has, by which this one can be traced. */
  text(): string;
  dueAt(): string;
}

/** Gives nothing when the device shows nothing to do it to. */
export type Save = (inputs: SaveInputs) => Write[] | undefined;

const oneOf = <Item>(random: Random, table: { all: readonly Item[] }, fits = (_item: Item) => true): Item | undefined =>
  random.pick(table.all.filter(fits).sort((a, b) => (a.id < b.id ? -1 : 1)));

const on =
  (
    kind: Write['kind'],
    fits: (record, localRecords: LocalRecords, now: number) => boolean,
    write: (record, inputs: SaveInputs) => object | undefined
  ): Save =>
  inputs => {
    const record = oneOf(inputs.random, inputs.localRecords[kind], each => fits(each, inputs.localRecords, inputs.now));
    const made = record && write(record, inputs);
    const seen = made?.action === 'patch' && { body: { ...made.body, updatedAt: record.updatedAt } };
    return made && [{ kind, id: record.id, ...made, ...seen }];
  };

const any = () => true;
const is = (status: string) => record => record.status === status;
const isValid = (quotation, _localRecords, now: number) => statusOn(quotation, asDay(new Date(now))) === 'sent';
const byOwner = (_record, { me }: LocalRecords) => me.role === 'owner';
const create = (kind: string, { random }: SaveInputs, body: object) => ({ kind, action: 'create', id: random.id(), body });
const patch = (body: object) => ({ action: 'patch', body });
const remove = () => ({ action: 'delete' });
const plan = ({ random, dueAt, text }: SaveInputs) => ({ dueAt: dueAt(), channel: random.pick(CHANNELS), purpose: text() });

const completion = (inputs: SaveInputs) => ({
  result: inputs.random.pick([...CONTACT_RESULTS, 'no_answer', null]),
  outcome: inputs.text(),
  completedAt: new Date(inputs.now).toISOString(),
  next: inputs.random.below(3) ? { id: inputs.random.id(), ...plan(inputs) } : undefined,
});

const linksOf = (customerId: string, { random, localRecords }: SaveInputs) => ({
  customerId,
  projectId: random.below(2) ? oneOf(random, localRecords.projects, each => each.customerId === customerId)?.id : undefined,
});

const activePerson = ({ random, localRecords }: SaveInputs): string =>
  random.pick([...localRecords.staff.values()].filter(({ active }) => active).sort((a, b) => (a.name < b.name ? -1 : 1))).id;

function linesOf({ random, localRecords, text }: SaveInputs) {
  const product = oneOf(random, localRecords.products, each => each.active);
  return product && [{ productId: product.id, areaLabel: text(), areaSqm: '20', rate: product.rate, rateBasis: product.rateBasis }];
}

const SCHEDULE = on('customers', any, ({ id }, inputs) => {
  const quotationId = oneOf(inputs.random, inputs.localRecords.quotations, each => each.customerId === id)?.id;
  return create('followUps', inputs, { ...(quotationId ? { customerId: id, quotationId } : linksOf(id, inputs)), ...plan(inputs) });
});
const COMPLETE = on('followUps', is('pending'), (_followUp, inputs) => ({ action: 'complete', body: completion(inputs) }));

export const FOLLOW_UP_SAVES: Save[] = [
  SCHEDULE,
  SCHEDULE,
  COMPLETE,
  COMPLETE,
  COMPLETE,
  on('followUps', is('pending'), (_followUp, inputs) => patch({ dueAt: inputs.dueAt() })),
  on('followUps', is('pending'), (_followUp, inputs) => patch({ purpose: inputs.text() })),
  on(
    'followUps',
    ({ completedBy }, { me }) => completedBy === me.id,
    ({ undoInfo }, inputs) => patch({ outcome: inputs.text(), completedAt: undoInfo.requestedAt })
  ),
  on('followUps', is('pending'), (_followUp, inputs) => ({ action: 'cancel', body: { reason: inputs.text() } })),
  on(
    'followUps',
    (followUp, { followUps }) =>
      isUndoable(
        followUp,
        followUps.all.filter(each => each.previousId === followUp.id)
      ),
    () => ({ action: 'reopen' })
  ),
  on('customers', any, ({ id }, inputs) => ({
    ...create('followUps', inputs, { customerId: id, channel: 'call', ...completion(inputs) }),
    action: 'log',
  })),
  on('customers', byOwner, (_customer, inputs) => patch({ assignedUserId: activePerson(inputs) })),
];

// Few enough numbers that two devices sometimes enter the same one.
const phone = (random: Random): string => `98450 000${10 + random.below(25)}`;

const WALK_IN: Save = inputs => {
  const assignedUserId = inputs.localRecords.me.role === 'owner' ? activePerson(inputs) : undefined;
  const customer = create('customers', inputs, { name: inputs.text(), phone: phone(inputs.random), notes: inputs.text(), assignedUserId });
  return [customer, create('followUps', inputs, { customerId: customer.id, ...plan(inputs) })];
};

export const OTHER_SAVES: Save[] = [
  WALK_IN,
  WALK_IN,
  on('customers', any, (_customer, inputs) => patch({ name: inputs.text() })),
  on('customers', any, (_customer, inputs) => patch({ notes: inputs.text() })),
  on('customers', any, ({ archived }, inputs) =>
    patch({ name: inputs.text(), ...(inputs.random.below(2) ? { archived: !archived } : { phone: phone(inputs.random) }) })
  ),
  on(
    'customers',
    ({ hasQuotations }) => !hasQuotations,
    (_customer, { random }) => (random.below(2) ? remove() : undefined)
  ),
  on('customers', any, ({ id }, inputs) =>
    create('projects', inputs, {
      customerId: id,
      name: inputs.text(),
      siteAddress: inputs.text(),
      productIds: inputs.localRecords.products.all
        .map(({ id }) => id)
        .sort()
        .slice(0, 2),
      areas: [{ label: 'Hall', surface: 'floor', lengthM: '4', widthM: '5' }],
    })
  ),
  on('projects', any, (_project, { random, text }) =>
    random.pick([patch({ status: random.pick(PROJECT_STATUSES) }), patch({ siteAddress: text() }), remove()])
  ),
  on('customers', any, ({ id }, inputs) => {
    const lines = linesOf(inputs);
    return lines && create('quotations', inputs, { ...linksOf(id, inputs), lines, validUntil: '2199-01-01' });
  }),
  on('quotations', is('draft'), (_draft, inputs) => {
    const { random } = inputs;
    return random.pick([patch({ discountPercent: String(random.below(30)) }), patch({ lines: linesOf(inputs) ?? [] }), remove()]);
  }),
  on('quotations', isValid, (_quotation, { random }) => patch({ status: random.pick(['accepted', 'rejected']) })),
  on('quotations', is('sent'), ({ id, customerId }, { random }) => ({
    kind: 'customers',
    id: customerId,
    action: 'closeInquiry',
    body: random.below(2) ? { accept: { quotationId: id, renewedId: random.id() } } : { rejectQuotationIds: [id], lostReason: 'price' },
  })),
  on('products', byOwner, (_product, { random }) => (random.below(3) ? remove() : patch({ rate: String(500 + random.below(900)) }))),
];

const HOUR = 3_600_000;

/** Hands out values that no other save has. */
export function uniqueValues(random: Random): Pick<SaveInputs, 'text' | 'dueAt'> {
  let count = 0;
  const thisHour = Math.floor(Date.now() / HOUR) * HOUR;
  return {
    text: () => `typed ${++count}.`,
    dueAt: () => new Date(thisHour + (random.below(120) - 48) * HOUR + ++count * 1000).toISOString(),
  };
}
