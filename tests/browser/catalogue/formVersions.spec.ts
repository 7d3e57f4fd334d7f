import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openQuotation } from '../support/quotations';
import { button, fill, openCustomer, openFromMore, row, syncAfter } from './catalogueSteps';

const FORMS = {
  customers: {
    async open(page) {
      await openCustomer(page, 'Anita Rao');
      await button(page, 'Edit customer').click();
    },
    typed: { Notes: 'Wants matt' },
    mine: { notes: 'Wants matt' },
    theirs: { notes: 'Pays by cheque', source: 'Architect' },
  },
  projects: {
    async open(page) {
      await openCustomer(page, 'Anita Rao');
      await row(page, 'Kitchen').click();
      await button(page, 'Edit project').click();
    },
    typed: { Name: 'Kitchen and hall' },
    mine: { name: 'Kitchen and hall' },
    theirs: { siteAddress: '12 Lake Road' },
  },
  products: {
    async open(page) {
      await openFromMore(page, 'Products');
      await row(page, 'Statuario White').click();
    },
    typed: { Finish: 'Matt' },
    mine: { finish: 'Matt' },
    theirs: { rate: '1200.00' },
  },
  quotations: {
    async open(page) {
      await openQuotation(page);
      await button(page, 'Edit').click();
    },
    typed: { 'Discount %': '5' },
    mine: { discountPercent: '5' },
    theirs: { hideNames: true },
  },
};

for (const [kind, { open, typed, mine, theirs }] of Object.entries(FORMS)) {
  test(`${kind}: a form sends its changed fields with the version that it opened on, though a newer one has synced`, async ({
    page,
    shop: { owner },
  }) => {
    const anita = await owner.addCustomer();
    await Promise.all([owner.addProject(anita), owner.addQuotation(anita, await owner.addProduct())]);
    const [opened] = await owner.list(`/${kind}`);
    const path = `/${kind}/${opened.id}`;
    await signIn(page, owner);
    await open(page);
    await fill(page, typed);
    await syncAfter(page, () => owner.item('PATCH', path, theirs));

    const answered = page.waitForResponse(answer => answer.request().method() === 'PATCH');
    await button(page, /^Save( draft)?$/).click();
    const answer = await answered;
    expect(answer.request().postDataJSON()).toMatchObject({ ...mine, updatedAt: opened.updatedAt });
    expect(await answer.json()).toMatchObject({ conflict: true, item: { ...theirs, ...mine } });
  });
}
