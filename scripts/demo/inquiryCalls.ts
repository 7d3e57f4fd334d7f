// Turns a customer's story into the API calls that their salesperson would have made.
import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { CompletionAnswer } from '../../domain/answers';
import type { Customer, FollowUp, Project, Quotation } from '../../domain/records';
import { CONTACT_RESULTS, type ContactResult } from '../../domain/vocabulary';
import type { ApiUser } from '../../tests/support/ApiUser';
import type { Inquiry, QuotationAction } from './Inquiry';
import type { TileCode } from './sampleTiles';

export interface DemoShop {
  seller: ApiUser;
  productIds: Map<TileCode, string>;
  /** A clock time on a day counted from today. */
  timeOn(day: number, clock: string): Date;
}

export interface TimedCall {
  at: Date;
  run(): Promise<unknown>;
}

const isContact = (event: string): event is ContactResult => (CONTACT_RESULTS as readonly string[]).includes(event);
const inSqm = (sqft: number): string => new Big(sqft).div('10.7639').toFixed(6);

export function callsFor(inquiry: Inquiry, serial: number, { seller, productIds, timeOn }: DemoShop): TimedCall[] {
  const { history = [], next, putOff = 0, project: [projectName, ...rooms] = [] } = inquiry;
  const usualTime = (day: number): Date => timeOn(day, `${10 + (serial % 4)}:${15 * (serial % 3)}`);
  const plans = [
    ...history.filter(([, event]) => isContact(event)).map(([day]) => ({ dueAt: usualTime(day), channel: 'call' })),
    ...(next ? [{ dueAt: timeOn(next[0] - putOff, next[1]), channel: next[2], purpose: next[3] }] : []),
  ];
  const lostReason = serial % 2 ? 'price' : 'bought_elsewhere';
  let customer: Customer;
  let project: Project | undefined;
  let quotation: Quotation;
  let pending: FollowUp | null = null;

  async function walkIn(): Promise<void> {
    const { name, type, source, notes, locality, otherPhoneName } = inquiry;
    customer = await seller.addCustomer({
      name,
      type,
      source,
      notes,
      phone: `90000 ${10_001 + 137 * serial}`,
      ...(otherPhoneName && { otherPhoneName, otherPhone: `90001 ${10_001 + 137 * serial}` }),
      address: `${locality}, Bengaluru`,
    });
    if (projectName) {
      const areas = rooms.map(([label, sqft]) => ({ label, surface: /walls?$/.test(label) ? 'wall' : 'floor', areaSqm: inSqm(sqft) }));
      const chosen = rooms.map(([, , tile]) => productIds.get(tile));
      project = await seller.addProject(customer, {
        name: projectName,
        siteAddress: customer.address,
        status: 'measured',
        areas,
        productIds: chosen,
      });
    }
    if (plans.length) pending = await seller.addFollowUp(customer, { ...plans.shift(), projectId: project?.id });
  }

  async function contact(result: ContactResult, outcome?: string): Promise<void> {
    const plan = plans.shift();
    const completion = { result, outcome, lostReason, next: plan && { id: randomUUID(), ...plan } };
    pending = (await seller.call<CompletionAnswer>('POST', `/follow-ups/${pending?.id}/complete`, completion)).next;
  }

  const edit = (fields: object): Promise<unknown> => seller.call('PATCH', `/quotations/${quotation.id}`, fields);
  const quotationActions: Record<QuotationAction, () => Promise<unknown>> = {
    async draft() {
      const lines = rooms.map(([areaLabel, sqft, tile]) => ({ areaLabel, areaSqm: inSqm(sqft), productId: productIds.get(tile) }));
      const terms = { projectId: project?.id, discountPercent: serial % 2 ? 5 : 0 };
      quotation = await seller.item('POST', '/quotations', { id: randomUUID(), customerId: customer.id, lines, ...terms });
    },
    quote: () => quotationActions.draft().then(() => seller.share(quotation)),
    async alternative() {
      await quotationActions.draft();
      await edit({ discountPercent: 12 });
      await seller.share(quotation);
    },
    async revise() {
      quotation = await seller.item('POST', `/quotations/${quotation.id}/revise`, {});
      await edit({ discountPercent: 8 });
      await seller.share(quotation);
    },
    accept: () => edit({ status: 'accepted' }),
    reject: () => edit({ status: 'rejected', lostReason }).then(() => seller.call('PATCH', `/projects/${project?.id}`, { status: 'lost' })),
  };

  const moves = Array.from({ length: putOff }, (_, index) => index - putOff).flatMap(daysEarly => {
    if (!next) return [];
    const [day, clock] = [next[0] + daysEarly, next[1]];
    return [{ at: timeOn(day, '09:30'), run: () => seller.call('PATCH', `/follow-ups/${pending?.id}`, { dueAt: timeOn(day + 1, clock) }) }];
  });

  return [
    { at: usualTime(inquiry.cameIn), run: walkIn },
    ...history.map(([day, event, note]) => ({
      at: usualTime(day),
      run: isContact(event) ? () => contact(event, note) : quotationActions[event],
    })),
    ...moves,
  ];
}
