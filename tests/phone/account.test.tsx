import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform, RefreshControl, Share } from 'react-native';
import { appLinkFor, readAccountLink } from '../../domain/accountLinks';
import { userStorage } from '../../services/storage/userStorage';
import { uniqueEmail } from '../support/openShop';
import { runBackgroundTasks } from './fakeNotifications';
import { phone } from './fakePhone';
import { passTime } from './phoneClock';
import { addWalkIn, closeApp, press, sendToBackground, restartApp, setConnected, startApp, syncNow, type, withServer } from './startApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const backend = withServer();
afterEach(() => void (globalThis.__DEV__ = true));

const openLink = (url: string) => act(async () => phone.linkListeners.forEach(listener => listener({ url })));
const inviteLink = async ({ owner }) =>
  (await owner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('kiran'), role: 'sales' })).link;

async function joinAsKiran() {
  await screen.findByText('Join Kaveri Tiles');
  expect(screen.getByText(backend.server.url)).toBeOnTheScreen();
  await type('Your name', 'Kiran Das');
  await type('Password', 'a-fresh-password');
  await press('button', 'Create account');
  await screen.findByRole('button', { name: '0 Accepted' });
}

test('sign-in takes a server address, and says what is wrong with one', async () => {
  const { priya } = await backend.openShop();
  await startApp();
  await type('E-mail', priya.email);
  await type('Password', priya.password);
  await type('Server address', 'our shop');
  await press('button', 'Sign in');
  await screen.findByText('Server address must look like https://tiles.example.com');

  await type('Server address', ` ${backend.server.url}/app/ `);
  await setConnected(false);
  await press('button', 'Sign in');
  await screen.findByText(`${backend.server.url} did not answer`, { exact: false });

  await setConnected(true);
  await press('button', 'Sign in');
  await screen.findByRole('button', { name: '0 Accepted' });
  expect([...phone.keychain.values()].map(({ password }) => JSON.parse(password))).toMatchObject([{ serverUrl: backend.server.url }]);
});

test('a release build says that a plain-HTTP address needs HTTPS, where the phone would block it', async () => {
  const { priya } = await backend.openShop();
  await startApp();
  await type('E-mail', priya.email);
  await type('Password', priya.password);
  // With no signal, nothing leaves the test.
  await setConnected(false);
  globalThis.__DEV__ = false;
  await type('Server address', 'http://tiles.example.com');
  await press('button', 'Sign in');
  await screen.findByText(/only to a secure address, and http:..tiles.example.com is not one/);

  await setConnected(true);
  await type('Server address', backend.server.url);
  await press('button', 'Sign in');
  if (Platform.OS === 'android') await screen.findByText(`${backend.server.url} is not one`, { exact: false });
  else await screen.findByRole('tab', { name: 'More' });
});

test('after more than 15 minutes away, a start refreshes the token once and opens the lists', async () => {
  const { priya } = await backend.openShop();
  await startApp(priya);
  await closeApp();
  await passTime(20 * 60_000);
  await priya.addCustomer({ name: 'Vikram Shah' });
  await startApp();
  await press('tab', 'Customers');
  await screen.findByText('Vikram Shah');
  expect(phone.requests.filter(request => request.includes('/auth/'))).toEqual(['POST /auth/login', 'POST /auth/refresh']);
});

test('a gateway’s 401 and a damaged saved form sign nobody out, and the queued work is sent afterwards', async () => {
  const quiet = jest.spyOn(console, 'log').mockImplementation();
  const { priya } = await backend.openShop();
  await startApp(priya);
  phone.gatewayStatus = 401;
  await addWalkIn('Vikram Shah', '098450 12345');
  await sendToBackground();
  await passTime(20 * 60_000);
  expect(await runBackgroundTasks()).toHaveLength(1);
  await closeApp();
  await userStorage(phone.storage, priya.id, 'drafts').set('note', '{"half');
  await startApp();
  await syncNow();
  await press('tab', 'Customers');
  await screen.findByText('Vikram Shah');
  expect(await priya.list('/customers')).toEqual([]);

  phone.gatewayStatus = null;
  await syncNow();
  expect(await priya.list('/customers')).toMatchObject([{ name: 'Vikram Shah' }]);
  quiet.mockRestore();
});

