// Random work, done through the API and recorded for the independent count.
import { DAY, HOUR, MINUTE } from '../api/harness';
import { dayOf, daysAfter, PROJECT_STATUSES, REASONS, RESULTS } from './independentCount';

const iso = time => new Date(time).toISOString();
/** 1,000 a box, with 18% tax. */
const RUPEES_A_BOX = 1_180;

export class SalesSimulation {
  recordedWork = { customers: [], projects: [], quotations: [], followUps: [], losses: [] };
  /** How often each kind of work was really done. */
  played = {};
  /** Work done offline. Nobody else touches its customer until it has arrived. */
  unsent = [];

  constructor(api, random, { owner, salespeople, tile }) {
    Object.assign(this, { api, random, owner, salespeople, tile });
  }

  get now() {
    return Date.parse(this.api.fromNow(0));
  }

  async play(name) {
    this.api.pass((1 + this.random.below(40)) * MINUTE);
    if ((await this[name]()) !== false) this.played[name] = (this.played[name] ?? 0) + 1;
  }

  pick(kind, isWanted = () => true) {
    const isFree = item => !this.unsent.some(({ customer }) => customer === (item.customer ?? item));
    const recent = this.recordedWork[kind].filter(item => isFree(item) && isWanted(item)).slice(this.random.below(4) ? -8 : 0);
    return recent.length ? this.random.pick(recent) : undefined;
  }

  pickPending = () => this.pick('followUps', ({ status }) => status === 'pending');
  holderOrOwner = customer => (this.random.below(4) ? customer.holder : this.owner);
  laterTime = () => this.now + (1 + this.random.below(72)) * HOUR;

  async sendNowOrLater(customer, send) {
    if (this.random.below(3)) await send();
    else this.unsent.push({ customer, send, day: daysAfter(dayOf(this.now), 1 + this.random.below(2)) });
  }

  async sync(isReady = ({ day }) => day <= dayOf(this.now)) {
    for (const { send } of this.unsent.filter(isReady)) {
      await send();
      this.played.lateSync = (this.played.lateSync ?? 0) + 1;
    }
    this.unsent = this.unsent.filter(write => !isReady(write));
  }

  notePlanned(id, customer, due, person) {
    const followUp = { id, customer, status: 'pending', plans: [{ due, person }] };
    this.recordedWork.followUps.push(followUp);
    return followUp;
  }

  noteReplanned(followUp, change) {
    const plan = followUp.plans.at(-1);
    followUp.plans.push({ ...plan, ...change });
    plan.endedAt = this.now;
  }

  noteReassigned(customer, receiver) {
    for (const followUp of this.recordedWork.followUps) {
      const goesAlong = followUp.customer === customer && followUp.status === 'pending' && followUp.plans.at(-1).person === customer.holder;
      if (goesAlong) this.noteReplanned(followUp, { person: receiver });
    }
    customer.holder = receiver;
  }

  async addCustomer() {
    const holder = this.random.pick(this.salespeople);
    const author = this.holderOrOwner({ holder });
    const { id } = await author.addCustomer({ assignedUserId: holder.id });
    this.recordedWork.customers.push({ id, holder, author, madeAt: this.now });
  }

  async addProject(customer = this.pick('customers')) {
    if (!customer) return false;
    const [author, status] = [this.holderOrOwner(customer), this.random.pick(PROJECT_STATUSES)];
    await author.addProject(customer, { status });
    this.recordedWork.projects.push({ customer, author, status, madeAt: this.now });
  }

  async schedule(customer = this.pick('customers')) {
    if (!customer) return false;
    const [person, due] = [this.holderOrOwner(customer), this.laterTime()];
    const { id } = await person.addFollowUp(customer, { dueAt: iso(due), assignedUserId: person.id });
    this.notePlanned(id, customer, due, person);
  }

  outcome(customer, person) {
    const result = this.random.pick(RESULTS);
    const lostReason = result === 'not_interested' ? this.random.pick(REASONS) : undefined;
    if (lostReason) this.recordedWork.losses.push({ customer, person, reason: lostReason, at: this.now });
    return { result, lostReason, completedAt: iso(this.now) };
  }

  async complete(followUp = this.pickPending()) {
    if (!followUp) return false;
    const { customer } = followUp;
    const { person } = followUp.plans.at(-1);
    const body = this.outcome(customer, person);
    Object.assign(followUp, { status: 'done', doneAt: this.now, result: body.result });
    if (this.random.below(2)) {
      const { id, plans } = this.notePlanned(this.random.id(), customer, this.laterTime(), person);
      body.next = { id, dueAt: iso(plans[0].due), channel: 'call' };
    }
    await this.sendNowOrLater(customer, () => person.call('POST', `/follow-ups/${followUp.id}/complete`, body));
  }

