// The saves that a person could make from what their device shows, chosen by dice.
import { isUndoable } from '../../domain/followUps/transitions';
import type { LocalRecords } from '../../domain/LocalRecords';
import { CHANNELS, CONTACT_RESULTS, PROJECT_STATUSES } from '../../domain/vocabulary';
import type { Write } from '../../domain/writes';
import type { Dice } from '../support/seededRandom';

export interface Scene {
  dice: Dice;
  localRecords: LocalRecords;
  now: number;
  /** Gives text, or a due time, that no other save has, by which this one can be traced. */
  text(): string;
  dueAt(): string;
}

/** Gives nothing when the device shows nothing to do it to. */
type Save = (scene: Scene) => Write[] | undefined;

const oneOf = <Item>(dice: Dice, table: { all: readonly Item[] }, fits = (_item: Item) => true): Item | undefined =>
  dice.pick(table.all.filter(fits).sort((a, b) => (a.id < b.id ? -1 : 1)));

const on =
  (kind: Write['kind'], fits: (record, localRecords: LocalRecords) => boolean, write: (record, scene: Scene) => object | undefined): Save =>
  scene => {
    const record = oneOf(scene.dice, scene.localRecords[kind], each => fits(each, scene.localRecords));
    const made = record && write(record, scene);
    return made && [{ kind, id: record.id, ...made }];
  };

const any = () => true;
const is = (status: string) => record => record.status === status;
const byOwner = (_record, { me }: LocalRecords) => me.role === 'owner';
const create = (kind: string, { dice }: Scene, body: object) => ({ kind, action: 'create', id: dice.id(), body });
const patch = (body: object) => ({ action: 'patch', body });
const remove = () => ({ action: 'delete' });
const plan = ({ dice, dueAt }: Scene) => ({ dueAt: dueAt(), channel: dice.pick(CHANNELS) });

const completion = (scene: Scene) => ({
  result: scene.dice.pick([...CONTACT_RESULTS, 'no_answer', null]),
  outcome: scene.text(),
  completedAt: new Date(scene.now).toISOString(),
  next: scene.dice.below(3) ? { id: scene.dice.id(), ...plan(scene) } : undefined,
});

const linksOf = (customerId: string, { dice, localRecords }: Scene) => ({
  customerId,
  projectId: dice.below(2) ? oneOf(dice, localRecords.projects, each => each.customerId === customerId)?.id : undefined,
});

const SCHEDULE = on('customers', any, ({ id }, scene) => {
  const quotationId = oneOf(scene.dice, scene.localRecords.quotations, each => each.customerId === id)?.id;
  return create('followUps', scene, { ...(quotationId ? { customerId: id, quotationId } : linksOf(id, scene)), ...plan(scene) });
});
const COMPLETE = on('followUps', is('pending'), (_followUp, scene) => ({ action: 'complete', body: completion(scene) }));

export const FOLLOW_UP_SAVES: Save[] = [
  SCHEDULE,
  SCHEDULE,
  COMPLETE,
  COMPLETE,
  COMPLETE,
  on('followUps', is('pending'), (_followUp, scene) => patch({ dueAt: scene.dueAt() })),
  on('followUps', is('pending'), (_followUp, scene) => ({ action: 'cancel', body: { reason: scene.text() } })),
  on(
    'followUps',
    (followUp, { followUps }) =>
      isUndoable(
        followUp,
        followUps.all.filter(each => each.previousId === followUp.id)
      ),
    () => ({ action: 'reopen' })
  ),
  on('customers', any, ({ id }, scene) => ({
    ...create('followUps', scene, { customerId: id, channel: 'call', ...completion(scene) }),
    action: 'log',
  })),
  on('customers', byOwner, (_customer, { dice, localRecords }) => {
    const byName = [...localRecords.staff.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
    return patch({ assignedUserId: dice.pick(byName).id });
  }),
];

// Few enough numbers that two devices sometimes enter the same one.
const phone = (dice: Dice): string => `98450 000${10 + dice.below(25)}`;

const WALK_IN: Save = scene => {
  const customer = create('customers', scene, { name: scene.text(), phone: phone(scene.dice) });
  return [customer, create('followUps', scene, { customerId: customer.id, ...plan(scene) })];
};

export const OTHER_SAVES: Save[] = [
  WALK_IN,
  WALK_IN,
  on('customers', any, (_customer, scene) => patch({ name: scene.text() })),
  on('customers', any, ({ archived }, scene) =>
    patch({ name: scene.text(), ...(scene.dice.below(2) ? { archived: !archived } : { phone: phone(scene.dice) }) })
  ),
  on(
    'customers',
    ({ hasQuotations }) => !hasQuotations,
    (_customer, { dice }) => (dice.below(2) ? remove() : undefined)
  ),
  on('customers', any, ({ id }, scene) =>
    create('projects', scene, {
      customerId: id,
      name: scene.text(),
      productIds: scene.localRecords.products.all
        .map(({ id }) => id)
        .sort()
        .slice(0, 2),
      areas: [{ label: 'Hall', surface: 'floor', lengthM: '4', widthM: '5' }],
    })
  ),
  on('projects', any, (_project, { dice }) => (dice.below(3) ? patch({ status: dice.pick(PROJECT_STATUSES) }) : remove())),
  on('customers', any, ({ id }, scene) => {
    const product = oneOf(scene.dice, scene.localRecords.products, each => each.active);
    const lines = product && [{ productId: product.id, areaSqm: '20', rate: product.rate, rateBasis: product.rateBasis }];
    return lines && create('quotations', scene, { ...linksOf(id, scene), lines, validUntil: '2199-01-01' });
  }),
  on('quotations', is('draft'), (_draft, { dice }) => (dice.below(2) ? patch({ discountPercent: String(dice.below(30)) }) : remove())),
  on('quotations', is('sent'), (_quotation, { dice }) => patch({ status: dice.pick(['accepted', 'rejected']) })),
  on('products', byOwner, (_product, { dice }) => (dice.below(2) ? patch({ rate: String(500 + dice.below(900)) }) : remove())),
];

const HOUR = 3_600_000;

/** Hands out traceable values, and remembers them. */
export function tracer(dice: Dice): Pick<Scene, 'text' | 'dueAt'> {
  let count = 0;
  const thisHour = Math.floor(Date.now() / HOUR) * HOUR;
  return {
    text: () => `typed ${++count}.`,
    dueAt: () => new Date(thisHour + (dice.below(120) - 48) * HOUR + ++count * 1000).toISOString(),
  };
}
