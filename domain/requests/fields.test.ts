import fc from 'fast-check';
import { SEEDED } from '../../tests/support/fractions';
import * as fields from './fields';

const ID = '0b6f2c1e-8d3a-4e5f-9a7b-1c2d3e4f5a6b';
const SCHEMAS = {
  Name: fields.requiredText('Name'),
  Notes: fields.optionalText('Notes', 10_000),
  'E-mail': fields.emailField,
  Customer: fields.idField('Customer'),
  Active: fields.flagField('Active'),
  Surface: fields.choiceField('Surface', ['floor', 'wall']),
  Areas: fields.listField('Areas', fields.flagField('Areas'), 2),
  Width: fields.wholeField('Width', 1, 3000),
  Due: fields.instantField('Due'),
  Until: fields.dateField('Until'),
  Photo: fields.imageField('Photo'),
  Wastage: fields.percentField('Wastage', '30'),
  Rate: fields.moneyField('Rate'),
  Area: fields.measureField('Area'),
};

test.each([
  ['Name', '  Anita\0 Rao \n', 'Anita Rao'],
  ['Name', '<b>"A" & Co</b>', '<b>"A" & Co</b>'],
  ['Notes', '   ', null],
  ['Notes', undefined, undefined],
  ['E-mail', ' Anita.Rao+tiles@Example.CO.in ', 'anita.rao+tiles@example.co.in'],
  ['Customer', ID.toUpperCase(), ID],
  ['Width', 3000, 3000],
  ['Due', '2027-01-31T15:30:00+05:30', '2027-01-31T10:00:00.000Z'],
  ['Until', '2028-02-29', '2028-02-29'],
  ['Photo', `/images/${ID}`, `/images/${ID}`],
  ['Wastage', '7.50', '7.5'],
  ['Wastage', 30, '30'],
  ['Rate', 1020.5, '1020.50'],
  ['Rate', '-0', '0.00'],
  ['Rate', '999999999999.99', '999999999999.99'],
  ['Area', 1e-7, '0.0000001'],
  ['Area', '11.705794368212265071210249', '11.705794368212265071210249'],
])('%s reads %j as %j', (name, input, output) => expect(SCHEMAS[name].parse(input)).toBe(output));

test.each([
  ['Name', undefined, 'Name is required'],
  ['Name', ' \t', 'Name is required'],
  ['Name', '\u200b\u200e', 'Name is required'],
  ['Name', 5, 'Name must be text'],
  ['Name', 'a'.repeat(201), 'Name can have at most 200 characters'],
  ['E-mail', 'anita@example', 'E-mail must look like name@example.com'],
  ['E-mail', 'anita@example..com', 'E-mail must look like name@example.com'],
  ['E-mail', 'anita@example.com,', 'E-mail must look like name@example.com'],
  ['Customer', '42', 'Customer must be a UUID'],
  ['Active', 'true', 'Active must be true or false'],
  ['Surface', 'roof', 'Surface must be one of: floor, wall'],
  ['Areas', [true, true, true], 'Areas: at most 2 are allowed'],
  ['Width', 0, 'Width must be a whole number from 1 to 3,000'],
  ['Width', 3001, 'Width must be a whole number from 1 to 3,000'],
  ['Width', 600.5, 'Width must be a whole number from 1 to 3,000'],
  ['Due', '2027-01-31T10:00:00', 'Due must be a date and time between 1970 and 2199, such as 2027-01-31T10:00:00Z'],
  ['Until', '2027-02-29', 'Until must be a date, such as 2027-01-31'],
  ['Photo', 'https://example.com/tile.jpg', 'Photo must be an uploaded image'],
  ['Wastage', '30.01', 'Wastage must be from 0 to 30'],
  ['Rate', '', 'Rate is required'],
  ['Rate', '1e3', 'Rate must be a number, such as 12.5'],
  ['Rate', NaN, 'Rate must be a number, such as 12.5'],
  ['Rate', '-0.01', 'Rate cannot be below 0'],
  ['Rate', 0.1 + 0.2, 'Rate can have at most 2 decimal places'],
  ['Rate', 1e12, 'Rate must be below 1,000,000,000,000'],
  ['Area', '0.00', 'Area must be more than 0'],
  ['Area', 1e308, 'Area must be below 1,000,000'],
])('%s refuses %j', (name, input, message) => {
  expect(SCHEMAS[name].safeParse(input).error?.issues.map(issue => issue.message)).toEqual([message]);
});

test('an optional e-mail may be blank, but not malformed', () => {
  expect(fields.optionalEmail.parse(' ')).toBeNull();
  expect(fields.optionalEmail.safeParse('anita at example.com').success).toBe(false);
});

test('no JSON value makes a field throw, and every refusal names the field', () => {
  const named = (name, input) => {
    for (const { message } of SCHEMAS[name].safeParse(input).error?.issues ?? []) expect(message.slice(0, name.length)).toBe(name);
  };
  fc.assert(fc.property(fc.constantFrom(...Object.keys(SCHEMAS)), fc.jsonValue({ maxDepth: 1 }), named), SEEDED);
});
