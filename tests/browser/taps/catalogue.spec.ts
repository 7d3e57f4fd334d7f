import { button, fill, row } from '../catalogue/catalogueSteps';
import { signIn, tab } from '../support/device';
import { compareTaps } from './compareTaps';
import { question, radio, sheet, withCalls, withSentQuotation } from './tapSteps';

const PACKING = { Finish: 'Matt', 'Width (mm)': '600', 'Height (mm)': '600', 'Tiles per box': '4', 'Rate (INR)': '900' };

compareTaps('adding, calling, editing, archiving and deleting customers', async function* ({ page, shop }) {
  await shop.owner.addCustomer({ phone: '98450 12345', otherPhone: '98450 22222' });
  await signIn(page, shop.owner);
  yield* [tab(page, 'Customers'), radio(page, 'Open inquiries'), button(page, 'Add customer')];
  await fill(page, { Name: 'Manoj Rao', Phone: '98450 12345' });
  yield* [button(page, 'Save'), button(question(page), 'Open existing')];
  for (const way of ['Call', 'WhatsApp', 'SMS']) yield* [button(page, way), row(sheet(page), 'Anita Rao')];
  yield button(page, 'Edit customer');
  await fill(page, { Notes: 'Wants matt' });
  yield* [button(page, 'Back'), button(question(page), 'Discard'), button(page, 'Back'), button(page, 'Add customer')];
  await fill(page, { Name: 'Manoj Rao', Phone: '98450 22222' });
  yield* [button(page, 'Save'), button(sheet(page), 'Save anyway')];
  yield* [button(page, 'Archive'), button(question(page), 'Keep'), button(page, 'Delete'), button(question(page), 'Delete')];
});

compareTaps('a project, its areas and its products', async function* ({ page, shop }) {
  await withCalls(shop.owner, ['Anita']);
  await shop.owner.addProduct();
  await shop.owner.addProduct({ name: 'Slate Grey', code: 'SG-6060' });
  await signIn(page, shop.owner);
  yield* [tab(page, 'Customers'), row(page, 'Anita'), button(page, 'New project')];
  await fill(page, { Name: 'Baner flat' });
  for (const room of ['Hall', 'Balcony']) {
    yield button(page, 'Add area');
    await fill(page, { 'Room name': room, 'Length (ft)': '10', 'Width (ft)': '12' });
    yield button(sheet(page), 'Done');
  }
  for (const tile of ['Slate Grey', 'Statuario White']) yield* [button(page, 'Add product'), row(sheet(page), tile)];
  yield* [button(page, 'Save'), button(page, 'Edit project'), row(page, 'Balcony'), button(sheet(page), 'Remove area')];
  yield* [button(page, 'Remove Slate Grey'), button(page, 'Save'), button(page, 'Schedule follow-up'), button(sheet(page), 'Save')];
  yield* [button(page, 'Delete project'), button(question(page), 'Delete')];
});

compareTaps('products, the calculator, and losing a project', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await signIn(page, shop.owner);
  yield* [button(page, /Active project/), row(page, 'Kitchen'), button(page, 'Delete project'), button(question(page), 'Mark as lost')];
  yield* [button(question(page), 'Cancel follow-up'), tab(page, 'More'), row(page, 'Products'), button(page, 'Add product')];
  await fill(page, { Name: 'Slate Grey', Code: 'SW-6060', ...PACKING });
  yield* [button(page, 'Gallery'), button(page, 'Save'), button(question(page), 'Save anyway'), row(page, 'Slate Grey')];
  yield* [button(page, 'Delete product'), button(question(page), 'Delete'), button(page, 'Back'), row(page, 'Calculator')];
  yield* [button(page, 'Choose a product'), row(sheet(page), 'Statuario White'), radio(page, 'sq m')];
  await fill(page, { 'Area (sq m)': '20' });
  yield* [button(page, 'Add to quotation'), button(page, 'Choose a customer')];
  await fill(page, { 'Search by name or phone': 'Zoya' });
  yield button(sheet(page), 'Add customer');
});
