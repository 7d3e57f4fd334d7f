import { afterContact, closesInquiry, isActiveProject, isOpenInquiry, NEW_INQUIRY_SUMMARY } from './inquiry';
import { CONTACT_RESULTS, PROJECT_STATUSES } from './vocabulary';

const [MARCH, APRIL] = ['2027-03-01T10:00:00.000Z', '2027-04-01T10:00:00.000Z'];
const WALK_IN = { ...NEW_INQUIRY_SUMMARY, archived: false, hasProjects: false, hasActiveProject: false, lastUndecidedAt: null };
const ACTIVE = { hasProjects: true, hasActiveProject: true };

test.each([
  ['a walk-in with nothing yet', {}, true],
  ['an active project', ACTIVE, true],
  ['only finished projects', { hasProjects: true }, false],
  ['an open quotation', { hasQuotations: true, lastUndecidedAt: MARCH }, true],
  ['only a decided quotation', { hasQuotations: true, lastDecidedAt: MARCH }, false],
  ['an open quotation newer than the decided one', { hasQuotations: true, lastDecidedAt: MARCH, lastUndecidedAt: APRIL }, true],
  ['an open quotation older than the decided one', { hasQuotations: true, lastDecidedAt: APRIL, lastUndecidedAt: MARCH }, false],
  ['a decided quotation and another active project', { ...ACTIVE, hasQuotations: true, lastDecidedAt: APRIL }, true],
  ['an archived customer', { ...ACTIVE, archived: true }, false],
  ['a last outcome that closed it', { ...ACTIVE, closedByOutcome: true }, false],
])('open inquiry: %s', (_case, facts, open) => expect(isOpenInquiry({ ...WALK_IN, ...facts })).toBe(open));

test('Ordered and Not interested close an inquiry; won and lost end a project', () => {
  expect([...CONTACT_RESULTS, null].filter(closesInquiry)).toEqual(['ordered', 'not_interested']);
  expect(PROJECT_STATUSES.filter(status => !isActiveProject({ status }))).toEqual(['won', 'lost']);
});

test('unanswered calls count only while they come in a row', () => {
  const run = results =>
    results.reduce((digest, result) => afterContact(digest, { result, outcome: null, completedAt: MARCH }), NEW_INQUIRY_SUMMARY);
  expect(run(['no_answer', 'interested', 'no_answer', 'no_answer']).noAnswerRun).toBe(2);
  expect(run(['no_answer', null]).noAnswerRun).toBe(0);
});

test('a long note is cut between characters, not through one', () => {
  const digest = afterContact(NEW_INQUIRY_SUMMARY, { result: 'interested', outcome: `a${'👍'.repeat(500)}`, completedAt: APRIL });
  expect(digest).toEqual({
    lastResult: 'interested',
    lastNote: `a${'👍'.repeat(119)}`,
    lastNoteAt: APRIL,
    lastContactAt: APRIL,
    noAnswerRun: 0,
  });
});
