import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiRefusal } from '../support/ApiUser';
import { seededRandom } from '../support/seededRandom';
import { withServerProcess } from './withServerProcess';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 8);
const WRITERS = 6;

const run = withServerProcess();

/** One customer's chain of calls, each completed with a successor, as a device's queue would send them. */
function completionChain(salesperson, first) {
  const acknowledged = [];
  let write = nextWrite(first.id);
  function nextWrite(id) {
    const next = { id: randomUUID(), dueAt: '2030-01-07T05:00:00.000Z', channel: 'call' };
    return { id, key: randomUUID(), body: { outcome: `Note ${acknowledged.length}`, next } };
  }
  async function send() {
    const answer = await salesperson.call('POST', `/follow-ups/${write.id}/complete`, write.body, { 'idempotency-key': write.key });
    expect(answer.conflict).toBe(false);
    acknowledged.push(write);
    write = nextWrite(answer.next.id);
  }
  async function sendUntilKilled() {
    for (let sent = 0; sent < 2_000; sent++) {
      const failure = await send().catch(error => error);
      if (failure instanceof ApiRefusal || failure?.matcherResult) throw failure;
      if (failure) return;
    }
  }
  return { acknowledged, send, sendUntilKilled };
}

test(
  `${ROUNDS} rounds of kill -9 under load lose no acknowledged write, and split no completion from its successor`,
  async () => {
    const { server, priya } = run;
    const random = seededRandom(9);
    const chains = [];
    for (let made = 0; made < WRITERS; made++) chains.push(completionChain(priya, await priya.addFollowUp(await priya.addCustomer())));

    for (let round = 0; round < ROUNDS; round++) {
      // The first write of a round repeats the one that the kill interrupted.
      await Promise.all(chains.map(({ send }) => send()));
      await Promise.all([
        ...chains.map(({ sendUntilKilled }) => sendUntilKilled()),
        sleep(random.below(80)).then(() => server.stop('SIGKILL')),
      ]);
      await server.start();

      const stored = await priya.list('/follow-ups');
      const notes = new Map(stored.map(({ id, outcome }) => [id, outcome]));
      const lost = chains.flatMap(({ acknowledged }) => acknowledged).filter(({ id, body }) => notes.get(id) !== body.outcome);
      expect(lost).toEqual([]);
      const done = stored.filter(({ status }) => status === 'done').map(({ id }) => id);
      expect(stored.flatMap(({ previousId }) => previousId ?? []).sort()).toEqual(done.sort());
      expect(stored.length - done.length).toBe(WRITERS);
    }
  },
  30_000 + ROUNDS * 15_000
);
