import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { systemClock } from '../utils/Clock';
import { createServices, type Services } from './createServices';
import type { DeviceAdapters } from './DeviceAdapters';
import { discardPdfs } from './pdf/pdfOutput';
import { attachReminders } from './reminders/attachReminders';
import type { Reminders } from './reminders/Reminders';
import { platformStorage } from './storage/platformStorage';

const deviceAdapters = (): DeviceAdapters => ({
  ...platformStorage(),
  fetch: (address, request) => fetch(address, request),
  clock: systemClock,
  onConnectivity(listener) {
    // Left on, NetInfo polls an outside host, and calls a shop network without internet unreachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
});

export interface DeviceServices extends Services {
  reminders: Reminders;
}

export interface AcquiredServices {
  services: DeviceServices;
  /** Resolves once the stored session has been read, and its cache opened. */
  started: Promise<void>;
  release(): void;
}

let running: { services: DeviceServices; started: Promise<void>; holders: number } | null = null;

/** The app and its background task can share a process, and must then share one queue. The last to let go stops it. */
export function acquireServices(): AcquiredServices {
  if (!running) {
    const core = createServices(deviceAdapters());
    const services = { ...core, reminders: attachReminders(core) };
    core.session.state.subscribe(({ phase }) => (phase === 'signedOut' || phase === 'accessRemoved') && discardPdfs());
    running = { services, started: services.start(), holders: 0 };
  }
  const held = running;
  held.holders += 1;
  return {
    ...held,
    release() {
      held.holders -= 1;
      if (held.holders > 0) return;
      running = null;
      void held.services.stop();
    },
  };
}
