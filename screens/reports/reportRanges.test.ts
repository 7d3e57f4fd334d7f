import { namedRange } from './reportRanges';

test.each([
  ['today', '2027-01-03', '2027-01-03', '2027-01-03'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-04'],
  ['month', '2027-01-31', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2027-01-06', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s runs from %s to %s', (name, today, from, to) => expect(namedRange(name, today)).toEqual({ from, to }));
