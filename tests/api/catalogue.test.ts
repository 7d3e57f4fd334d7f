import sharp from 'sharp';
import { expectInvalid, expectRefused, fetchAs, picture, withApi } from './harness';

const api = withApi();
let owner, priya;

beforeAll(async () => {
  ({ owner, priya } = await api.openShop());
});

test('a project’s area is its sides’ exact product, or as given', async () => {
  const customer = await priya.addCustomer();
  const areas = [
    { label: 'Hall', surface: 'floor', lengthM: 3.3, widthM: '1.1' },
    { label: 'Bath', surface: 'wall', areaSqm: '12.5' },
  ];
  expect(await priya.addProject(customer, { areas })).toMatchObject({
    status: 'inquiry',
    areas: [{ areaSqm: '3.63' }, { areaSqm: '12.5' }],
  });
  await expectInvalid(priya.addProject(customer, { areas: [{ label: 'Hall', surface: 'floor', lengthM: 3 }] }), 'areas.0.areaSqm');
});

test('a deleted project leaves its follow-ups with the customer, and one with a quotation stays', async () => {
  const customer = await priya.addCustomer();
  const [plain, quoted] = [await priya.addProject(customer), await priya.addProject(customer)];
  const followUp = await priya.addFollowUp(customer, { projectId: plain.id });
  await priya.addQuotation(customer, await owner.addProduct(), { projectId: quoted.id });
  await expectRefused(priya.call('DELETE', `/projects/${quoted.id}`), 409, 'has_quotations');
  await priya.call('DELETE', `/projects/${plain.id}`);
  expect(await priya.item('GET', `/follow-ups/${followUp.id}`)).toMatchObject({ status: 'pending', projectId: null });
});

test('a product in a quotation is deactivated; any other is deleted, and leaves the projects that chose it', async () => {
  const [customer, used, dropped] = [await priya.addCustomer(), await owner.addProduct(), await owner.addProduct()];
  const project = await priya.addProject(customer, { productIds: [used.id, dropped.id] });
  const draft = await priya.addQuotation(customer, dropped);
  await priya.call('PATCH', `/quotations/${draft.id}`, { lines: [{ productId: used.id, boxes: 1 }] });
  for (const { id } of [used, dropped]) await owner.call('DELETE', `/products/${id}`);
  expect(await priya.list('/products', { active: 'false' })).toMatchObject([{ id: used.id }]);
  await expectRefused(priya.call('GET', `/products/${dropped.id}`), 404, 'not_found');
  expect((await priya.item('GET', `/projects/${project.id}`)).productIds).toEqual([used.id]);
});

test('a photo is turned upright, shrunk and stripped of its metadata', async () => {
  const taken = picture(3000, 1500)
    .withExif({ IFD0: { Artist: 'Supplier Ltd' } })
    .withMetadata({ orientation: 6 });
  const url = await owner.uploadImage(await taken.jpeg().toBuffer());
  const stored = async path => sharp(Buffer.from(await (await fetchAs(priya, path)).arrayBuffer())).metadata();
  const full = await stored(url);
  expect(full).toMatchObject({ format: 'jpeg', width: 512, height: 1024 });
  expect(full.exif).toBeUndefined();
  expect(await stored(`${url}?size=small`)).toMatchObject({ width: 160, height: 320 });
});

test.each(['png', 'webp', 'gif', 'avif'])('a %s is taken', async format => {
  expect(await owner.uploadImage(await picture().toFormat(format).toBuffer())).toMatch(/^\/images\//);
});

test('what is not a photo is refused, whatever it calls itself', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cut = (await picture(500, 500).png().toBuffer()).subarray(0, 80);
  for (const bytes of [Buffer.from(svg), Buffer.from('hello'), Buffer.alloc(0), cut]) await expectInvalid(owner.uploadImage(bytes), 'file');
  await expectInvalid(owner.call('POST', '/images', {}), 'file');
});
