import { createStore } from 'zustand/vanilla';
import type { SignInAnswer } from '../../domain/answers';
import type { AcceptInviteRequest, LinkFacts, SignInRequest } from '../../domain/requests/accountRequests';
import type { BusinessCreate } from '../../domain/requests/businessRequests';
import { callServer } from '../../repositories/callServer';
import { Shelf } from '../../repositories/Shelf';
import { appLog } from '../../utils/appLog';
import { Refusal, StorageFailure } from '../../utils/failures';
import { takingTurns } from '../../utils/inTurn';
import type { DevicePorts } from '../DevicePorts';
import { Workspace, type SharedStores } from '../sync/Workspace';
import { isDeactivation, SignedInLine, type Dismissal } from './SignedInLine';

export type SessionPhase = 'starting' | Dismissal | 'needsSetup' | 'firstSync' | 'ready';

export interface SessionState {
  phase: SessionPhase;
  serverUrl: string | null;
}

interface StoredSession {
  serverUrl: string | null;
  user: { id: string; hasBusiness: boolean } | null;
  dismissal?: Dismissal;
}

const KEY = 'current';

/** Who is signed in, and the opening and closing of their workspace. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ phase: 'starting', serverUrl: null }));
  current: Workspace | null = null;
  private readonly shelf: Shelf;
  private readonly inTurn = takingTurns();

  constructor(
    private readonly ports: DevicePorts,
    private readonly stores: SharedStores
  ) {
    this.shelf = new Shelf(ports.storage, 'session');
  }

  /** Takes up the stored session: at launch, and when another tab has changed it. Needs no connection. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      const text = await this.shelf.get(KEY);
      // The keychain outlives an iOS reinstall; the rest of the storage does not.
      if (!text && !this.ports.pageOrigin) await this.ports.vault.clear();
      await this.enter(text ? (JSON.parse(text) as StoredSession) : { serverUrl: null, user: null });
    }).catch((error: unknown) => {
      appLog.error('The stored session could not be opened', error);
      this.state.setState({ phase: 'signedOut', serverUrl: this.ports.pageOrigin });
    });
  }

  readonly signIn = (serverUrl: string, request: SignInRequest): Promise<void> => this.admit(serverUrl, '/auth/login', request);

  readonly acceptInvite = (serverUrl: string, request: AcceptInviteRequest): Promise<void> =>
    this.admit(serverUrl, '/auth/accept-invite', request);

  readonly inspectLink = (serverUrl: string, token: string): Promise<LinkFacts> => this.post(serverUrl, '/auth/inspect-link', { token });

  readonly setUpBusiness = async (request: BusinessCreate): Promise<void> => {
    const workspace = this.current;
    if (!workspace) return;
    await workspace.ask({ method: 'POST', path: '/business', body: request }).catch((error: unknown) => {
      // 409: it exists already, made on another device or by a try whose answer was lost.
      if (!(error instanceof Refusal && error.status === 409)) throw error;
    });
    const { serverUrl } = this.state.getState();
    await this.inTurn(() => this.change({ serverUrl, user: { id: workspace.userId, hasBusiness: true } }));
  };

  readonly signOut = (): Promise<void> =>
    this.inTurn(async () => {
      const tokens = await this.ports.vault.read().catch(() => null);
      // Signing out works offline too: the token is then gone from the device, though the server has not heard.
      if (tokens) this.post(tokens.serverUrl, '/auth/logout', { refreshToken: tokens.refreshToken }).catch(() => undefined);
      await this.dismiss('signedOut');
    });

  /** Stops all work and leaves everything stored. */
  suspend(): Promise<void> {
    return this.inTurn(() => this.leave({ keepCache: true }));
  }

  private post<Answer>(serverUrl: string, path: string, body: object): Promise<Answer> {
    return callServer(this.ports, serverUrl, { method: 'POST', path, body });
  }

  private async admit(serverUrl: string, path: string, body: object): Promise<void> {
    const { user, accessToken, refreshToken } = await this.post<SignInAnswer>(serverUrl, path, body).catch((error: unknown) => {
      if (isDeactivation(error) && !this.current) this.state.setState({ phase: 'accessRemoved' });
      throw error;
    });
    await this.inTurn(async () => {
      const tokens = { serverUrl, userId: user.id, accessToken, refreshToken };
      await this.ports.vault.write(tokens).catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
      await this.change({ serverUrl, user: { id: user.id, hasBusiness: user.businessId !== null } });
    });
  }

  private async dismiss(dismissal: Dismissal): Promise<void> {
    this.state.setState({ phase: dismissal });
    await this.leave({ keepCache: false });
    await this.ports.vault.clear();
    await this.change({ serverUrl: this.state.getState().serverUrl, user: null, dismissal });
  }

  private async change(session: StoredSession): Promise<void> {
    await this.shelf.set(KEY, JSON.stringify(session));
    this.ports.tabs.tell({ about: 'session' });
    await this.enter(session);
  }

  private async enter({ user, dismissal = 'signedOut', ...stored }: StoredSession): Promise<void> {
    const serverUrl = this.ports.pageOrigin ?? stored.serverUrl;
    if (this.current) this.state.setState({ phase: user ? 'starting' : dismissal });
    await this.leave({ keepCache: this.current?.userId === user?.id });
    if (!user) return this.state.setState({ phase: dismissal, serverUrl });

    const line = new SignedInLine(this.ports, user.id, reason => {
      const dismissing = this.inTurn(async () => (this.current === workspace ? this.dismiss(reason) : undefined));
      dismissing.catch((error: unknown) => appLog.error('The session could not be cleared', error));
    });
    const workspace: Workspace = new Workspace(user.id, line, this.ports, this.stores, () => this.state.setState({ phase: 'ready' }));
    if (user.hasBusiness) await workspace.open();
    this.current = workspace;
    if (!user.hasBusiness) return this.state.setState({ phase: 'needsSetup', serverUrl });
    this.state.setState({ phase: workspace.view ? 'ready' : 'firstSync', serverUrl });
    workspace.start();
  }

  private async leave({ keepCache }: { keepCache: boolean }): Promise<void> {
    const workspace = this.current;
    this.current = null;
    await workspace?.close({ keepCache });
  }
}
