// Every route, with a request that is valid for the records that `shopWithFactories` makes. The access and malformed-input tests both walk it.
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/ApiUser';
import { BUSINESS, uniqueEmail } from '../support/openShop';
import { complete, DAY, nextStep, picture, START, upload } from './harness';

let phonesUsed = 0;
const newPhone = () => String(8_000_000_000 + ++phonesUsed);

/** Factories of fresh records, all belonging to Priya's customers. */
export async function shopWithFactories(api) {
  const shop = await api.openShop();
  const { owner, priya } = shop;
  const png = await picture().png().toBuffer();
  const [tile, imageUrl] = [await owner.addProduct(), await owner.uploadImage(png)];
  const customer = () => priya.addCustomer();
  const followUp = async () => priya.addFollowUp(await customer());
  const draft = async () => priya.addQuotation(await customer(), tile);
  const invite = () => owner.item('POST', '/invites', { id: randomUUID(), email: uniqueEmail('new'), role: 'sales' });
  const make = {
    customer,
    followUp,
    draft,
    invite,
    product: () => owner.addProduct(),
    project: async () => priya.addProject(await customer()),
    sent: async () => priya.share(await draft()),
    async expired() {
      api.pass(-20 * DAY);
      const quotation = await priya.share(await draft());
      api.pass(20 * DAY);
      return quotation;
    },
    done: async () => (await complete(priya, await followUp())).item,
    colleague: async () => shop.rahul,
    image: async () => ({ id: imageUrl.split('/').pop() }),
  };
  return { ...shop, tile, imageUrl, png, make };
}

const lines = ({ tile }) => [{ productId: tile.id, areaSqm: '20', wastagePercent: 10, rate: '950', rateBasis: 'box', areaLabel: 'Hall' }];
const areas = [{ label: 'Hall', surface: 'floor', lengthM: '4', widthM: '5' }];
const productFields = { name: 'Slate', code: 'S1', widthMm: 300, heightMm: 600, tilesPerBox: 6, rate: '45.5', rateBasis: 'sqft' };
const ofCustomer = fields => async shop => ({ id: randomUUID(), customerId: (await shop.make.customer()).id, ...fields(shop) });

/**
 * `who` may call it: anyone, staff (of any business, seeing their own), owners (likewise), team (of this business),
 * thisOwner, or holders (this business's owner and the customer's assignee). `of` makes the record in the path.
 */
