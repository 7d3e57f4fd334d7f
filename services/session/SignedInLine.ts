import type { SignInAnswer } from '../../domain/answers';
import { callServer, type AskServer, type ServerCall } from '../../repositories/callServer';
import { Refusal, StorageFailure, Unreachable } from '../../utils/failures';
import type { DevicePorts, Tokens } from '../DevicePorts';

export type Dismissal = 'signedOut' | 'accessRemoved';

export function dismissalFor(error: unknown): Dismissal | null {
  if (!(error instanceof Refusal)) return null;
  if (error.answer.code === 'deactivated') return 'accessRemoved';
  return error.status === 401 ? 'signedOut' : null;
}

/** One user's calls to the server that issued their tokens. A 401 gets one refresh. */
export class SignedInLine {
  private tokens: Tokens | null = null;
  private refreshing: Promise<Tokens> | null = null;
  private closed = false;

  constructor(
    private readonly ports: DevicePorts,
    private readonly userId: string,
    private readonly onDismissed: (dismissal: Dismissal) => void
  ) {}

  readonly ask: AskServer = async <Answer>(call: ServerCall): Promise<Answer> => {
    try {
      const tokens = (this.tokens ??= await this.storedTokens());
      return await this.send<Answer>(call, tokens).catch(async (error: unknown) => {
        if (dismissalFor(error) !== 'signedOut') throw error;
        return this.send<Answer>(call, await this.tokensAfter(tokens));
      });
    } catch (error) {
      const dismissal = dismissalFor(error);
      if (dismissal && !this.closed) this.onDismissed(dismissal);
      throw error;
    }
  };

  close(): void {
    this.closed = true;
  }

  /** An answer that arrives after sign-out is dropped, so that it cannot refill the cache. */
  private async send<Answer>(call: ServerCall, { serverUrl, accessToken }: Tokens): Promise<Answer> {
    if (this.closed) throw new Unreachable();
    const answer = await callServer<Answer>(this.ports, serverUrl, call, accessToken);
    if (this.closed) throw new Unreachable();
    return answer;
  }

  private async storedTokens(): Promise<Tokens> {
    const tokens = await this.ports.vault.read().catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
    if (tokens?.userId === this.userId) return tokens;
    if (!this.closed) this.onDismissed('signedOut');
    throw new Unreachable();
  }

  /** Calls that meet a 401 together share one refresh. */
  private async tokensAfter(expired: Tokens): Promise<Tokens> {
    if (this.tokens && this.tokens !== expired) return this.tokens;
    return (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
  }

  private async refresh(): Promise<Tokens> {
    // Another browser tab may have refreshed since.
    const stored = await this.storedTokens();
    const call = { method: 'POST', path: '/auth/refresh', body: { refreshToken: stored.refreshToken } } as const;
    const { accessToken, refreshToken } = await this.send<SignInAnswer>(call, stored);
    this.tokens = { ...stored, accessToken, refreshToken };
    await this.ports.vault.write(this.tokens).catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
    return this.tokens;
  }
}
