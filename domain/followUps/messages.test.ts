import { followUps } from '../../locales/en/followUps';
import { fillMessage, MESSAGE_KINDS, messageKindFor, unknownPlaceholder } from './messages';

const TODAY = '2027-01-06';
const [sent, ended, draft] = [
  { status: 'sent', validUntil: TODAY },
  { status: 'sent', validUntil: '2027-01-05' },
  { status: 'draft', validUntil: TODAY },
];

test.each([
  ['a walk-in', 0, undefined, false, 'thanks'],
  ['a sent quotation', 0, sent, false, 'quotation'],
  ['a quotation that has ended', 0, ended, true, 'thanks'],
  ['a draft', 0, draft, true, 'thanks'],
  ['an unanswered call', 1, sent, false, 'unreachable'],
  ['an unanswered call, on the quotation’s page', 1, sent, true, 'quotation'],
])('L10: the text for %s', (_, noAnswerRun, quotation, isOnItsPage, kind) => {
  expect(messageKindFor({ noAnswerRun }, quotation, TODAY, isOnItsPage)).toBe(kind);
});

test('L10: a name is put in as it is, whatever it looks like', () => {
  expect(fillMessage('नमस्ते {customer}, {total} {constructor}', { customer: '{total} $& Sons', total: '₹5.00' })).toBe(
    'नमस्ते {total} $& Sons, ₹5.00 {constructor}'
  );
});

test('L10: no text can name a product, and only the quotation’s can name its total', () => {
  expect(unknownPlaceholder('{customer} {product}', 'quotation')).toBe('{product}');
  expect(unknownPlaceholder('{customer} {total}', 'thanks')).toBe('{total}');
  for (const kind of MESSAGE_KINDS) expect(unknownPlaceholder(followUps.messages.builtIn[kind], kind)).toBeUndefined();
});
