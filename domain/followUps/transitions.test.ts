import { completed, completionsOf, withoutCompletion } from './transitions';

const VISIT = { status: 'pending', channel: 'visit', otherCompletions: [], undoInfo: null };
const doneBy = (followUp, userId, channel) => completed(followUp, { channel }, { userId, at: '2027-01-06T10:00:00.000Z' });
const undoneBy = (followUp, userId) =>
  withoutCompletion(
    followUp,
    completionsOf(followUp).find(({ completedBy }) => completedBy === userId)
  );

test.each([
  ['priya', 'message', 'meera'],
  ['meera', 'call', 'priya'],
])('C5: after %s undoes, the colleague’s %s stands; after both, the visit is pending again', (first, channel, second) => {
  const afterOne = undoneBy(doneBy(doneBy(VISIT, 'priya', 'call'), 'meera', 'message'), first);
  expect(afterOne).toMatchObject({ status: 'done', completedBy: second, channel });
  expect(undoneBy(afterOne, second)).toMatchObject({ status: 'pending', channel: 'visit' });
});
