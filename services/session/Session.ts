import { createStore } from 'zustand/vanilla';
import type { SignInAnswer } from '../../domain/answers';
import { Refusal } from '../../domain/Refusal';
import type { AcceptInviteRequest, LinkDetails, SignInRequest } from '../../domain/requests/accountRequests';
import type { BusinessCreate } from '../../domain/requests/businessRequests';
import { callServer } from '../../repositories/api/callServer';
import { IdempotencyKeys } from '../../repositories/api/IdempotencyKeys';
import { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { StorageFailure } from '../../utils/failures';
import { parseStored } from '../../utils/parseStored';
import { serialRunner } from '../../utils/serialRunner';
import type { DeviceAdapters } from '../DeviceAdapters';
import { userStorage } from '../storage/userStorage';
import { AuthorizedClient, isDeactivation, type SignOutReason } from './AuthorizedClient';
import { reclaimUnsentWork, rememberWorkOwner } from './unsentWorkOwners';
import { UserData, type SharedStores } from './UserData';

export type SessionPhase = 'starting' | SignOutReason | 'needsSetup' | 'firstSync' | 'ready';

export interface SessionState {
  phase: SessionPhase;
  serverUrl: string | null;
  /** The storage failed at start-up. The phase stays 'starting' until `restore` gets through or the user signs out. */
  hasStartFailed: boolean;
}

interface StoredSession {
  serverUrl: string | null;
  user: { id: string; hasBusiness: boolean } | null;
  dismissal?: SignOutReason;
}

const KEY = 'current';
const NO_SESSION: StoredSession = { serverUrl: null, user: null };

const logFailure = (error: unknown): void => appLog.warn('The storage failed as a sign-in ended', error);

/** Who is signed in, and the opening and closing of their data. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ phase: 'starting', serverUrl: null, hasStartFailed: false }));
  current: UserData | null = null;
  private readonly namespace: NamespacedStorage;
  private readonly keys = new IdempotencyKeys();
  private readonly runInOrder = serialRunner();

  constructor(
    private readonly adapters: DeviceAdapters,
    private readonly stores: SharedStores
  ) {
    this.namespace = new NamespacedStorage(adapters.storage, 'session');
  }

  /** Takes up the stored session: at launch, and when another tab has changed it. Needs no connection. */
  restore(): Promise<void> {
    return this.runInOrder(async () => {
      const text = await this.namespace.get(KEY);
      // The keychain outlives an iOS reinstall; the rest of the storage does not.
      if (!text && !this.adapters.pageOrigin) await this.clearTokens();
      await this.enter(parseStored(text, NO_SESSION));
    }).catch((error: unknown) => {
      appLog.error('The stored session could not be opened', error);
      if (!this.current) this.state.setState({ phase: 'starting', hasStartFailed: true });
    });
  }

  readonly signIn = (serverUrl: string, request: SignInRequest): Promise<void> =>
    this.completeSignIn(serverUrl, this.post(serverUrl, '/auth/login', request));

  readonly acceptInvite = (serverUrl: string, request: AcceptInviteRequest): Promise<void> =>
    this.completeSignIn(
      serverUrl,
      this.keys.send({ method: 'POST', path: '/auth/accept-invite', body: request }, call => callServer(this.adapters, serverUrl, call))
    );

  readonly inspectLink = (serverUrl: string, token: string): Promise<LinkDetails> => this.post(serverUrl, '/auth/inspect-link', { token });

  readonly setUpBusiness = async (request: BusinessCreate): Promise<void> => {
    const userData = this.current;
    if (!userData) return;
    await userData.request({ method: 'POST', path: '/business', body: request }).catch((error: unknown) => {
      // 409: it exists already, made on another device or by a try whose answer was lost.
      if (!(error instanceof Refusal && error.status === 409)) throw error;
    });
    const { serverUrl } = this.state.getState();
    await this.runInOrder(() => this.change({ serverUrl, user: { id: userData.userId, hasBusiness: true } }));
  };

  readonly signOut = (): Promise<void> =>
    this.runInOrder(async () => {
      const tokens = await this.adapters.tokenStorage.read().catch(() => null);
      // Signing out works offline too: the token is then gone from the device, though the server has not been told.
      if (tokens) this.post(tokens.serverUrl, '/auth/logout', { refreshToken: tokens.refreshToken }).catch(() => undefined);
      // After a failed start, nothing is open that would clear its own cache.
      if (tokens && !this.current) await userStorage(this.adapters.storage, tokens.userId, 'cache').destroy().catch(logFailure);
      if (tokens) this.state.setState({ serverUrl: this.state.getState().serverUrl ?? tokens.serverUrl });
      await this.endSignIn('signedOut');
    });

  /** Stops all work and leaves everything stored. */
  suspend(): Promise<void> {
    return this.runInOrder(() => this.leave({ keepCache: true }));
  }

  private post<Answer>(serverUrl: string, path: string, body: object): Promise<Answer> {
    return callServer(this.adapters, serverUrl, { method: 'POST', path, body });
  }

  private async completeSignIn(serverUrl: string, answer: Promise<SignInAnswer>): Promise<void> {
    const { user, accessToken, refreshToken } = await answer.catch((error: unknown) => {
      if (isDeactivation(error) && !this.current) this.state.setState({ phase: 'accessRemoved' });
      throw error;
    });
    await this.runInOrder(async () => {
      const tokens = { serverUrl, userId: user.id, accessToken, refreshToken };
      await this.adapters.tokenStorage.write(tokens).catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
      await reclaimUnsentWork(this.adapters.storage, serverUrl, user);
      await this.change({ serverUrl, user: { id: user.id, hasBusiness: user.businessId !== null } });
    });
  }

  private async endSignIn(dismissal: SignOutReason): Promise<void> {
    this.state.setState({ phase: dismissal, hasStartFailed: false });
    const { serverUrl } = this.state.getState();
    const me = this.current?.records.state.getState().account?.me;
    if (me && serverUrl) await rememberWorkOwner(this.adapters.storage, serverUrl, me).catch(logFailure);
    await this.leave({ keepCache: false });
    await this.clearTokens();
    await this.change({ serverUrl, user: null, dismissal });
  }

  /** Tokens left behind open nothing, since the stored session names no user. */
  private clearTokens(): Promise<void> {
    return this.adapters.tokenStorage.clear().catch(logFailure);
  }

  private async change(session: StoredSession): Promise<void> {
    await this.namespace.set(KEY, JSON.stringify(session));
    this.adapters.tabs.broadcast({ about: 'session' });
    await this.enter(session);
  }

  private async enter({ user, dismissal = 'signedOut', ...stored }: StoredSession): Promise<void> {
    const serverUrl = this.adapters.pageOrigin ?? stored.serverUrl;
    if (this.current) this.state.setState({ phase: user ? 'starting' : dismissal });
    await this.leave({ keepCache: this.current?.userId === user?.id });
    if (!user) return this.state.setState({ phase: dismissal, serverUrl, hasStartFailed: false });

    const client = new AuthorizedClient(this.adapters, user.id, reason => {
      const ending = this.runInOrder(async () => (this.current === userData ? this.endSignIn(reason) : undefined));
      ending.catch((error: unknown) => appLog.error('The session could not be cleared', error));
    });
    const userData: UserData = new UserData(user.id, client, this.adapters, this.stores, () => this.state.setState({ phase: 'ready' }));
    try {
      if (user.hasBusiness) await userData.open({ isRetry: this.state.getState().hasStartFailed });
    } catch (error) {
      await userData.close({ keepCache: true });
      throw error;
    }
    this.current = userData;
    const phase = !user.hasBusiness ? 'needsSetup' : userData.view ? 'ready' : 'firstSync';
    this.state.setState({ phase, serverUrl, hasStartFailed: false });
    if (user.hasBusiness) userData.start();
  }

  private async leave({ keepCache }: { keepCache: boolean }): Promise<void> {
    const userData = this.current;
    this.current = null;
    await userData?.close({ keepCache });
  }
}
