import fc from 'fast-check';
import { decimals, SEEDED } from '../tests/support/fractions';
import { asTypedMeasurement, blankMeasurement, inUnit, measuredBy, showArea, showSides, typedMeasurement } from './measurement';

const mockLocale = { decimalSeparator: '.' };
jest.mock('expo-localization', () => ({ getLocales: () => [mockLocale] }));
afterEach(() => void (mockLocale.decimalSeparator = '.'));

const sides = (unit, length, width) => ({ ...blankMeasurement(unit, 'sides'), length, width });
const problemsOf = typed => typedMeasurement.safeParse(typed).error?.issues.map(({ path, message }) => `${path}: ${message}`);

test('a room in feet is shown as it was typed', () => {
  const room = typedMeasurement.parse(sides('sqft', '10’4”', '12'));
  expect([showSides(room, 'sqft'), showArea(room.areaSqm, 'sqft')]).toEqual([`10'4" × 12'`, '124 sq ft']);
  expect([showSides(room, 'sqm'), showArea(room.areaSqm, 'sqm')]).toEqual(['3.1496 × 3.6576 m', '11.52 sq m']);
});

test('a phone with a decimal comma reads and shows one', () => {
  mockLocale.decimalSeparator = ',';
  const room = typedMeasurement.parse(sides('sqm', '3,6', '2,4'));
  expect(room).toEqual({ lengthM: '3.6', widthM: '2.4', areaSqm: '8.64' });
  expect([showSides(room, 'sqft'), showArea(room.areaSqm, 'sqm')]).toEqual([`11'9,73" × 7'10,49"`, '8,64 sq m']);
});

test('no round trip changes a measurement, whatever units it is shown in', () => {
  const [metres, unit] = [decimals(1, 99_999_999, 6), fc.constantFrom('sqm', 'sqft')];
  const stored = fc.record({ lengthM: fc.option(metres), widthM: fc.option(metres), areaSqm: metres });
  const survives = (measurement, first, second) =>
    expect(typedMeasurement.parse(inUnit(asTypedMeasurement(measurement, first), second))).toEqual(measurement);
  fc.assert(fc.property(stored, unit, unit, survives), SEEDED);
});

test('an edit replaces the stored value, and a typed area drops the old sides', () => {
  const typed = asTypedMeasurement({ lengthM: '3.6', widthM: '2.4', areaSqm: '8.64' }, 'sqm');
  expect(typedMeasurement.parse({ ...typed, width: '2.5' })).toEqual({ lengthM: '3.6', widthM: '2.5', areaSqm: '9' });
  expect(typedMeasurement.parse({ ...typed, by: 'area', area: '8' })).toEqual({ lengthM: null, widthM: null, areaSqm: '8' });
});

test('an edited side counts after a switch to Area, and an unreadable one leaves no old area behind', () => {
  const typed = asTypedMeasurement({ lengthM: '3.6', widthM: '2.4', areaSqm: '8.64' }, 'sqm');
  const switched = measuredBy({ ...typed, length: '5' }, 'area');
  expect([switched.area, typedMeasurement.parse(switched)]).toEqual(['12', { lengthM: '5', widthM: '2.4', areaSqm: '12' }]);
  expect(problemsOf(measuredBy({ ...typed, length: 'five' }, 'area'))).toEqual(['area: Area is required']);
  expect(measuredBy(measuredBy({ ...typed, by: 'area', area: '7' }, 'sides'), 'area').area).toBe('7');
});

test('typed numbers stay as they are when the unit is chosen afterwards', () => {
  expect(typedMeasurement.parse(inUnit({ ...blankMeasurement('sqft', 'area'), area: '20' }, 'sqm')).areaSqm).toBe('20');
});

test('each mistake is put beside its field', () => {
  expect(problemsOf(sides('sqm', `10'6"`, ''))).toEqual(['length: Length must be a number, such as 12.5', 'width: Width is required']);
  expect(problemsOf(sides('sqm', '3600', '2400'))).toEqual(['length: Area must be below 1,000,000']);
  const onlyAnArea = asTypedMeasurement({ lengthM: null, widthM: null, areaSqm: '5' }, 'sqm');
  expect(problemsOf({ ...onlyAnArea, by: 'sides' })).toEqual(['length: Length is required', 'width: Width is required']);
});
