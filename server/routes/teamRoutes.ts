import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writeAnswerOf } from '../../domain/answers';
import { inviteSchema, userSchema } from '../../domain/records';
import { handoverRequest, inviteRequest, userPatch } from '../../domain/requests/accountRequests';
import { pageQuery } from '../../domain/requests/listQueries';
import { idempotencyKeyOf, type Endpoints } from '../http/Endpoints';
import type { WriteScope } from '../services/callers';
import { inviteColleague, issueResetLink, linkTo, linkToken, listInvites, revokeInvite } from '../services/issuingLinks';
import { editUser, handOverWork, listUsers } from '../services/team';
import { writeAs } from '../services/writes';
import { listAnswerOf } from './answerSchemas';

export function teamRoutes(api: Endpoints, publicUrl: string | undefined): void {
  const ownerOnly = true;
  const [user, invite] = [writeAnswerOf(userSchema), writeAnswerOf(inviteSchema)];
  const linked = { link: z.url() };

  /** The link joins the answer after the write, so that it is not stored with the idempotency key. */
  async function writeWithLink(request: FastifyRequest, work: (scope: WriteScope, token: string) => Promise<object>): Promise<object> {
    const idempotency = idempotencyKeyOf(request);
    const token = linkToken(api.backend, idempotency);
    const answer = await writeAs(api.backend, request.caller, idempotency, scope => work(scope, token));
    return { ...JSON.parse(answer), link: linkTo(publicUrl ?? `${request.protocol}://${request.host}`, token) };
  }

  api.read(
    { route: 'GET /users', summary: 'List users', ownerOnly, query: pageQuery, answer: listAnswerOf(userSchema) },
    (scope, { query }) => listUsers(scope, query)
  );
  api.write(
    { route: 'PATCH /users/:id', summary: 'Deactivate, reactivate or change a role', ownerOnly, body: userPatch, answer: user },
    (scope, { id, body }) => editUser(scope, id, body)
  );
  api.write(
    { route: 'POST /users/:id/handover', summary: 'Hand over customers and follow-ups', ownerOnly, body: handoverRequest, answer: user },
    (scope, { id, body }) => handOverWork(scope, id, body.handoverTo)
  );
  api.account(
    { route: 'POST /users/:id/reset-link', summary: 'Make a password reset link', ownerOnly, answer: z.object(linked) },
    (_caller, { request, id }) => writeWithLink(request, (scope, token) => issueResetLink(scope, id, token))
  );

  api.read(
    { route: 'GET /invites', summary: 'List invites', ownerOnly, query: pageQuery, answer: listAnswerOf(inviteSchema) },
    (scope, { query }) => listInvites(scope, query)
  );
  api.account(
    { route: 'POST /invites', summary: 'Invite a colleague', ownerOnly, body: inviteRequest, answer: invite.extend(linked) },
    (_caller, { request, body }) => writeWithLink(request, (scope, token) => inviteColleague(scope, body, token))
  );
  api.write({ route: 'DELETE /invites/:id', summary: 'Revoke an invite', ownerOnly, answer: invite }, (scope, { id }) =>
    revokeInvite(scope, id)
  );
}
