// The whole app under a jest-expo preset, against a real server.
import { act, cleanupAsync, configure, renderAsync, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import App from '../../App';
import type { Services } from '../../services/createServices';
import { acquireServices } from '../../services/deviceServices';
import type { Colleague } from '../support/Colleague';
import { openShop, type Shop } from '../support/openShop';
import { setPhoneZoneToNoon } from '../support/phoneZone';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { phone } from './fakePhone';

configure({ asyncUtilTimeout: 60_000 });
beforeEach(() => {
  setPhoneZoneToNoon();
  // A real server and real timers update the app at moments that no act() can enclose. Tests wait with findBy and waitFor.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Call at the top of a test file: one server for the file, and `openShop()` for a business of each test's own. */
export function withServer(): { readonly server: ServerProcess; openShop(): Promise<Shop> } {
  let server: ServerProcess;
  beforeAll(async () => void (server = await startServerProcess()));
  afterAll(() => server.dispose());
  return {
    get server() {
      return server;
    },
    openShop: () => openShop(server),
  };
}

/** The services of the app that is running. */
export function runningServices(): Services {
  const { services, release } = acquireServices();
  release();
  return services;
}

export const syncNow = (): Promise<void> => act(() => runningServices().syncNow());

/** Launches the app on the phone as it stands. With a person, signs them in and waits for the tabs. */
export async function startApp(person?: Colleague): Promise<void> {
  await renderAsync(<App />);
  const acquired = acquireServices();
  await act(() => acquired.started);
  acquired.release();
  if (!person) return;
  await act(() => runningServices().session.signIn(person.serverUrl, { email: person.email, password: person.password }));
  await syncNow();
  await screen.findByRole('tab', { name: /^More/ });
}

export async function closeApp(): Promise<void> {
  const services = runningServices();
  await cleanupAsync();
  await services.session.suspend();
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
    for (const listener of [...phone.appStateListeners]) listener(state);
  });
