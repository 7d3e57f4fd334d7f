import { crc32 } from 'node:zlib';
import { complete, expectInvalid, picture, refusal, withApi } from './harness';

const api = withApi();
let owner, customer, tile;

beforeAll(async () => {
  ({ owner } = await api.openShop());
  [customer, tile] = [await owner.addCustomer(), await owner.addProduct()];
});

const text = length => 'x'.repeat(length);
const quote = lines => owner.addQuotation(customer, tile, { lines, taxPercent: 0 });

test.each([
  ['name', 200, n => owner.addCustomer({ name: text(n) })],
  ['notes', 10_000, n => owner.addCustomer({ notes: text(n) })],
  ['terms', 10_000, n => owner.call('PATCH', '/business', { terms: text(n) })],
  ['outcome', 10_000, async n => complete(owner, await owner.addFollowUp(customer), { outcome: text(n) })],
  ['lines', 500, n => quote(Array(n).fill({ productId: tile.id, boxes: 1 }))],
  ['areas', 200, n => owner.addProject(customer, { areas: Array(n).fill({ label: 'Room', surface: 'floor', areaSqm: 1 }) })],
  ['widthMm', 3_000, widthMm => owner.addProduct({ widthMm })],
  ['tilesPerBox', 100, tilesPerBox => owner.addProduct({ tilesPerBox })],
  ['discountPercent', 100, discountPercent => owner.addQuotation(customer, tile, { discountPercent })],
  ['lines.0.wastagePercent', 30, wastagePercent => quote([{ productId: tile.id, areaSqm: 1, wastagePercent }])],
  ['limit', 1_000, n => owner.call('GET', `/customers?limit=${n}`)],
])('%s takes %d and refuses one more, naming the limit', async (field, limit, attempt) => {
  await attempt(limit);
  await expectInvalid(attempt(limit + 1), field, new RegExp(limit.toLocaleString('en-US')));
});

test('amounts stay below 10^12, and sums of them stay exact', async () => {
  const line = { productId: tile.id, boxes: 1, rate: '999999999999.99' };
  await expectInvalid(quote([{ ...line, rate: '1000000000000' }]), 'lines.0.rate', /1,000,000,000,000/);
  await expectInvalid(quote([{ ...line, boxes: 2 }]), 'lines', /1,000,000,000,000/);
  const { owner: rich } = await api.openShop();
  const [buyer, gold] = [await rich.addCustomer(), await rich.addProduct({ rate: line.rate })];
  const lines = [{ productId: gold.id, boxes: 1 }];
  await Promise.all(Array.from({ length: 91 }, () => rich.addQuotation(buyer, gold, { lines, taxPercent: 0 })));
  expect((await rich.call('GET', '/reports')).quotationsByStatus.draft.value).toBe('90999999999999.09');
});

test('a huge list is refused for its length, without a complaint about each item', async () => {
  const { message, fields } = await refusal(quote(Array(300_000).fill({})));
  expect(message).toBe('Lines: at most 500 are allowed');
  expect(Object.keys(fields).length).toBeLessThan(2_000);
});

test('a JSON body over 1 MB is refused', async () => {
  const refused = await refusal(owner.addCustomer({ notes: text(1024 * 1024) }));
  expect(refused).toEqual({ status: 413, code: 'too_large', message: 'A request can be at most 1 MB' });
});

test('a photo over 15 MB or 100 megapixels is refused', async () => {
  const png = await picture().png().toBuffer();
  const padded = size => Buffer.concat([png], size);
  await owner.uploadImage(padded(15 * 1024 * 1024));
  const tooLarge = await refusal(owner.uploadImage(padded(15 * 1024 * 1024 + 1)));
  expect(tooLarge).toEqual({ status: 413, code: 'too_large', message: 'Photo can be at most 15 MB' });
  // Only the header claims the size, so the refusal comes before any decoding.
  png.writeUInt32BE(10_001, 16);
  png.writeUInt32BE(10_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect(await refusal(owner.uploadImage(png))).toEqual({
    status: 413,
    code: 'too_large',
    message: 'Photo can have at most 100 megapixels',
  });
});

test('a photo that must be decoded whole has a lower limit, which the refusal names', async () => {
  const wide = () => picture(5_000, 4_000);
  await owner.uploadImage(await wide().jpeg().toBuffer());
  await owner.uploadImage(await picture(4_000, 3_000).jpeg({ progressive: true }).toBuffer());
  for (const photo of [wide().jpeg({ progressive: true }), wide().png({ progressive: true }), picture(20_000, 1_000).png()]) {
    const refused = await refusal(owner.uploadImage(await photo.toBuffer()));
    expect(refused).toMatchObject({
      status: 413,
      code: 'too_large',
      message: expect.stringContaining('at most 17 megapixels in this format'),
    });
  }
});

test('the longest name that search can expand is stored and found', async () => {
  const name = Array.from({ length: 200 }, (_, n) => String.fromCharCode(0x3300 + ((n * n * 7 + n) % 87))).join('');
  await owner.addCustomer({ name });
  await owner.addProduct({ name });
  expect(await owner.list('/customers', { search: name.slice(0, 20) })).toHaveLength(1);
});

test('every missing field is named', async () => {
  expect(await refusal(owner.call('POST', '/customers'))).toMatchObject({
    status: 400,
    fields: { id: 'Id is required', name: 'Name is required', phone: 'Phone is required' },
  });
});
