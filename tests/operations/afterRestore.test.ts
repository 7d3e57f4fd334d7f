import { runningShop } from './runningShop';

const run = runningShop();

test('after-restore makes devices sync afresh, and skips quotation numbers', async () => {
  const { owner, server } = run;
  const [customer, product] = [await owner.addCustomer(), await owner.addProduct()];
  await owner.addQuotation(customer, product);
  const { epoch } = await owner.call('GET', '/sync');
  await server.stop();
  expect(await server.cli('after-restore')).toContain('the last quotation number is Q-0001 in the backup. The next will be Q-1002');
  await server.start();
  expect((await owner.call('GET', '/sync')).epoch).not.toBe(epoch);
  expect((await owner.addQuotation(customer, product)).number).toBe('Q-1002');
});
