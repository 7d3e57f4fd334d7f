import { customerMatcher, quotationMatcher } from './search';

const CUSTOMERS = [
  { name: 'Anita Rao', phoneE164: '+919876543210' },
  { name: 'José Núñez', phoneE164: '+34612345678' },
  { name: 'Łukasz D’Souza', phoneE164: '+919000012345' },
  { name: 'İpek Groß', phoneE164: '+905321110000' },
  { name: '100% Tiles_2', phoneE164: '+918888877777' },
  { name: 'अनीता शर्मा', phoneE164: '+917777766666' },
  { name: 'Ramesh Kumar Patil', phoneE164: '+919845022222', otherPhoneE164: '+919886033333' },
  { name: 'مُحَمَّد', phoneE164: '+971501111111' },
  { name: 'ज़ोया', phoneE164: '+917000055555' },
];
const found = typed => CUSTOMERS.filter(customerMatcher(typed)).map(({ name }) => name);

test.each([
  ['ANITA', 'Anita Rao'],
  ['  nita   r ', 'Anita Rao'],
  ['anitarao', 'Anita Rao'],
  ['Anítá', 'Anita Rao'],
  ['jose nunez', 'José Núñez'],
  ['Jose\u0301', 'José Núñez'],
  ["lukasz d'souza", 'Łukasz D’Souza'],
  ['ipek gross', 'İpek Groß'],
  ['शर्मा', 'अनीता शर्मा'],
  ['%', '100% Tiles_2'],
  ['_', '100% Tiles_2'],
  ['43210', 'Anita Rao'],
  ['098765-43210', 'Anita Rao'],
  ['+91 (98765) 43210', 'Anita Rao'],
  ['0091 98765', 'Anita Rao'],
  ['\u202a98765 43210\u202c', 'Anita Rao'],
  ['९८७६५', 'Anita Rao'],
  ['Patil Ramesh', 'Ramesh Kumar Patil'],
  ['patil, ramesh', 'Ramesh Kumar Patil'],
  ['ramesh 98450', 'Ramesh Kumar Patil'],
  ['0 98860 - 33333', 'Ramesh Kumar Patil'],
  ['محمد', 'مُحَمَّد'],
  ['जोया', 'ज़ोया'],
  ['012345', 'Łukasz D’Souza'],
])('%j finds %s', (typed, name) => expect(found(typed)).toContain(name));

test.each(['anita', '%', '_', '98765'])('%j finds no one else', typed => expect(found(typed)).toHaveLength(1));

test.each(['.*', 'rao+91', 'zzz', 'ramesh rao', 'ramesh 98765', '.', '\\'])('%j finds no one', typed => expect(found(typed)).toEqual([]));

test('blank text finds everyone', () => expect(found('  ')).toHaveLength(CUSTOMERS.length));

test.each([
  ['Q-0042', true],
  ['q0042 rao', true],
  ['anita 42', true],
  ['43', true],
  ['Q-0043', false],
  ['q-0042 ramesh', false],
])('a quotation is found by its number and its customer: %j is %s', (typed, isFound) => {
  expect(quotationMatcher(typed)({ number: 'Q-0042' }, CUSTOMERS[0])).toBe(isFound);
});
