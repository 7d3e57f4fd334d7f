import { timelineItems } from './timeline';

const entry = (event, detail = {}, entityId = 'call') => ({ entityId, detail: { event, ...detail } });
const corrected = (completedAt, from, to, detail) => entry('edited', { completedAt, changes: [{ field: 'outcome', from, to }], ...detail });
const completions = entries => timelineItems(entries).filter(item => item.entry.detail.event === 'completed');

test('L8, C5: an undo marks the completion that it names, and leaves a colleague’s', () => {
  const entries = [
    entry('reopened', { completedAt: '1' }),
    entry('completed', { completedAt: '2' }),
    entry('completed', { completedAt: '1' }),
  ];
  expect(completions(entries).map(({ isUndone }) => isUndone)).toEqual([false, true]);
});

test('L8: an undo from a release that named no completion marks the one before it', () => {
  const entries = [
    entry('completed', { completedAt: '3' }),
    entry('reopened'),
    entry('completed', {}, 'other'),
    entry('completed', { completedAt: '1' }),
  ];
  expect(completions(entries).map(({ isUndone }) => isUndone)).toEqual([false, false, true]);
});

test('C10: a note reads as last corrected, and a correction that came too late is ignored', () => {
  const entries = [
    corrected('1', null, 'late', { notApplied: true }),
    corrected('1', 'second', 'third'),
    corrected('1', 'first', 'second'),
    entry('completed', { completedAt: '1', note: 'first' }),
  ];
  expect(completions(entries)).toMatchObject([{ note: 'third', isNoteEdited: true }]);
});
