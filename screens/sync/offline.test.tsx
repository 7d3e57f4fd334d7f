import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../../tests/phone/fakePhone';
import { restartApp, setAppState, setConnected, startApp, syncNow, withServer } from '../../tests/phone/startApp';

const backend = withServer();
const press = async (role: string, name: string | RegExp) => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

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
