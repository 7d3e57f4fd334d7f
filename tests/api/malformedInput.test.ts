import fc from 'fast-check';
import { withApi } from './harness';
import { requestFor, ROUTES, send, shopWithFactories } from './routeTable';

const api = withApi();
const RUNS = Number(process.env.FUZZ_RUNS ?? 25);
let shop, openApi;

beforeAll(async () => {
  shop = await shopWithFactories(api);
  openApi = await (await fetch(`${api.server.url}/openapi.json`)).json();
});

const encoded = value => Buffer.from(JSON.stringify(value)).toString('base64url');
const EDGE_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', "'; drop table users; --", '__proto__', 'x'.repeat(10_001), 'ﷺ'.repeat(200)],
  ...[0, -1, 0.1, 1e21, 1e308, 5e-324, 2 ** 53, '1e999', '-0', '999999999999.99', '999999.999999', 'NaN', true, null, [], {}, [[]], [null]],
  ...['2027-02-30', '0000-01-01', '2199-12-31', '1970-01-01', '1970-01-01T00:00:00+14:00', '2027-03-10T24:00:00Z', 'Mars/Olympus'],
  '00000000-0000-0000-0000-000000000000',
  encoded({ clock: 1, source: 99, after: { sortKey: 'text', id: '' } }),
  encoded({ clock: 8e15, source: 0, after: { sortKey: 8e15, id: '\0' } }),
  encoded({ clock: 8e15, source: 1, after: { sortKey: 8e15, id: 'a' } }),
];
const RAW_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{}}'],
  ['text/plain', 'hello'],
  ['/', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut short'],
];
const badValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' })
);

/** The path of every value inside a body. */
const pathsIn = (value, path = []) =>
  value && typeof value === 'object' ? Object.keys(value).flatMap(key => [[...path, key], ...pathsIn(value[key], [...path, key])]) : [];

function corrupt(request, operation, pick, value) {
  const documented = Object.keys(operation.requestBody?.content['application/json'].schema.properties ?? {});
  const inBody = request.body instanceof FormData ? [] : [...documented.map(name => [name]), ...pathsIn(request.body)];
  const text = encodeURIComponent(
    String(typeof value === 'object' ? JSON.stringify(value) : value)
      .toWellFormed()
      .slice(0, 1_000)
  );
  const ways = [
    ...inBody.map(path => () => {
      const body = JSON.parse(JSON.stringify(request.body));
      path.slice(0, -1).reduce((parent, key) => parent[key], body)[path.at(-1)] = value;
      return { body };
    }),
    ...(operation.parameters ?? []).map(({ name, in: place }) => () => ({
      path: place === 'path' ? request.path.replace(/[0-9a-f-]{36}/, `x${text}`) : `${request.path}?${name}=${text}`,
    })),
    () => ({ headers: { 'idempotency-key': text }, ...(request.method !== 'GET' && { body: value }) }),
  ];
  return { ...request, ...ways[pick % ways.length]() };
}

/** Resolves to whether the request was accepted. */
async function expectNoFailure(request) {
  const response = await send(api.server.url, shop.owner.accessToken, request);
  const text = await response.text();
  if (response.status >= 500) throw new Error(`${response.status} for ${JSON.stringify(request).slice(0, 500)}`);
  if (!response.ok) expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  if (response.status === 400) expect(Object.keys(JSON.parse(text).fields)).not.toEqual([]);
  return response.ok;
}

// A changed password would lock the rest of the file out, so that route goes last.
const routes = Object.keys(ROUTES).sort((a, b) => Number(a === 'POST /auth/password') - Number(b === 'POST /auth/password'));

test.each(routes)('%s never fails on malformed input', async route => {
  const [method, pattern] = route.split(' ');
  const operation = openApi.paths[pattern][method.toLowerCase()];
  const samples = fc.sample(fc.tuple(fc.noBias(fc.nat(9_999)), badValue), { seed: routes.indexOf(route), numRuns: RUNS });
  let valid = await requestFor(route, shop);
  if (method !== 'GET') {
    for (const [type, raw] of RAW_BODIES) await expectNoFailure({ ...valid, body: Buffer.from(raw), headers: { 'content-type': type } });
  }
  for (const [pick, value] of samples) {
    const wasAccepted = await expectNoFailure(corrupt(valid, operation, pick, value));
    if (wasAccepted && method !== 'GET') valid = await requestFor(route, shop);
  }
});

test.each(['/customers/%zz', '/app/%00', '/app/..%2f..%2fetc', `/customers/${'a'.repeat(500)}`, '/customers?limit=1&limit=2', '/nowhere'])(
  'odd address %# is refused in the usual shape',
  path => expectNoFailure({ method: 'GET', path })
);
