// A phone that runs the app's real services, on a network, a clock and a storage that a test controls.
import { randomUUID } from 'node:crypto';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { Write } from '../../domain/writes';
import { createServices, type Services } from '../../services/createServices';
import type { DeviceAdapters, BrowserTabMessage, Tokens } from '../../services/DeviceAdapters';
import { RefusedWriteActions } from '../../services/queue/RefusedWriteActions';
import { partitionQueue, type RefusedWrite } from '../../services/queue/partitionQueue';
import type { UserData } from '../../services/session/UserData';
import type { ApiUser } from '../support/ApiUser';
import { seededRandom } from '../support/seededRandom';
import { AndroidStorage, MB } from './AndroidStorage';

export interface SeenCall {
  method: string;
  path: string;
  body?: Record<string, unknown>;
  headers: Record<string, string>;
}

/** Stands between the device and the server. `send` makes the real request, and may be called any number of times. */
export type Interference = (call: SeenCall, send: (headers?: Record<string, string>) => Promise<Response>) => Promise<Response>;

export const lost = (): Promise<never> => Promise.reject(new TypeError('Network request failed'));
export const answered = async (status: number, code: string): Promise<Response> =>
  Response.json({ code, message: code, source: 'tile-sales' }, { status });
export const answeredByGateway = async (status: number, code: string): Promise<Response> =>
  Response.json({ code, message: code }, { status });

/** What a restart keeps, and what the tabs of one browser share. */
export class DeviceStorage {
  readonly storage = new AndroidStorage(200 * MB);
  tokens: Tokens | null = null;
  readonly tabs = new Map<TestDevice, (message: BrowserTabMessage) => void>();
}

const nextTurn = (): Promise<void> => new Promise(resolve => setImmediate(resolve));
const GIVE_UP_MS = 120_000;
const NEVER = new Promise<never>(() => undefined);

export class TestDevice {
  services!: Services;
  online = true;
  /** The true time. */
  time = (): number => Date.now();
  clockErrorMs = 0;
  /** Called before each use of the storage or the keychain. It throws to make that use fail. */
  beforeStorage = (_operation: string): void => undefined;
  interfere: Interference = (_call, send) => send();
  /** The app is killed when it has touched the storage or the network this many more times. */
  operationsUntilKill = Infinity;
  calls: SeenCall[] = [];
  /** Timers fire only when a test says so. */
  readonly timers = new Set<{ delayMs: number; call: () => void }>();
  readonly listeners: { connectivity?: (connected: boolean) => void; foreground?: (inFront: boolean) => void } = {};
  private readonly delays = seededRandom(1);
  private appRun = { isOver: true, end: () => undefined as void, ended: Promise.resolve() };

  constructor(readonly stored = new DeviceStorage()) {}

  static async of(person: ApiUser, stored?: DeviceStorage): Promise<TestDevice> {
    const device = new TestDevice(stored);
    await device.launch();
    await device.signIn(person);
    return device;
  }

  get isRunning(): boolean {
    return !this.appRun.isOver;
  }

  get phase(): string {
    return this.services.session.state.getState().phase;
  }

  get userData(): UserData {
    return this.services.session.current;
  }

  get localRecords(): LocalRecords {
    return this.services.localRecords.getState();
  }

  get syncState() {
    return this.services.syncState.getState();
  }

  get needsAttention(): RefusedWrite[] {
    return partitionQueue(this.userData.queue.entries).needsAttention;
  }

  get refusedWriteActions(): RefusedWriteActions {
    return new RefusedWriteActions(this.userData);
  }

  get notices() {
    return this.userData.notices.unread.getState();
  }

  now(): number {
    return this.time() + this.clockErrorMs;
  }

  /** Starts the app, killing it first if it is running. */
  async launch(): Promise<void> {
    this.kill();
    const appRun = (this.appRun = { ...this.appRun, isOver: false });
    appRun.ended = new Promise(resolve => (appRun.end = resolve));
    this.services = createServices(this.adapters());
    await this.whileAlive(this.services.start());
  }

  kill(): void {
    this.appRun.isOver = true;
    this.appRun.end();
    this.operationsUntilKill = Infinity;
    this.timers.clear();
    this.stored.tabs.delete(this);
  }

