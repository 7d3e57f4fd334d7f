import { Refusal } from '../../domain/Refusal';
import { failureText } from '../../locales/en/failures';
import { Unreachable } from '../../utils/failures';
import { newId } from '../../utils/newId';
import type { ServerCall } from './callServer';

/** For a refusal that an earlier, unanswered try with other text may have caused. */
const HINTS: Record<string, string | undefined> = {
  '/auth/password': failureText.passwordMayBeChanged,
  '/auth/accept-invite': failureText.linkMayBeUsed,
};

function withHint({ status, answer }: Refusal, hint: string): Refusal {
  const fields = answer.fields && Object.fromEntries(Object.entries(answer.fields).map(([name, text]) => [name, `${text}. ${hint}`]));
  return new Refusal(status, { ...answer, message: `${answer.message}. ${hint}`, fields });
}

/** Gives the same key to the same call until some call succeeds, so that a second tap after a lost answer gets that answer. */
export class IdempotencyKeys {
  private readonly keys = new Map<string, string>();
  private readonly unansweredPaths = new Set<string>();

  async send<Answer>(call: ServerCall, request: (call: ServerCall) => Promise<Answer>): Promise<Answer> {
    try {
      const answer = await request({ ...call, idempotencyKey: this.keyFor(call) });
      this.keys.clear();
      this.unansweredPaths.clear();
      return answer;
    } catch (error) {
      if (error instanceof Unreachable) this.unansweredPaths.add(call.path);
      const hint = this.unansweredPaths.has(call.path) && HINTS[call.path];
      throw hint && error instanceof Refusal && error.status < 500 ? withHint(error, hint) : error;
    }
  }

  private keyFor({ method, path, body }: ServerCall): string | undefined {
    // A patch can be applied twice, and one upload cannot be told from another.
    if (method === 'PATCH' || body instanceof FormData) return undefined;
    const signature = JSON.stringify([method, path, body]);
    if (!this.keys.has(signature)) this.keys.set(signature, newId());
    return this.keys.get(signature);
  }
}
