import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { SEEDED } from '../tests/support/fractions';
import { readPhone, splitPhones } from './phoneNumbers';

test.each([
  '9876543210',
  '98765 43210',
  '098765-43210',
  '+91 98765 43210',
  '(+91) 98765–43210',
  '+91 (0) 98765.43210',
  '0091 9876543210',
  '919876543210',
  'Mob: 98765 43210',
  'Mob. No. 98765 43210',
  'मोबाइल: 98765 43210',
  'tel:+919876543210',
  'tel://%2B91%2098765%2043210',
  '\u202a+91\u00a098765\u00a043210\u202c',
  '९८७६५ ४३२१०',
])('%j is the same Indian mobile', typed => expect(readPhone(typed, 'IN')).toEqual({ value: '+919876543210' }));

test.each([
  ['022 2654 3210', 'IN', '+912226543210'],
  ['+971 50 123 4567', 'IN', '+971501234567'],
  ['1 (213) 373-4253', 'US', '+12133734253'],
  ['0213 373 4253', 'US', '+12133734253'],
  ['555-010-0123', 'US', '+15550100123'],
  ['07700 900123', 'GB', '+447700900123'],
  ['02 1234 5678', 'IT', '+390212345678'],
])('%j in %s is %s', (typed, country, value) => expect(readPhone(typed, country)).toEqual({ value }));

test.each([
  ['call me', 'Phone can only hold digits, spaces, dashes, brackets and a leading +'],
  ['98765 43210, 98765 43211', 'Phone can only hold digits, spaces, dashes, brackets and a leading +'],
  ['9', 'Phone has too few digits'],
  ['12345', 'Phone has too few digits'],
  ['98765 4321', 'Phone has too few digits'],
  ['098765 4321', 'Phone has too few digits'],
  ['98765 432100', 'Phone has too many digits'],
  ['98765 43210 / 98765 43211', 'Phone has too many digits'],
  ['+999 123456789', 'Phone has a country code that does not exist'],
])('%j: %s', (typed, problem) => expect(readPhone(typed, 'IN')).toEqual({ problem }));

test.each([
  ['98450 22222 / 98450 33333', 'IN', ['98450 22222', '98450 33333']],
  ['Mob: 9845022222, Home: 080/4123 4567', 'IN', ['9845022222', '080/4123 4567']],
  ['080/4123 4567 or +91 98450 33333', 'IN', ['080/4123 4567', '+91 98450 33333']],
  ['030/123456', 'DE', null],
  ['98450 22222/23', 'IN', null],
])('%j in %s splits into %j', (typed, country, phones) => expect(splitPhones(typed, country)).toEqual(phones));

test('every country’s mobile reads the same as written at home and abroad', () => {
  for (const country of getCountries()) {
    const mobile = getExampleNumber(country, examples);
    for (const typed of [mobile.formatNational(), mobile.formatInternational()]) {
      expect([typed, readPhone(typed, country)]).toEqual([typed, { value: mobile.number }]);
    }
  }
});

test('any text gives an E.164 number or a message', () => {
  const answers = typed => {
    const { value, problem } = readPhone(typed, 'IN');
    expect(value ?? problem).toMatch(value ? /^\+[1-9]\d+$/ : /^Phone /);
  };
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'001234567899+ -(x'), maxLength: 18, size: 'max' }), answers), SEEDED);
});
