import { sampleDraft } from '../tests/support/sampleQuotation';
import { chartMonths, monthFigures, reassignedFiguresIn } from './figuresOfMonth';

const withColleagues = { draft: 0, sent: 2, accepted: 1, acceptedValue: '0.20' };
const januarysAnswer = {
  withColleagues,
  acceptedByMonth: ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'].map(month => ({ month, value: '5.00' })),
};
const accepted = (acceptedAt, total) => ({ ...sampleDraft(), status: 'accepted', acceptedAt, total });
const quotations = [accepted('2026-12-20T06:00:00.000Z', '7.00'), accepted('2027-01-20T06:00:00.000Z', '0.10')];

test('the month is the device’s own quotations, and those that are now with colleagues', () => {
  const figures = monthFigures(quotations, 'priya', '2027-01-31', reassignedFiguresIn(januarysAnswer, '2027-01-31'));
  expect(figures).toEqual({ draft: 0, sent: 2, accepted: 2, acceptedValue: '0.30' });
});

test('offline on 1 February, January’s answer is not this month’s', () => {
  const figures = monthFigures(quotations, 'priya', '2027-02-01', reassignedFiguresIn(januarysAnswer, '2027-02-01'));
  expect(figures).toEqual({ draft: 0, sent: 0, accepted: 0, acceptedValue: '0.00' });
  expect(chartMonths(januarysAnswer, '2027-02-01', '0.00')).toEqual([
    ...januarysAnswer.acceptedByMonth.slice(1),
    { month: '2027-02', value: '0.00' },
  ]);
});
