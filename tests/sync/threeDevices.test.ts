import { asDay } from '../../domain/days';
import { BUSINESS } from '../support/openShop';
import { setPhoneZone } from '../support/phoneZone';
import { FOLLOW_UP_SAVES, OTHER_SAVES } from './randomSaves';
import { withShopServer } from './shopServer';
import { seeds, Simulation } from './Simulation';
import {
  expectDevicesEqualServer,
  expectNoSaveLostOrRepeated,
  expectEveryTextKept,
  expectOnlyUnavoidableRefusals,
  expectTrueNotices,
} from './simulationChecks';

const ROUNDS = 90;
const MINUTE = 60_000;
const backend = withShopServer();
const time = (): number => Date.now() + backend.aheadMs;
beforeEach(() => setPhoneZone(BUSINESS.timeZone));

async function stockedShop(seed: number): Promise<Simulation> {
  const shop = await backend.openShop();
  const { owner, priya, rahul } = shop;
  const simulation = new Simulation(shop, seed, time);
  const { random } = simulation;
  const product = await owner.addProduct({ id: random.id() });
  for (const code of ['A', 'B', 'C']) await owner.addProduct({ id: random.id(), code });
  for (const person of [priya, rahul]) {
    const customer = await person.addCustomer({ id: random.id() });
    const project = await person.addProject(customer, { id: random.id() });
    await person.addProject(customer, { id: random.id(), name: 'Terrace' });
    await person.addFollowUp(customer, { id: random.id() });
    await person.addQuotation(customer, product, { id: random.id() });
    const validUntil = asDay(new Date(time() + 10 * MINUTE));
    await person.share(await person.addQuotation(customer, product, { id: random.id(), projectId: project.id, validUntil }));
  }
  return simulation;
}

async function shareADraft({ shop: { owner }, random }: Simulation): Promise<void> {
  const drafts = (await owner.list('/quotations', { status: 'draft' })).filter(({ lines }) => lines.length);
  const draft = random.pick(drafts.sort((a, b) => (a.id < b.id ? -1 : 1)));
  // A device may delete it between the two requests.
  if (draft) await owner.share(draft).catch(error => expect(error).toMatchObject({ status: 404 }));
}

test.each(seeds(6))(
  'seed %i: over a day on a bad network, three devices lose no work, tell the truth and end equal to the server',
  async seed => {
    const simulation = await stockedShop(seed);
    const { random, shop, participants } = simulation;
    await simulation.join(shop.owner, shop.priya, shop.rahul);

    // More than a day in all, so that midnight passes and the shared quotations end.
    for (let round = 0; round < ROUNDS; round++, backend.aheadMs += 17 * MINUTE) {
      const participant = random.pick(participants);
      await simulation.recover(participant);
      const roll = random.below(100);
      if (roll < 62) await simulation.save(participant, random.below(2) ? FOLLOW_UP_SAVES : OTHER_SAVES);
      else if (roll < 76) simulation.openForm(participant);
      else if (roll < 95) await simulation.disrupt(participant);
      else if (roll < 97) await shareADraft(simulation);
      else await simulation.toggleAccess(participants.find(each => each.isDeactivated) ?? random.pick(participants.slice(1)));
      if (random.below(2)) await participant.device.sync();
    }

    await simulation.recoverAndSyncAll();
    await expectNoSaveLostOrRepeated(simulation);
    expect(await expectEveryTextKept(simulation)).toBeGreaterThan(5);
    await expectOnlyUnavoidableRefusals(simulation);
    await expectTrueNotices(simulation);
    await expectDevicesEqualServer(simulation);
  }
);

test.each(seeds(3))(
  'seed %i: someone who works alone is never told of a conflict, whatever their forms, restarts and network do',
  async seed => {
    const simulation = await stockedShop(seed);
    const { random } = simulation;
    await simulation.join(simulation.shop.owner);
    const [alone] = simulation.participants;
    const conflicts = [];

    for (let round = 0; round < ROUNDS; round++) {
      await simulation.recover(alone);
      const roll = random.below(10);
      const { openForm } = alone;
      if (roll < 7) {
        // A form stays open while other saves are made over it.
        if (roll < 4) alone.openForm = undefined;
        await simulation.save(alone, random.below(2) ? FOLLOW_UP_SAVES : OTHER_SAVES);
        if (roll < 4) alone.openForm = openForm;
      } else if (roll < 9) simulation.openForm(alone);
      else await simulation.disrupt(alone);
      if (random.below(2)) await alone.device.sync();
      if (alone.device.userData) conflicts.push(...alone.device.notices.filter(({ about }) => about === 'conflict'));
    }

    await simulation.recoverAndSyncAll();
    expect([...conflicts, ...alone.device.notices.filter(({ about }) => about === 'conflict')]).toEqual([]);
    expect(simulation.saved.filter(({ write }) => write.action === 'patch').length).toBeGreaterThan(5);
  }
);