  async completeAndUndo(followUp = this.pickPending()) {
    if (!followUp) return false;
    const { person } = followUp.plans.at(-1);
    const successor = Object.assign(this.notePlanned(this.random.id(), followUp.customer, this.laterTime(), person), {
      status: 'cancelled',
      takenBack: true,
    });
    const next = { id: successor.id, dueAt: iso(successor.plans[0].due), channel: 'call' };
    await person.call('POST', `/follow-ups/${followUp.id}/complete`, { result: 'not_interested', lostReason: 'price', next });
    await person.call('POST', `/follow-ups/${followUp.id}/reopen`);
  }

  async logContact(customer = this.pick('customers')) {
    if (!customer) return false;
    const body = { id: this.random.id(), customerId: customer.id, channel: 'call', ...this.outcome(customer, customer.holder) };
    await customer.holder.call('POST', '/follow-ups/log', body);
  }

  async cancel(followUp = this.pickPending()) {
    if (!followUp) return false;
    followUp.status = 'cancelled';
    await followUp.customer.holder.call('POST', `/follow-ups/${followUp.id}/cancel`, {});
  }

  async move(followUp = this.pickPending()) {
    if (!followUp) return false;
    this.noteReplanned(followUp, { due: this.laterTime() + this.random.below(3) * DAY });
    const { due, person } = followUp.plans.at(-1);
    const body = { dueAt: iso(due), movedAt: iso(this.now) };
    await this.sendNowOrLater(followUp.customer, () => person.call('PATCH', `/follow-ups/${followUp.id}`, body));
  }

  async reassignFollowUp(followUp = this.pickPending()) {
    if (!followUp) return false;
    const person = followUp.plans.at(-1).person === this.owner ? followUp.customer.holder : this.owner;
    this.noteReplanned(followUp, { person });
    await this.owner.call('PATCH', `/follow-ups/${followUp.id}`, { assignedUserId: person.id });
  }

  someoneOtherThan = person => this.random.pick(this.salespeople.filter(other => other !== person));

  async reassign(customer = this.pick('customers')) {
    if (!customer) return false;
    this.noteReassigned(customer, this.someoneOtherThan(customer.holder));
    await this.owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: customer.holder.id });
  }

  async handOver() {
    const giver = this.random.pick(this.salespeople);
    const receiver = this.someoneOtherThan(giver);
    if (this.unsent.some(({ customer }) => customer.holder === giver)) return false;
    for (const customer of this.recordedWork.customers) if (customer.holder === giver) this.noteReassigned(customer, receiver);
    await this.owner.call('POST', `/users/${giver.id}/handover`, { handoverTo: receiver.id });
  }

  newTerms(quotation) {
    const boxes = 1 + this.random.below(40);
    Object.assign(quotation, {
      status: 'draft',
      rupees: boxes * RUPEES_A_BOX,
      validUntil: daysAfter(dayOf(this.now), this.random.below(12)),
    });
    return { validUntil: quotation.validUntil, lines: [{ productId: this.tile.id, boxes }] };
  }

  async quote(customer = this.pick('customers')) {
    if (!customer) return false;
    const quotation = { customer, author: this.holderOrOwner(customer), madeAt: this.now };
    quotation.id = (await quotation.author.addQuotation(customer, this.tile, this.newTerms(quotation))).id;
    this.recordedWork.quotations.push(quotation);
  }

  isValid = ({ validUntil }) => validUntil >= dayOf(this.now);

  async share(quotation = this.pick('quotations', each => each.status === 'draft' && this.isValid(each))) {
    if (!quotation) return false;
    Object.assign(quotation, { status: 'sent', sharedAt: quotation.sharedAt ?? this.now });
    await quotation.customer.holder.share(quotation);
  }

  async decide(quotation = this.pick('quotations', each => each.status === 'sent' && this.isValid(each))) {
    if (!quotation) return false;
    const { id, customer, author } = quotation;
    const body = { status: this.random.pick(['accepted', 'rejected']), decidedAt: iso(this.now) };
    quotation.status = body.status;
    if (body.status === 'accepted') quotation.acceptedAt = this.now;
    else {
      body.lostReason = this.random.pick(REASONS);
      this.recordedWork.losses.push({ customer, person: author, reason: body.lostReason, at: this.now });
    }
    await this.sendNowOrLater(customer, () => customer.holder.call('PATCH', `/quotations/${id}`, body));
  }

  async renewAndAccept(quotation = this.pick('quotations', each => each.status === 'sent' && !this.isValid(each))) {
    if (!quotation) return false;
    const { id } = await quotation.customer.holder.item('POST', `/quotations/${quotation.id}/renew-and-accept`, { id: this.random.id() });
    Object.assign(quotation, { id, status: 'accepted', acceptedAt: this.now });
  }

  async revise(quotation = this.pick('quotations', ({ status }) => status === 'sent' || status === 'rejected')) {
    if (!quotation) return false;
    const reviser = this.random.pick([this.owner, quotation.customer.holder]);
    quotation.id = (await reviser.item('POST', `/quotations/${quotation.id}/revise`)).id;
    await reviser.call('PATCH', `/quotations/${quotation.id}`, this.newTerms(quotation));
  }
}
