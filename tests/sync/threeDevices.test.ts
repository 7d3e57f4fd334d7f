import { FOLLOW_UP_SAVES, OTHER_SAVES } from './randomSaves';
import { withShopServer } from './shopServer';
import { seeds, Simulation } from './Simulation';

const STEPS = 70;
const backend = withShopServer();

test.each(seeds(8))('seed %i: every save is applied once or needs attention, and every device ends equal to the server', async seed => {
  const shop = await backend.openShop();
  const { owner, priya, rahul } = shop;
  const simulation = new Simulation(shop, seed);
  const { dice } = simulation;
  const product = await owner.addProduct({ id: dice.id() });
  await owner.addProduct({ id: dice.id(), code: 'UNUSED' });
  for (const person of [priya, rahul]) {
    const customer = await person.addCustomer({ id: dice.id() });
    const project = await person.addProject(customer, { id: dice.id() });
    await person.addFollowUp(customer, { id: dice.id() });
    await person.share(await person.addQuotation(customer, product, { id: dice.id(), projectId: project.id }));
  }
  await simulation.join(owner, priya, rahul);

  for (let step = 0; step < STEPS; step++) {
    const player = dice.pick(simulation.players);
    await simulation.revive(player);
    if (dice.below(4)) await simulation.save(player, dice.below(2) ? FOLLOW_UP_SAVES : OTHER_SAVES);
    else await simulation.mishap(player);
    // Now and then a sync is left running while the others carry on.
    if (dice.below(5)) await player.device.sync();
  }

  await simulation.calmDown();
  await simulation.expectEverySaveOnceOrInAttention();
  await simulation.expectDevicesEqualServer();
});
