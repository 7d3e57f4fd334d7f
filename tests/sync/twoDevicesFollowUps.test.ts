import { dayBounds, dueLists, pendingFollowUps } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import { RecordTable } from '../../domain/RecordTable';
import { FOLLOW_UP_SAVES } from './randomSaves';
import { withShopServer } from './shopServer';
import { seeds, Simulation } from './Simulation';
import { expectDevicesEqualServer, expectNoSaveLostOrRepeated, expectEveryTextKept, expectTrueNotices } from './simulationChecks';

const ROUNDS = 60;
const backend = withShopServer();

function expectSoundLists(followUps: RecordTable<FollowUp>, now: number): void {
  const pending = followUps.all.filter(({ status }) => status === 'pending');
  const listed = Object.values(dueLists(pendingFollowUps(followUps), dayBounds(new Date(now)))).flat();
  expect(listed.map(({ id }) => id).sort()).toEqual(pending.map(({ id }) => id).sort());
  const predecessors = pending.flatMap(({ previousId }) => previousId ?? []);
  expect(predecessors).toEqual([...new Set(predecessors)]);
}

test.each(seeds(8))(
  'seed %i: no note is lost, no follow-up has two pending successors, and each pending one is in one list',
  async seed => {
    const shop = await backend.openShop();
    const { owner, priya } = shop;
    const simulation = new Simulation(shop, seed);
    const { random } = simulation;
    // Few records, so that the two devices often work on the same one.
    for (const name of ['Anita Rao', 'Vikram Shah'])
      await priya.addFollowUp(await priya.addCustomer({ id: random.id(), name }), { id: random.id() });
    await simulation.join(owner, seed % 2 ? priya : owner);

    for (let round = 0; round < ROUNDS; round++) {
      const participant = random.pick(simulation.participants);
      await simulation.recover(participant);
      if (!random.below(5)) participant.device.online = !participant.device.online;
      if (random.below(8)) await simulation.save(participant, FOLLOW_UP_SAVES);
      else await simulation.disrupt(participant);
      for (const look of [() => undefined, () => participant.device.sync()]) {
        await look();
        if (participant.device.localRecords) expectSoundLists(participant.device.localRecords.followUps, participant.device.now());
      }
    }

    await simulation.recoverAndSyncAll();
    const onServer = await owner.list<FollowUp>('/follow-ups');
    expectSoundLists(RecordTable.of(onServer), Date.now());
    await expectNoSaveLostOrRepeated(simulation);
    await expectEveryTextKept(simulation);
    await expectTrueNotices(simulation);
    await expectDevicesEqualServer(simulation);
  }
);