export const ROUTES = {
  'GET /health': { who: 'anyone' },
  'POST /auth/login': { who: 'anyone', body: ({ rahul }) => ({ email: rahul.email, password: PASSWORD }) },
  'POST /auth/inspect-link': { who: 'anyone', body: async shop => ({ token: await newLink(shop) }) },
  'POST /auth/accept-invite': { who: 'anyone', body: async shop => ({ token: await newLink(shop), name: 'New', password: PASSWORD }) },
  'POST /auth/refresh': { who: 'anyone', body: newRefreshToken },
  'POST /auth/logout': { who: 'anyone', body: newRefreshToken },
  'POST /auth/password': { who: 'staff', body: () => ({ currentPassword: PASSWORD, password: PASSWORD }) },
  'GET /me': { who: 'staff' },
  'PATCH /me': { who: 'staff', body: () => ({ name: 'Renamed', pushToken: 'abc' }) },
  'POST /business': { who: 'owners', success: 409, body: () => BUSINESS },
  'GET /business': { who: 'staff' },
  'PATCH /business': { who: 'owners', body: () => ({ ...BUSINESS, terms: 'Net 30', opensAt: '09:00', closedDays: [0] }) },
  'GET /users': { who: 'owners' },
  'PATCH /users/{id}': { who: 'thisOwner', of: 'colleague', body: () => ({ active: true, role: 'sales' }) },
  'POST /users/{id}/handover': { who: 'thisOwner', of: 'colleague', body: ({ owner }) => ({ handoverTo: owner.id }) },
  'POST /users/{id}/reset-link': { who: 'thisOwner', of: 'colleague' },
  'GET /invites': { who: 'owners' },
  'POST /invites': { who: 'owners', body: () => ({ id: randomUUID(), email: uniqueEmail('new'), role: 'sales' }) },
  'DELETE /invites/{id}': { who: 'thisOwner', of: 'invite' },
  'GET /customers': { who: 'staff' },
  'POST /customers': { who: 'staff', body: () => ({ id: randomUUID(), name: 'Dev', phone: newPhone(), email: 'd@example.com' }) },
  'GET /customers/{id}': { who: 'holders', of: 'customer' },
  'PATCH /customers/{id}': { who: 'holders', of: 'customer', body: () => ({ name: 'Dev', phone: newPhone(), archived: true }) },
  'DELETE /customers/{id}': { who: 'holders', of: 'customer' },
  'POST /customers/{id}/close-inquiry': {
    who: 'holders',
    of: 'customer',
    body: () => ({ cancelFollowUpIds: [randomUUID()], lostReason: 'price' }),
  },
  'GET /customers/{id}/timeline': { who: 'holders', of: 'customer' },
  'GET /projects': { who: 'staff' },
  'POST /projects': { who: 'holders', body: ofCustomer(({ tile }) => ({ name: 'Villa', areas, productIds: [tile.id] })) },
  'GET /projects/{id}': { who: 'holders', of: 'project' },
  'PATCH /projects/{id}': { who: 'holders', of: 'project', body: () => ({ status: 'measured', areas }) },
  'DELETE /projects/{id}': { who: 'holders', of: 'project' },
  'GET /products': { who: 'staff' },
  'POST /products': { who: 'owners', body: () => ({ id: randomUUID(), ...productFields }) },
  'GET /products/{id}': { who: 'team', of: 'product' },
  'PATCH /products/{id}': { who: 'thisOwner', of: 'product', body: ({ imageUrl }) => ({ ...productFields, imageUrl }) },
  'DELETE /products/{id}': { who: 'thisOwner', of: 'product' },
  'GET /quotations': { who: 'staff' },
  'POST /quotations': { who: 'holders', body: ofCustomer(shop => ({ lines: lines(shop), discountPercent: 5, validUntil: '2027-04-01' })) },
  'GET /quotations/{id}': { who: 'holders', of: 'draft' },
  'PATCH /quotations/{id}': { who: 'holders', of: 'draft', body: shop => ({ lines: lines(shop), taxPercent: '5' }) },
  'DELETE /quotations/{id}': { who: 'holders', of: 'draft' },
  'POST /quotations/{id}/share': { who: 'holders', of: 'draft', body: () => ({ hideNames: true }) },
  'POST /quotations/{id}/revise': { who: 'holders', of: 'sent', body: () => ({ id: randomUUID() }) },
  'POST /quotations/{id}/renew-and-accept': { who: 'holders', of: 'expired', body: () => ({ id: randomUUID() }) },
  'GET /follow-ups': { who: 'staff' },
  'POST /follow-ups': { who: 'holders', body: ofCustomer(() => nextStep({ purpose: 'Shade' })) },
  'GET /follow-ups/{id}': { who: 'holders', of: 'followUp' },
  'PATCH /follow-ups/{id}': { who: 'holders', of: 'followUp', body: () => ({ dueAt: '2027-04-01T05:00:00Z', channel: 'visit' }) },
  'DELETE /follow-ups/{id}': { who: 'holders', of: 'followUp' },
  'POST /follow-ups/{id}/complete': {
    who: 'holders',
    of: 'followUp',
    body: () => ({ result: 'interested', outcome: 'Likes it', completedAt: '2027-03-09T05:00:00Z', next: nextStep() }),
  },
  'POST /follow-ups/{id}/cancel': { who: 'holders', of: 'followUp', body: () => ({ reason: 'Moved away' }) },
  'POST /follow-ups/{id}/reopen': { who: 'holders', of: 'done', body: () => ({ completedAt: START }) },
  'POST /follow-ups/log': { who: 'holders', body: ofCustomer(() => ({ channel: 'visit', result: 'ordered', next: nextStep() })) },
  'GET /sync': { who: 'staff' },
  'POST /sync/writes': {
    who: 'staff',
    body: () => ({
      writes: [
        { method: 'POST', path: '/customers', idempotencyKey: randomUUID(), body: { id: randomUUID(), name: 'Dev', phone: newPhone() } },
      ],
    }),
  },
  'GET /dashboard': { who: 'staff' },
  'GET /reports': { who: 'staff' },
  'GET /activities': { who: 'staff' },
  'POST /activities/owner-note': { who: 'staff', body: () => ({ id: randomUUID(), text: 'Dev, 98450 12345' }) },
  'POST /images': { who: 'owners', body: ({ png }) => upload(png) },
  'GET /images/{id}': { who: 'team', of: 'image' },
};

async function newLink({ owner }) {
  const { link } = await owner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('new'), role: 'sales' });
  return link.split('token=').pop();
}

async function newRefreshToken({ owner }) {
  const { refreshToken } = await owner.call('POST', '/auth/login', { email: owner.email, password: PASSWORD });
  return { refreshToken };
}

/** A valid request for the route, on records of its own. */
export async function requestFor(route, shop) {
  const [method, pattern] = route.split(' ');
  const { of, body } = ROUTES[route];
  return { method, path: of ? pattern.replace('{id}', (await shop.make[of]()).id) : pattern, body: await body?.(shop) };
}

export function send(url, accessToken, { method, path, body, headers = {} }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(url + path, {
    method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson && !Buffer.isBuffer(body) ? JSON.stringify(body) : body,
  });
}
