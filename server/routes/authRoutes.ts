import type { FastifyRequest } from 'fastify';
import { signInAnswerSchema, type SignInAnswer } from '../../domain/answers';
import {
  acceptInviteRequest,
  changePasswordRequest,
  inspectLinkRequest,
  linkDetailsSchema,
  refreshRequest,
  signInRequest,
} from '../../domain/requests/accountRequests';
import { idempotencyKeyOf, type Endpoints } from '../http/Endpoints';
import { acceptLink, inspectLink } from '../services/acceptingLinks';
import { changePassword, endSignIn, renewSignIn, signInWithPassword, type SignIn } from '../services/signingIn';
import { emptyAnswer } from './answerSchemas';

export function authRoutes(api: Endpoints): void {
  const { backend } = api;
  const answer = signInAnswerSchema;
  const withAccessToken = (request: FastifyRequest, { signInId, refreshToken, user }: SignIn): SignInAnswer => ({
    accessToken: request.server.jwt.sign({ sid: signInId, iat: Math.floor(backend.now() / 1_000) }),
    refreshToken,
    user,
  });

  api.open({ route: 'POST /auth/login', summary: 'Sign in', body: signInRequest, answer }, async ({ request, body }) =>
    withAccessToken(request, await signInWithPassword(backend, { ...body, address: request.ip }))
  );
  api.open(
    { route: 'POST /auth/inspect-link', summary: 'Say what a link is for', body: inspectLinkRequest, answer: linkDetailsSchema },
    ({ body }) => inspectLink(backend, body.token)
  );
  api.open(
    { route: 'POST /auth/accept-invite', summary: 'Use an invite or reset link, and sign in', body: acceptInviteRequest, answer },
    async ({ request, body }) => {
      const idempotencyKey = request.headers['idempotency-key']?.toString() ?? null;
      return withAccessToken(request, await acceptLink(backend, { ...body, address: request.ip, idempotencyKey }));
    }
  );
  api.open({ route: 'POST /auth/refresh', summary: 'Get a new access token', body: refreshRequest, answer }, async ({ request, body }) =>
    withAccessToken(request, await renewSignIn(backend, body.refreshToken))
  );
  api.open({ route: 'POST /auth/logout', summary: 'End a sign-in', body: refreshRequest, answer: emptyAnswer }, async ({ body }) => {
    await endSignIn(backend, body.refreshToken);
    return {};
  });
  api.account(
    { route: 'POST /auth/password', summary: 'Change password, ending other sign-ins', body: changePasswordRequest, answer: emptyAnswer },
    (caller, { request, body }) => changePassword(backend, caller, idempotencyKeyOf(request), { ...body, address: request.ip })
  );
}