  /** Resolves with false if the app is killed first. */
  whileAlive(work: Promise<unknown>): Promise<boolean> {
    return Promise.race([work.then(() => true), this.appRun.ended.then(() => false)]);
  }

  /** For what the app does by itself, with nothing to await. */
  async until(holds: () => boolean): Promise<void> {
    for (const end = Date.now() + GIVE_UP_MS; !holds(); await nextTurn()) if (Date.now() > end) throw new Error(`Never held: ${holds}`);
  }

  async signIn({ serverUrl, email, password }: ApiUser): Promise<void> {
    await this.services.session.signIn(serverUrl, { email, password });
    await this.sync();
  }

  async sync(): Promise<void> {
    await this.whileAlive(this.services.syncNow());
  }

  /** Goes online if need be, and syncs. */
  async reconnect(): Promise<void> {
    this.online = true;
    await this.sync();
  }

  save(...writes: Write[]): Promise<void> {
    return this.userData.save(writes);
  }

  async create(kind: Write['kind'], body: object): Promise<string> {
    const id = randomUUID();
    await this.save({ kind, action: 'create', id, body } as Write);
    return id;
  }

  private adapters(): DeviceAdapters {
    const { stored, appRun } = this;
    const isDead = (): boolean => {
      if (!appRun.isOver && this.operationsUntilKill-- <= 0) this.kill();
      return appRun.isOver;
    };
    const delay = async (): Promise<void> => {
      for (let turns = this.delays.below(4); turns > 0; turns--) await nextTurn();
    };
    // Each call starts and answers after its own delay, so calls made together finish out of order. A kill can fall on either side.
    const operation =
      (act: (...args: never[]) => unknown) =>
      async (...args: never[]) => {
        await delay();
        if (isDead()) return NEVER;
        const result = await Promise.resolve(act(...args)).catch(error => (appRun.isOver ? NEVER : Promise.reject(error)));
        await delay();
        return isDead() ? NEVER : result;
      };
    const storageOperation = (name: string, act: (...args: never[]) => unknown) =>
      operation((...args) => {
        this.beforeStorage(name);
        return act(...args);
      });
    const listen = (name: keyof TestDevice['listeners']) => listener => {
      this.listeners[name] = listener;
      return () => delete this.listeners[name];
    };
    const { storage } = stored;
    return {
      pageOrigin: null,
      fetch: operation((address, request) => this.request(address, request)),
      storage: Object.fromEntries(
        ['keys', 'getMany', 'set', 'removeMany'].map(name => [name, storageOperation(name, storage[name].bind(storage))])
      ),
      tokenStorage: {
        // A keychain gives a new object from every read.
        read: storageOperation('readTokens', () => structuredClone(stored.tokens)),
        write: storageOperation('writeTokens', tokens => (stored.tokens = structuredClone(tokens))),
        clear: storageOperation('clearTokens', () => (stored.tokens = null)),
      },
      clock: {
        now: () => this.now(),
        after: (delayMs, call) => {
          const timer = { delayMs, call };
          this.timers.add(timer);
          return () => this.timers.delete(timer);
        },
      },
      tabs: {
        broadcast: message => stored.tabs.forEach((listener, tab) => tab !== this && setImmediate(listener, message)),
        listen: listener => {
          stored.tabs.set(this, listener);
          return () => stored.tabs.delete(this);
        },
      },
      onConnectivity: listen('connectivity'),
      onForeground: listen('foreground'),
    };
  }

  private request(address: string, request: RequestInit): Promise<Response> {
    if (!this.online) return lost();
    const { pathname, search } = new URL(address);
    const call = {
      method: request.method,
      path: pathname + search,
      body: request.body && JSON.parse(request.body),
      headers: request.headers,
    };
    this.calls.push(call);
    const aborted = new Promise<never>((_resolve, reject) => request.signal.addEventListener('abort', () => reject(new Error('Aborted'))));
    const send = headers => fetch(address, { ...request, headers: { ...request.headers, ...headers } });
    return Promise.race([this.interfere(call, send), aborted]);
  }
}
