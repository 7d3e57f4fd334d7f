import { randomUUID } from 'node:crypto';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, RefreshControl, Share } from 'react-native';
import { appLinkFor, readAccountLink } from '../../domain/accountLinks';
import { uniqueEmail } from '../support/openShop';
import { phone } from './fakePhone';
import { setConnected, startApp, withServer } from './startApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const backend = withServer();
const linkListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

// A handler's promise is not awaited: it may be waiting for the answer to a dialog.
const tap = element => act(async () => void fireEvent.press(element));
const press = async (name: string) => tap(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const openLink = (url: string) => act(async () => linkListeners.forEach(listener => listener({ url })));
const inviteLink = async ({ owner }) =>
  (await owner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('kiran'), role: 'sales' })).link;

async function joinAsKiran() {
  await screen.findByText('Join Kaveri Tiles');
  expect(screen.getByText(backend.server.url)).toBeOnTheScreen();
  await type('Your name', 'Kiran Das');
  await type('Password', 'a-fresh-password');
  await press('Create account');
  await screen.findByRole('button', { name: '0 Accepted' });
}

test('sign-in takes a server address, and says what is wrong with one', async () => {
  const { priya } = await backend.openShop();
  await startApp();
  await type('E-mail', priya.email);
  await type('Password', priya.password);
  await type('Server address', 'our shop');
  await press('Sign in');
  await screen.findByText('Server address must look like https://tiles.example.com');

  await type('Server address', ` ${backend.server.url}/app/ `);
  await setConnected(false);
  await press('Sign in');
  await screen.findByText(`${backend.server.url} did not answer`, { exact: false });

  await setConnected(true);
  await press('Sign in');
  await screen.findByRole('button', { name: '0 Accepted' });
  expect([...phone.keychain.values()].map(({ password }) => JSON.parse(password))).toMatchObject([{ serverUrl: backend.server.url }]);
});

test('an app link that starts the app leads to the invite, and fills in the server address', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(appLinkFor(readAccountLink(await inviteLink(await backend.openShop()))));
  await startApp();
  await joinAsKiran();
  await tap(screen.getByRole('tab', { name: 'More' }));
  await press('Sign out');
  await tap((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(backend.server.url);
});

test('an app link that reaches a signed-in app asks first, each time', async () => {
  const shop = await backend.openShop();
  const link = appLinkFor(readAccountLink(await inviteLink(shop)));
  await startApp(shop.priya);
  await openLink(link);
  await press('Cancel');
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  await openLink(link);
  await press('Open link');
  await joinAsKiran();
});

test('a whole message can be pasted in place of a link', async () => {
  const link = await inviteLink(await backend.openShop());
  await startApp();
  await press('Paste an invite link');
  await type('Link', link.split('?')[0]);
  await press('Continue');
  await screen.findByText(/^Link must be the whole address/);
  await type('Link', `Join Kaveri Tiles on Tile Sales: ${link}`);
  await press('Continue');
  await joinAsKiran();
});

test('an invite goes to the share sheet or the clipboard', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await startApp((await backend.openShop()).owner);
  await tap(screen.getByRole('tab', { name: 'More' }));
  await press('Team');
  await press('Invite someone');
  await type('E-mail', uniqueEmail('kiran'));
  await press('Create invite link');
  const link = (await screen.findByText(/token=/)).props.children;
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `Join Kaveri Tiles on Tile Sales: ${link}` });
  await press('Copy link');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(link);
});

test('pulling the dashboard refreshes its tiles and its chart', async () => {
  const { owner, priya } = await backend.openShop();
  await startApp(owner);
  await screen.findByRole('button', { name: '0 Accepted' });
  const sent = await priya.share(await priya.addQuotation(await priya.addCustomer(), await owner.addProduct(), { discountPercent: 10 }));
  await priya.call('PATCH', `/quotations/${sent.id}`, { status: 'accepted' });
  await priya.addCustomer();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByRole('button', { name: '₹16,992.00 Accepted value' });
  await screen.findByRole('button', { name: '1 Open inquiries' });
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));

  // The chart starts timers that outlive it.
  jest.useFakeTimers();
  fireEvent(screen.getByRole('img', { name: /₹16,992\.00$/ }), 'layout', { nativeEvent: { layout: { width: 324 } } });
  jest.useRealTimers();
  expect(screen.getByText('20K')).toBeOnTheScreen();
});
