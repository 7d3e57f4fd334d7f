// The whole app, offline, on the storage that release 0.1 left, with answers cached in that release's shapes.
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { withQuery } from '../../repositories/api/callServer';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { phone } from '../phone/fakePhone';
import { press, startApp } from '../phone/startApp';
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

test('a released device’s dashboard, quotation list and timeline open offline', async () => {
  const answers = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  answers.setQueryData(['remote', withQuery('/dashboard', { timeZone: phoneTimeZone() })], DASHBOARD);
  answers.setQueryData(['remote', '/quotations?order=newest&limit=30'], {
    items: [QUOTATION],
    nextCursor: null,
    removedIds: [],
    syncedAt: AT,
  });
  const remote = JSON.stringify({ buster: 'v1', timestamp: Date.now(), clientState: dehydrate(answers) });
  for (const [key, value] of Object.entries({ ...fixture.storage, [`v1/${fixture.userId}/cache/remote`]: remote }))
    await phone.storage.set(key, value);
  const tokens = { serverUrl: 'https://shop.example.com', userId: fixture.userId, accessToken: 'a', refreshToken: 'r' };
  phone.keychain.set('tile-sales-tokens', { username: fixture.userId, password: JSON.stringify(tokens) });
  phone.isConnected = false;
  await startApp();

  expect(await screen.findByLabelText(/18,880/)).toBeTruthy();
  await press('tab', /^Quotations/);
  expect(await screen.findByRole('button', { name: /Q-0042/ })).toBeTruthy();
  await press('tab', /^Customers/);
  await press('button', /Anita Rao/);
  expect(await screen.findAllByText(/Likes the grey/)).not.toHaveLength(0);
  expect(await screen.findAllByText(/^Scheduled/)).not.toHaveLength(0);
});
