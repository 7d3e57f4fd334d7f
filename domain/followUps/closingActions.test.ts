import { linkChoices, linksOrDefault, NO_LINKS } from './inquiryWork';
import { closingActions, orderableQuotations, proposedOrder, closeInquiryRequestFor } from './closingActions';

const quotation = (id, projectId) => ({ id, projectId, status: 'sent' });
const about = (id, projectId = null, quotationId = null, fields = {}) => ({ id, projectId, quotationId, ...fields });
const [k1, k2, b1] = [quotation('k1', 'kitchen'), quotation('k2', 'kitchen'), quotation('b1', 'bath')];
const [kitchen, bath, terrace] = ['kitchen', 'bath', 'terrace'].map(id => ({ id }));
const pending = [about('onK2', null, 'k2'), about('onKitchen', 'kitchen'), about('onBath', 'bath', 'b1'), about('unlinked')];
const TWO_PROJECTS = { quotations: [b1, k2, k1], projects: [kitchen, bath], pending };
const ABOUT_K1 = { projectId: 'kitchen', quotationId: 'k1' };
const listed = items => items.map(({ action, record, ticked }) => `${ticked ? '[x]' : '[ ]'} ${action} ${record.id}`);

test('C8: Ordered offers the linked quotation first, and closes the rest of its project only', () => {
  expect(orderableQuotations(TWO_PROJECTS, ABOUT_K1)).toEqual([k1, k2, b1]);
  const items = closingActions(TWO_PROJECTS, 'ordered', ABOUT_K1, proposedOrder(TWO_PROJECTS, ABOUT_K1));
  expect(listed(items)).toEqual([
    ...['[ ] reject b1', '[x] reject k2'],
    ...['[x] cancel onK2', '[x] cancel onKitchen', '[ ] cancel onBath', '[ ] cancel unlinked'],
  ]);
  expect(closeInquiryRequestFor(items, k1, 'v2')).toEqual({
    accept: { quotationId: 'k1', renewedId: 'v2' },
    ...{ rejectQuotationIds: ['k2'], wonProjectIds: [], lostProjectIds: [], cancelFollowUpIds: ['onK2', 'onKitchen'] },
  });
});

test('C8: choosing another project’s quotation moves the ticks along', () => {
  expect(listed(closingActions(TWO_PROJECTS, 'ordered', ABOUT_K1, b1)).filter(line => line.startsWith('[x]'))).toEqual([
    '[x] cancel onBath',
  ]);
});

test('C8: with one project, an unlinked follow-up is concerned, but a note sent to the owner is not', () => {
  const work = {
    quotations: [k1],
    projects: [kitchen],
    pending: [about('unlinked'), about('note', null, null, { ownerNote: 'Call her' })],
  };
  expect(listed(closingActions(work, 'ordered', NO_LINKS, proposedOrder(work, NO_LINKS)))).toEqual([
    '[x] cancel unlinked',
    '[ ] cancel note',
  ]);
});

test.each([
  ['the only project', [kitchen], NO_LINKS, ['[x] win kitchen']],
  ['the linked project', [kitchen, bath], about('', 'bath'), ['[ ] win kitchen', '[x] win bath']],
  ['no guess among several', [kitchen, bath], NO_LINKS, ['[ ] win kitchen', '[ ] win bath']],
])('C8: Ordered with no quotation offers to win %s', (_, projects, links, expected) => {
  expect(listed(closingActions({ quotations: [], projects, pending: [] }, 'ordered', links))).toEqual(expected);
});

test('C8: an order for a project without a quotation does not propose another project’s', () => {
  const work = { quotations: [k1], projects: [kitchen, terrace], pending: [] };
  const links = about('', 'terrace');
  expect(proposedOrder(work, links)).toBeUndefined();
  expect(listed(closingActions(work, 'ordered', links))).toEqual(['[ ] reject k1', '[x] win terrace']);
});

test('C8: Not interested closes the linked project’s work, or all of it when nothing was linked', () => {
  expect(listed(closingActions(TWO_PROJECTS, 'not_interested', ABOUT_K1))).toEqual([
    ...['[ ] reject b1', '[x] reject k2', '[x] reject k1', '[x] lose kitchen', '[ ] lose bath'],
    ...['[x] cancel onK2', '[x] cancel onKitchen', '[ ] cancel onBath', '[ ] cancel unlinked'],
  ]);
  expect(closingActions(TWO_PROJECTS, 'not_interested', NO_LINKS).map(({ ticked }) => ticked)).toEqual(Array(9).fill(true));
});

test.each([
  ['the only undecided quotation', [k1], [kitchen, bath], {}, ABOUT_K1],
  ['the only active project', [k1, k2], [kitchen], {}, { projectId: 'kitchen', quotationId: null }],
  ['nothing among several', [k1, b1], [kitchen, bath], {}, NO_LINKS],
  ['the links that it was given', [k1], [kitchen, bath], { projectId: 'bath' }, { projectId: 'bath', quotationId: null }],
])('S11: a follow-up takes %s', (_, quotations, projects, given, expected) => {
  expect(linksOrDefault(given, { quotations, projects, pending: [] })).toEqual(expected);
});

test('S7: the links that a follow-up has stay on offer after their quotation is decided', () => {
  const decided = { projectId: 'old', quotationId: 'accepted' };
  const choices = linkChoices({ quotations: [k1], projects: [kitchen], pending: [] }, decided);
  expect(choices).toEqual([decided, ABOUT_K1, { projectId: 'kitchen', quotationId: null }, NO_LINKS]);
});
