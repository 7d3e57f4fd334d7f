// The whole app, offline, on the storage that release 0.1 left, with answers cached in that release's shapes.
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { withQuery } from '../../repositories/api/callServer';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { phone } from '../phone/fakePhone';
import { press, runningServices, startApp } from '../phone/startApp';
import fixture from './fixtures/device-v1.json';

const id = (number: number): string => `00000000-0000-4000-8000-00000000000${number}`;
const AT = '2026-11-02T07:00:00.000Z';

const DASHBOARD = {
  openInquiries: 1,
  noNextStep: 0,
  activeProjects: 1,
  quotationsThisMonth: { draft: 0, sent: 0, accepted: 0 },
  followUpsToday: 1,
  followUpsOverdue: 0,
  acceptedValueThisMonth: '0.00',
  acceptedByMonth: ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'].map(month => ({ month, value: '18880.00' })),
};

const QUOTATION = {
  ...{ id: id(9), businessId: id(0), customerId: id(2), projectId: null, parentId: null, number: 'Q-0042', version: 1, status: 'accepted' },
  ...{ hideImages: false, hideNames: false, discountPercent: '0', taxPercent: '18', lines: [], validUntil: '2026-11-17' },
  ...{ subtotal: '16000.00', discount: '0.00', tax: '2880.00', total: '18880.00' },
  ...{ createdBy: fixture.userId, createdAt: AT, updatedAt: AT, sentAt: AT, acceptedAt: AT },
  parties: {
    business: { name: 'Kaveri Tiles', phone: null, address: null, logoUrl: null, terms: '', currency: 'INR' },
    customer: { name: 'Anita Rao', phone: '9000000001', email: null, address: null },
    project: null,
  },
};

/** `more` is stored for the fixture's user, beside the fixture. */
async function startOfflineWith(more: Record<string, object>): Promise<void> {
  for (const [key, value] of Object.entries(fixture.storage)) await phone.storage.set(key, value);
  for (const [key, value] of Object.entries(more)) await phone.storage.set(`v1/${fixture.userId}/${key}`, JSON.stringify(value));
  const tokens = { serverUrl: 'https://shop.example.com', userId: fixture.userId, accessToken: 'a', refreshToken: 'r' };
  phone.keychain.set('tile-sales-tokens', { username: fixture.userId, password: JSON.stringify(tokens) });
  phone.isConnected = false;
  await startApp();
}

test('a released device’s dashboard, quotation list and timeline open offline', async () => {
  const answers = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  answers.setQueryData(['remote', withQuery('/dashboard', { timeZone: phoneTimeZone() })], DASHBOARD);
  answers.setQueryData(['remote', '/quotations?order=newest&limit=30'], {
    items: [QUOTATION],
    nextCursor: null,
    removedIds: [],
    syncedAt: AT,
  });
  const remote = { buster: 'v1', timestamp: Date.now(), clientState: dehydrate(answers) };
  await startOfflineWith({ 'cache/remote': remote });

  expect(await screen.findByLabelText(/18,880/)).toBeTruthy();
  await press('tab', /^Quotations/);
  expect(await screen.findByRole('button', { name: /Q-0042/ })).toBeTruthy();
  await press('tab', /^Customers/);
  await press('button', /Anita Rao/);
  expect(await screen.findAllByText(/Likes the grey/)).not.toHaveLength(0);
  expect(await screen.findAllByText(/^Call scheduled for/)).not.toHaveLength(0);
});

test('a released device’s unsent work is listed, with the refusal’s reason and what was typed', async () => {
  await startOfflineWith({});
  await press('button', /1 change needs attention/);
  expect(await screen.findByText(/^A colleague already has a customer/)).toBeTruthy();
  expect(screen.getByText(/Wants Italian marble/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send to owner: Farah Khan' })).toBeTruthy();
});

test('a contact that was half entered on a released device is saved with its outcome, note and chosen next step', async () => {
  const dueAt = new Date(Date.now() + 5 * 86_400_000).toISOString();
  await startOfflineWith({
    [`drafts/completion:${id(7)}`]: {
      result: 'interested',
      note: 'Half a note',
      step: { channel: 'visit', when: { kind: 'picked', at: dueAt } },
    },
    'drafts/contact-errand': { followUpId: id(7), startedAt: Date.now(), left: true },
  });
  expect(await screen.findByDisplayValue('Half a note')).toBeTruthy();
  await press('button', 'Save');
  const body = { result: 'interested', outcome: 'Half a note', next: { channel: 'visit', dueAt } };
  await waitFor(() => expect(runningServices().session.current.queue.entries.at(-1).write).toMatchObject({ id: id(7), body }));
});
