// Weeks of contacts, orders, losses and renewals by every route, through the rules that the sheets call, against the real server.
import { asDay } from '../../domain/days';
import { BLANK_CONTACT_FORM, contactOf, contactWrites } from '../../domain/followUps/contacts';
import { pendingOf } from '../../domain/followUps/customerRecords';
import { inquiryWorkOf, isUndecided, linksOf, linksOrDefault, linksTo, NO_LINKS } from '../../domain/followUps/inquiryWork';
import { pendingFollowUps } from '../../domain/followUps/lists';
import { withNoNextStep } from '../../domain/followUps/noNextStep';
import { resolveDueTime } from '../../domain/followUps/proposals';
import { closingActions, proposedOrder, closeInquiryRequestFor, workToClose } from '../../domain/followUps/closingActions';
import { bookingsOf } from '../../domain/followUps/slots';
import { addDaysTo, statusOn } from '../../domain/quotationStatus';
import { CONTACT_RESULTS, LOST_REASONS } from '../../domain/vocabulary';
import { BUSINESS } from '../support/openShop';
import { setPhoneZone } from '../support/phoneZone';
import { seededRandom } from '../support/seededRandom';
import { withShopServer } from '../sync/shopServer';
import { TestDevice } from '../sync/TestDevice';

const SEEDS = Number(process.env.SEEDS ?? 8);
const ACTIONS_A_SEED = 70;
const HOUR_MS = 3_600_000;
const backend = withShopServer();

/** How often each thing under test happened, so that the run cannot pass by doing none of it. */
const seen = {};
const count = name => void (seen[name] = (seen[name] ?? 0) + 1);

