// The whole app under a jest-expo preset, against a real server.
import { act, cleanupAsync, configure, fireEvent, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import App from '../../App';
import { acquireServices, type DeviceServices } from '../../services/deviceServices';
import type { ApiUser } from '../support/ApiUser';
import { openShop, type Shop } from '../support/openShop';
import { setPhoneZoneToNoon } from '../support/phoneZone';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { clearAppMemory } from './appMemory';
import { phoneSystem } from './fakeNotifications';
import { phone } from './fakePhone';
import { serverClockSettings } from './phoneClock';

configure({ asyncUtilTimeout: 60_000 });
beforeEach(() => {
  setPhoneZoneToNoon();
  // A real server and real timers update the app at moments that no act() can enclose. Tests wait with findBy and waitFor.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let startedServices: DeviceServices | undefined;
// Or the app's last calls would reach the next test's phone.
afterEach(closeApp);

/** Call at the top of a test file: one server for the file, on the phone's clock, and `openShop()` for a business of each test's own. */
export function withServer(): { readonly server: ServerProcess; openShop(): Promise<Shop> } {
  let server: ServerProcess;
  beforeAll(async () => void (server = await startServerProcess({ env: serverClockSettings() })));
  afterAll(() => server.dispose());
  return {
    get server() {
      return server;
    },
    openShop: () => openShop(server),
  };
}

/** The services of the app that is running. */
export function runningServices(): DeviceServices {
  const { services, release } = acquireServices();
  release();
  return services;
}

export const syncNow = (): Promise<void> => act(() => runningServices().syncNow());

/** Launches the app on the phone as it stands. With a person, signs them in and waits for the tabs. */
export async function startApp(person?: ApiUser): Promise<void> {
  AppState.currentState = 'active';
  phoneSystem.notifications.app = 'foreground';
  await renderAsync(<App />);
  const acquired = acquireServices();
  startedServices = acquired.services;
  await act(() => acquired.started);
  acquired.release();
  if (!person) return;
  await act(() => runningServices().session.signIn(person.serverUrl, { email: person.email, password: person.password }));
  await syncNow();
  await screen.findByRole('tab', { name: /^More/ });
}

/** Ends the app's process, if it is running. */
export async function closeApp(): Promise<void> {
  if (!startedServices) return;
  const { session, reminders } = startedServices;
  startedServices = undefined;
  await cleanupAsync();
  await Promise.all([session.suspend(), reminders.reconcile()]);
  clearAppMemory();
  phoneSystem.notifications.kill();
}

/** On Android this also ends the app, since a background task can start it again there. On iOS it cannot. */
export async function sendToBackground(): Promise<void> {
  await setAppState('background');
  await runningServices().reminders.reconcile();
  if (Platform.OS === 'android') await closeApp();
}

export async function restartApp(): Promise<void> {
  await closeApp();
  await startApp();
}

export const setConnected = (isConnected: boolean): Promise<void> =>
  act(async () => {
    phone.isConnected = isConnected;
    for (const listener of phone.connectivityListeners) listener({ isConnected });
  });

export const setAppState = (state: AppStateStatus): Promise<void> =>
  act(async () => {
    AppState.currentState = state;
    phoneSystem.notifications.app = state === 'background' ? 'background' : 'foreground';
    for (const listener of [...phone.appStateListeners]) listener(state);
  });

/** The handler's promise is not awaited: it may be waiting for the answer to a dialog. */
export async function press(role: string, name: string | RegExp, scope = screen): Promise<void> {
  const target = (await scope.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

export const type = async (label: string, text: string): Promise<void> =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export async function addWalkIn(name: string, number: string) {
  await press('tab', 'Customers');
  await press('button', 'Add customer');
  await type('Name', name);
  await type('Phone', number);
  await press('button', 'Save');
  await waitFor(() => expect(screen.queryByLabelText('Phone')).not.toBeOnTheScreen());
}