test('an app link that starts the app is acted on until it is used, fills in the server address, and never comes back', async () => {
  phone.launchLink = appLinkFor(readAccountLink(await inviteLink(await backend.openShop())));
  await startApp();
  await screen.findByText('Join Kaveri Tiles');
  await restartApp();
  await joinAsKiran();
  await restartApp();
  await syncNow();
  expect(screen.queryByText('Sign out and open this link?')).toBeNull();
  expect(phone.storage.text).not.toContain(readAccountLink(phone.launchLink).token);
  await press('tab', 'More');
  await press('button', 'Sign out');
  await screen.findByText('Sign out?');
  await press('button', 'Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(backend.server.url);

  phone.requests.length = 0;
  await restartApp();
  await waitFor(() => expect(phone.requests).toContain('POST /auth/inspect-link'));
  await press('button', 'Paste an invite link');
  await type('Link', await inviteLink(await backend.openShop()));
  expect(screen.queryByText('This link does not work')).toBeNull();
});

test('an app link that starts a signed-in app asks once', async () => {
  const shop = await backend.openShop();
  await startApp(shop.priya);
  phone.launchLink = appLinkFor(readAccountLink(await inviteLink(shop)));
  await restartApp();
  await screen.findByText('Sign out and open this link?');
  await press('button', 'Cancel');
  await restartApp();
  await syncNow();
  expect(screen.queryByText('Sign out and open this link?')).toBeNull();
});

test('an app link that reaches a signed-in app asks first, each time', async () => {
  const shop = await backend.openShop();
  const link = appLinkFor(readAccountLink(await inviteLink(shop)));
  await startApp(shop.priya);
  await openLink(link);
  await press('button', 'Cancel');
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  await openLink(link);
  await press('button', 'Open link');
  await joinAsKiran();
});

test('a whole message can be pasted in place of a link', async () => {
  const link = await inviteLink(await backend.openShop());
  await startApp();
  await press('button', 'Paste an invite link');
  await type('Link', link.split('?')[0]);
  await press('button', 'Continue');
  await screen.findByText(/^Link must be the whole address/);
  await type('Link', `Join Kaveri Tiles on Tile Sales: ${link}`);
  await press('button', 'Continue');
  await joinAsKiran();
});

test('an invite goes to the share sheet or the clipboard', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await startApp((await backend.openShop()).owner);
  await press('tab', 'More');
  await press('button', 'Team');
  await press('button', 'Invite someone');
  await type('E-mail', uniqueEmail('kiran'));
  await press('button', 'Create invite link');
  const link = (await screen.findByText(/token=/)).props.children;
  await press('button', 'Share');
  expect(share).toHaveBeenCalledWith({ message: `Join Kaveri Tiles on Tile Sales: ${link}` });
  await press('button', 'Copy link');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(link);
});

test('pulling the dashboard refreshes its tiles and its chart', async () => {
  const { owner, priya } = await backend.openShop();
  await startApp(owner);
  await screen.findByRole('button', { name: '0 Accepted' });
  const sent = await priya.share(await priya.addQuotation(await priya.addCustomer(), await owner.addProduct(), { discountPercent: 10 }));
  await priya.call('PATCH', `/quotations/${sent.id}`, { status: 'accepted' });
  await priya.addCustomer();

  // The hidden tabs have theirs too.
  const pull = () => within(screen.getByTestId('tab-scene')).UNSAFE_getByType(RefreshControl);
  fireEvent(pull(), 'refresh');
  await screen.findByRole('button', { name: '₹16,992.00 Accepted value' });
  await screen.findByRole('button', { name: '1 Open inquiries' });
  await waitFor(() => expect(pull().props.refreshing).toBe(false));

  // The chart starts timers that outlive it.
  jest.useFakeTimers();
  fireEvent(screen.getByRole('img', { name: /₹16,992\.00$/ }), 'layout', { nativeEvent: { layout: { width: 324 } } });
  jest.useRealTimers();
  expect(screen.getByText('20K')).toBeOnTheScreen();
});
