import type { SignInAnswer } from '../../domain/answers';
import { Refusal } from '../../domain/Refusal';
import { callServer, type RequestFunction, type ServerCall } from '../../repositories/api/callServer';
import { appLog } from '../../utils/appLog';
import { StorageFailure, Unreachable } from '../../utils/failures';
import type { DeviceAdapters, Tokens } from '../DeviceAdapters';

export type SignOutReason = 'signedOut' | 'accessRemoved';

export const isDeactivation = (error: unknown): boolean => error instanceof Refusal && error.answer.code === 'deactivated';

const isUnauthenticated = (error: unknown): boolean => error instanceof Refusal && error.status === 401;

/** A refusal of the caller, which says nothing about the request. */
export const isAuthFailure = (error: unknown): boolean => isDeactivation(error) || isUnauthenticated(error);

/** One user's calls to the server that issued their tokens. A 401 gets one refresh, and only its refusal signs the user out. */
export class AuthorizedClient {
  private tokens: Tokens | null = null;
  private refreshing: Promise<Tokens> | null = null;
  private closed = false;

  constructor(
    private readonly adapters: DeviceAdapters,
    private readonly userId: string,
    private readonly onSignedOut: (reason: SignOutReason) => void
  ) {}

  readonly request: RequestFunction = async <Answer>(call: ServerCall): Promise<Answer> => {
    const tokens = this.tokens ?? (await this.storedTokens());
    this.tokens ??= tokens;
    return this.send<Answer>(call, tokens).catch(async (error: unknown) => {
      if (!isUnauthenticated(error)) throw error;
      return this.send<Answer>(call, await this.tokensAfter(tokens));
    });
  };

  close(): void {
    this.closed = true;
  }

  private signOut(reason: SignOutReason): void {
    if (!this.closed) this.onSignedOut(reason);
  }

  /** An answer that arrives after sign-out is dropped, so that it cannot refill the cache. */
  private async send<Answer>(call: ServerCall, { serverUrl, accessToken }: Tokens): Promise<Answer> {
    if (this.closed) throw new Unreachable();
    const answer = await callServer<Answer>(this.adapters, serverUrl, call, accessToken).catch((error: unknown) => {
      if (isDeactivation(error)) this.signOut('accessRemoved');
      throw error;
    });
    if (this.closed) throw new Unreachable();
    return answer;
  }

  private async storedTokens(): Promise<Tokens> {
    const tokens = await this.adapters.tokenStorage.read().catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
    if (tokens?.userId === this.userId) return tokens;
    this.signOut('signedOut');
    throw new Unreachable();
  }

  /** Calls that meet a 401 together share one refresh. */
  private async tokensAfter(expired: Tokens): Promise<Tokens> {
    if (this.tokens && this.tokens.accessToken !== expired.accessToken) return this.tokens;
    return (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
  }

  private async refresh(): Promise<Tokens> {
    // Another browser tab may have signed in again since.
    const stored = await this.storedTokens();
    const call = { method: 'POST', path: '/auth/refresh', body: { refreshToken: stored.refreshToken } } as const;
    const { accessToken, refreshToken } = await this.send<SignInAnswer>(call, stored).catch((error: unknown) => {
      if (isUnauthenticated(error)) this.signOut('signedOut');
      throw error;
    });
    if (!accessToken || !refreshToken) throw new Unreachable();
    const tokens = (this.tokens = { ...stored, accessToken, refreshToken });
    // The stored refresh token still works, so a failure here costs only another refresh at the next start.
    await this.adapters.tokenStorage
      .write(tokens)
      .catch((error: unknown) => appLog.warn('The new access token could not be stored', error));
    return tokens;
  }
}