async function workTheInquiries(seed) {
  const random = seededRandom(seed);
  const { owner, priya } = await backend.openShop();
  const product = await owner.addProduct();
  const customerIds = [(await priya.addCustomer()).id, (await priya.addCustomer({ name: 'Vikram Shah' })).id];
  const user = seed % 3 ? priya : owner;
  const device = await TestDevice.of(user);
  const records = () => device.localRecords;
  const now = () => new Date(device.now());
  const workOf = customerId => inquiryWorkOf(records(), customerId);
  const oneIn = chances => random.below(chances) === 0;

  async function closeInquiry(customerId, result, links, contactId, lostReason) {
    const work = workToClose(records(), customerId, contactId);
    const proposed = result === 'ordered' ? proposedOrder(work, links) : undefined;
    const accepted = proposed && oneIn(4) ? random.pick(work.quotations) : proposed;
    const items = closingActions(work, result, links, accepted).map(item => (oneIn(6) ? { ...item, ticked: !item.ticked } : item));
    const body = { ...closeInquiryRequestFor(items, accepted, random.id()), lostReason };
    await device.save({ kind: 'customers', action: 'closeInquiry', id: customerId, body });

    const renews = accepted && statusOn(accepted, asDay(now())) === 'expired';
    count(renews ? 'renewal' : accepted ? 'order' : result);
    if (accepted) {
      const decided = records().quotations.get(renews ? body.accept.renewedId : accepted.id);
      expect(decided).toMatchObject({ status: 'accepted', total: accepted.total, version: accepted.version + (renews ? 1 : 0) });
    }
    const left = Object.values(workOf(customerId)).flatMap(items => items.map(({ id }) => id));
    expect(items.filter(({ ticked, record }) => ticked && left.includes(record.id))).toEqual([]);
  }

  async function contact(route, origin) {
    const { id: customerId } = origin.customer;
    const result = random.pick([null, ...CONTACT_RESULTS, 'ordered']);
    const choices = oneIn(4) ? { completesPlanned: random.pick([null, true, false]), wantsNext: random.pick([null, true, false]) } : {};
    const form = { ...BLANK_CONTACT_FORM, result, lostReason: random.pick(LOST_REASONS), ...choices };
    const before = workOf(customerId);
    const made = contactOf(form, origin, before, user.id, asDay(now()));
    const bookings = bookingsOf(pendingFollowUps(records().followUps), made.assignedUserId, new Set());
    const dueAt = made.wantsNext ? resolveDueTime(made.plan, { now: now(), hours: records().business, bookings }).at.toISOString() : null;
    const writes = contactWrites(form, made, customerId, { completedAt: now().toISOString(), dueAt, newId: random.id });
    await device.save(...writes);
    count(route);
    if (made.planned) count('contact with one planned');

    const choseASecond = form.wantsNext && made.planned && !made.completes;
    const most = Math.max(1, before.pending.length) + (choseASecond ? 1 : 0);
    expect(pendingOf(records().followUps, customerId).length).toBeLessThanOrEqual(most);

    const done = records().followUps.get(writes[0].id);
    if (oneIn(8))
      return device.save({ kind: 'followUps', action: 'reopen', id: done.id, body: { completedAt: done.undoInfo.requestedAt } });
    if (result !== 'ordered' && result !== 'not_interested') return undefined;
    return oneIn(3) ? count('not now') : closeInquiry(customerId, result, linksOf(origin.links ?? done), done.id, done.lostReason);
  }

  const actions = {
    async quote({ id }) {
      await device.reconnect();
      const project = oneIn(3) ? await priya.addProject({ id }) : random.pick([...workOf(id).projects, undefined]);
      const validUntil = addDaysTo(asDay(now()), random.below(4));
      await priya.share(await priya.addQuotation({ id }, product, { projectId: project?.id, validUntil }));
      await device.sync();
    },
    schedule({ id: customerId }) {
      const links = oneIn(2) ? NO_LINKS : linksOrDefault({}, workOf(customerId));
      const plan = {
        dueAt: new Date(device.now() + 24 * HOUR_MS).toISOString(),
        channel: 'call',
        assignedUserId: random.pick([priya, user]).id,
      };
      return device.create('followUps', { customerId, ...plan, ...links });
    },
    done: customer =>
      workOf(customer.id).pending.length && contact('done', { customer, followUp: random.pick(workOf(customer.id).pending) }),
    log: customer => contact('log', { customer }),
    fromQuotation: customer =>
      workOf(customer.id).quotations.length &&
      contact('from quotation', { customer, links: linksTo(random.pick(workOf(customer.id).quotations)) }),
    recordOrder: ({ id, hasUnrecordedOrder }) => hasUnrecordedOrder && closeInquiry(id, 'ordered', NO_LINKS),
    async onQuotationPage({ id }) {
      const quotation = random.pick(workOf(id).quotations);
      if (!quotation) return;
      const hasEnded = statusOn(quotation, asDay(now())) === 'expired';
      const decision = { action: 'patch', body: { status: random.pick(['accepted', 'rejected']) } };
      await device.save({
        kind: 'quotations',
        id: quotation.id,
        ...(hasEnded ? { action: 'renew', body: { id: random.id() } } : decision),
      });
      count(hasEnded ? 'renewal on its page' : 'decision on its page');
    },
    toggleConnection: () => (device.online ? (device.online = false) : device.reconnect()),
  };

  function expectOrdersInSight() {
    const listed = withNoNextStep(records()).map(({ id }) => id);
    for (const id of customerIds) {
      const { quotations, pending } = workOf(id);
      if (records().customers.get(id).lastResult !== 'ordered' || !quotations.length) continue;
      count('undecided after an order');
      expect(records().customers.get(id).hasUnrecordedOrder).toBe(true);
      expect(pending.length > 0 || listed.includes(id)).toBe(true);
    }
  }

  for (let made = 0; made < ACTIONS_A_SEED; made++) {
    device.clockErrorMs = backend.aheadMs += (1 + random.below(12)) * HOUR_MS;
    await actions[random.pick([...Object.keys(actions), 'quote', 'log', 'done'])](records().customers.get(random.pick(customerIds)));
    expectOrdersInSight();
  }

  const openWork = id => ({
    pending: workOf(id)
      .pending.map(({ id }) => id)
      .sort(),
    undecided: workOf(id)
      .quotations.map(({ id }) => id)
      .sort(),
  });
  const shownBeforeSync = customerIds.map(openWork);
  await device.reconnect();
  expect(device.userData.queue.entries).toEqual([]);
  expectOrdersInSight();
  const ids = items => items.map(({ id }) => id).sort();
  const onServer = customerIds.map(async customerId => ({
    pending: ids(await owner.list('/follow-ups', { customerId, status: 'pending' })),
    undecided: ids((await owner.list('/quotations', { customerId })).filter(isUndecided)),
  }));
  expect(await Promise.all(onServer)).toEqual(shownBeforeSync);
  device.kill();
}

test(
  'S8, C8, C9: a contact adds no second next step unasked, and no undecided quotation of a customer who ordered is out of sight',
  async () => {
    setPhoneZone(BUSINESS.timeZone);
    for (let seed = 1; seed <= SEEDS; seed++) {
      backend.aheadMs = 0;
      await workTheInquiries(seed).catch(error => Promise.reject(Object.assign(error, { message: `Seed ${seed}: ${error.message}` })));
    }
    expect(Object.keys(seen)).toEqual(
      expect.arrayContaining([
        ...['done', 'log', 'from quotation', 'contact with one planned', 'order', 'renewal', 'not_interested', 'not now'],
        ...['renewal on its page', 'decision on its page', 'undecided after an order'],
      ])
    );
  },
  SEEDS * 30_000
);
