import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ApiRefusal, callApi } from '../support/ApiUser';
import { openShop } from '../support/openShop';
import { startTestServer } from '../support/testServer';

export const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];

/** A Wednesday, 11:30 in the shop's zone (Asia/Kolkata). */
export const START = '2027-03-10T06:00:00.000Z';

/** One server for the file. Its clock stands at START when each test begins, and moves only when told to. */
export function withApi(env = {}) {
  let time = Date.parse(START);
  const api = {
    server: null,
    openShop: () => openShop(api.server),
    /** A request with no token. */
    post: (path, body, headers = {}) => callApi(api.server.url + path, 'POST', body, headers),
    fromNow: milliseconds => new Date(time + milliseconds).toISOString(),
    pass: milliseconds => (time += milliseconds),
    setTime: instant => (time = Date.parse(instant)),
  };
  beforeAll(async () => {
    api.server = await startTestServer({ now: () => time, env });
  });
  beforeEach(() => void api.setTime(START));
  afterAll(() => api.server.stop());
  return api;
}

/** The status and body of a request that must be refused. */
export async function refusal(request) {
  const outcome = await request.catch(error => error);
  if (!(outcome instanceof ApiRefusal)) throw new Error(`Not refused: ${outcome.stack ?? JSON.stringify(outcome)}`);
  const { source, ...answer } = outcome.answer;
  expect(source).toBe('tile-sales');
  return { status: outcome.status, ...answer };
}

export async function expectRefused(request, status, code) {
  expect(await refusal(request)).toMatchObject({ status, code, message: expect.any(String) });
}

export async function expectInvalid(request, field, message = /./) {
  expect(await refusal(request)).toMatchObject({ status: 400, code: 'invalid', fields: { [field]: expect.stringMatching(message) } });
}

export const idsOf = records => records.map(record => record.id);
export const tokenOf = link => link.split('token=').pop();
export const nextStep = (fields = {}) => ({ id: randomUUID(), dueAt: '2027-03-11T05:00:00.000Z', channel: 'call', ...fields });
export const complete = (person, followUp, body = {}) => person.call('POST', `/follow-ups/${followUp.id}/complete`, body);
export const decide = (person, quotation, status) => person.item('PATCH', `/quotations/${quotation.id}`, { status });

export const picture = (width = 8, height = 8) => sharp({ create: { width, height, channels: 3, background: '#c08040' } });

export function upload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/png' }), 'picture.png');
  return form;
}

/** The raw response, for what is not JSON in or out. */
export const fetchAs = (person, path, options = {}) =>
  fetch(person.serverUrl + path, { ...options, headers: { authorization: `Bearer ${person.accessToken}`, ...options.headers } });
