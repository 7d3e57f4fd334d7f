import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { declineFollowUp, openQuotation, shareHtml, shown } from '../support/quotations';

test('Acceptance check 6: sharing a draft makes it Sent, sets sentAt and logs a share', async ({ page, shop: { owner, priya } }) => {
  const { id } = await priya.addQuotation(await priya.addCustomer(), await owner.addProduct());
  const sharers = async () =>
    (await owner.list('/activities', { entityId: id })).filter(entry => entry.action === 'share').map(entry => entry.userId);
  await signIn(page, priya);
  await openQuotation(page);
  await expect(shown(page, 'Draft')).toBeVisible();

  await shareHtml(page);
  await declineFollowUp(page);
  await expect(shown(page, 'Sent')).toBeVisible();
  const sent = await owner.item('GET', `/quotations/${id}`);
  expect(sent).toMatchObject({ status: 'sent', sentAt: expect.stringMatching(/^\d{4}-.*Z$/) });
  expect(await sharers()).toEqual([priya.id]);

  await shareHtml(page);
  expect(await owner.item('GET', `/quotations/${id}`)).toMatchObject({ sentAt: sent.sentAt });
  expect(await sharers()).toEqual([priya.id, priya.id]);
});
