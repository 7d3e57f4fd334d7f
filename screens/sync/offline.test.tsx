import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from '../../tests/phone/fakePhone';
import { press, restartApp, runningServices, setAppState, setConnected, startApp, syncNow, withServer } from '../../tests/phone/startApp';
import { walkIn } from '../../tests/sync/writes';

const backend = withServer();

test('a walk-in saved offline outlives a restart, is refused on reconnect, and goes through once fixed', async () => {
  const { priya, rahul } = await backend.openShop();
  await startApp(priya);
  expect([...phone.keychain.values()]).toMatchObject([{ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }]);
  await setConnected(false);
  await press('tab', /^Customers/);
  await press('button', 'Add customer');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Farah Khan');
  fireEvent.changeText(screen.getByLabelText('Phone'), '98450 12345');
  await press('button', 'Save');
  await screen.findByText('Offline · 2 changes waiting');

  await restartApp();
  await screen.findByText('Offline · 2 changes waiting');
  await rahul.addCustomer({ phone: '98450 12345' });
  await setConnected(true);
  await press('button', '1 change needs attention');
  await press('button', 'Fix: Farah Khan');
  fireEvent.changeText(await screen.findByLabelText('Phone'), '98450 54321');
  await press('button', 'Save');
  await screen.findByText('Everything is synced');
  expect(await priya.list('/customers')).toMatchObject([{ name: 'Farah Khan', phone: '98450 54321' }]);
}, 120_000);

test('R11: work assigned while the app is in the background is told on its return', async () => {
  const { owner, priya } = await backend.openShop();
  await startApp(priya);
  await setAppState('background');
  await owner.addCustomer({ name: 'Vikram Shah', assignedUserId: priya.id });
  await syncNow();
  await setAppState('active');
  expect(await screen.findByText('Vikram Shah is now your customer.')).toBeTruthy();
});

test('tabs that are out of view fetch nothing after a save, and each catches up when it is opened', async () => {
  const { priya } = await backend.openShop();
  await priya.addCustomer();
  const requestOfTab = { Dashboard: /^GET \/dashboard/, Quotations: /^GET \/quotations/, Customers: /^GET .*\/timeline/ };
  const fetched = (tab: string) => waitFor(() => expect(phone.requests).toContainEqual(expect.stringMatching(requestOfTab[tab])));
  await startApp(priya);
  for (const tab of Object.keys(requestOfTab)) {
    await press('tab', new RegExp(`^${tab}`));
    if (tab === 'Customers') await press('button', /Anita Rao/);
    await fetched(tab);
  }
  await press('tab', /^More/);
  await syncNow();
  phone.requests.length = 0;
  await act(() => runningServices().session.current.save(walkIn()));
  await syncNow();
  expect(await priya.list('/customers')).toHaveLength(2);
  expect(phone.requests.filter(request => /^GET (?!\/sync)/.test(request))).toEqual([]);

  for (const tab of Object.keys(requestOfTab)) {
    await press('tab', new RegExp(`^${tab}`));
    await fetched(tab);
  }
});
