import fc from 'fast-check';
import { customerMatcher, quotationMatcher } from '../../domain/search';
import { idsOf, withApi } from './harness';

const api = withApi();
const NAMES = [
  'Ramesh Kumar Patil',
  'José "Pepe" Ñúñez',
  'مُحَمَّد علي',
  'ज़ोया ख़ान',
  '100% Tiles_Co',
  "O'Neil AND (Sons)",
  '😀😀 Smile',
  '李雷',
];

test('the API finds the customers and quotations that a device would, through renames and deletions', async () => {
  const { owner, priya } = await api.openShop();
  const tile = await owner.addProduct();
  await (await api.openShop()).owner.addCustomer({ name: NAMES[0] });
  for (const [index, name] of NAMES.entries()) {
    const person = index % 2 ? owner : priya;
    await person.call('DELETE', `/customers/${(await person.addCustomer({ name })).id}`);
    const customer = await person.addCustomer({ name: 'Before Renaming' });
    await person.call('PATCH', `/customers/${customer.id}`, { name, otherPhone: `98450 ${index}2345` });
    await person.addQuotation(customer, tile);
  }
  const words = [
    ...NAMES.flatMap(name => name.split(' ')),
    'jose',
    'محمد',
    'जोया',
    'renaming',
    '098450',
    '+91',
    '32345',
    'q0003',
    'Q-',
    '*',
    '"',
  ];
  const part = fc.tuple(fc.constantFrom(...words), fc.nat(2)).map(([word, skipped]) => [...word].slice(skipped).join(''));
  const searches = fc.sample(fc.array(part, { minLength: 1, maxLength: 2 }), { seed: 7, numRuns: 60 }).map(parts => parts.join(' '));
  let found = 0;
  for (const person of [owner, priya]) {
    const [customers, quotations] = [await person.list('/customers'), await person.list('/quotations')];
    const customerOf = ({ customerId }) => customers.find(({ id }) => id === customerId);
    for (const search of [...words, ...searches, 'patil ramesh', 'ramesh 98450']) {
      const expected = [
        customers.filter(customerMatcher(search)),
        quotations.filter(each => quotationMatcher(search)(each, customerOf(each))),
      ];
      const listed = await Promise.all(['/customers', '/quotations'].map(path => person.list(path, { search })));
      expect([search, ...listed.map(idsOf)]).toEqual([search, ...expected.map(idsOf)]);
      found += listed.flat().length;
    }
  }
  expect(found).toBeGreaterThan(200);
});
