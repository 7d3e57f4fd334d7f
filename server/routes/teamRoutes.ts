import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { inviteSchema, userSchema } from '../../domain/records';
import { handoverRequest, inviteRequest, userPatch } from '../../domain/requests/accountRequests';
import { pageQuery } from '../../domain/requests/listQueries';
import { repeatableOf, type Endpoints } from '../http/Endpoints';
import type { Writing } from '../repositories/scope';
import { inviteColleague, issueResetLink, linkTo, linkToken, listInvites, revokeInvite } from '../services/issuingLinks';
import { editUser, handOverWork, listUsers } from '../services/team';
import { writeAs } from '../services/writes';
import { listAnswerOf, writeAnswer } from './answerSchemas';

export function teamRoutes(api: Endpoints, publicUrl: string | undefined): void {
  const ownerOnly = true;
  const [user, invite] = [writeAnswer(userSchema), writeAnswer(inviteSchema)];
  const linked = { link: z.url() };

  /** The link joins the answer after the write, so that it is not stored with the idempotency key. */
  async function writeWithLink(request: FastifyRequest, work: (writing: Writing, token: string) => Promise<object>): Promise<object> {
    const repeatable = repeatableOf(request);
    const token = linkToken(api.backend, repeatable);
    const answer = await writeAs(api.backend, request.caller, repeatable, writing => work(writing, token));
    return { ...JSON.parse(answer), link: linkTo(publicUrl ?? `${request.protocol}://${request.host}`, token) };
  }

  api.read(
    { route: 'GET /users', summary: 'List users', ownerOnly, query: pageQuery, answer: listAnswerOf(userSchema) },
    (viewing, { query }) => listUsers(viewing, query)
  );
  api.write(
    { route: 'PATCH /users/:id', summary: 'Deactivate, reactivate or change a role', ownerOnly, body: userPatch, answer: user },
    (writing, { id, body }) => editUser(writing, id, body)
  );
  api.write(
    { route: 'POST /users/:id/handover', summary: 'Hand over customers and follow-ups', ownerOnly, body: handoverRequest, answer: user },
    (writing, { id, body }) => handOverWork(writing, id, body.handoverTo)
  );
  api.account(
    { route: 'POST /users/:id/reset-link', summary: 'Make a password reset link', ownerOnly, answer: z.object(linked) },
    (_caller, { request, id }) => writeWithLink(request, (writing, token) => issueResetLink(writing, id, token))
  );

  api.read(
    { route: 'GET /invites', summary: 'List invites', ownerOnly, query: pageQuery, answer: listAnswerOf(inviteSchema) },
    (viewing, { query }) => listInvites(viewing, query)
  );
  api.account(
    { route: 'POST /invites', summary: 'Invite a colleague', ownerOnly, body: inviteRequest, answer: invite.extend(linked) },
    (_caller, { request, body }) => writeWithLink(request, (writing, token) => inviteColleague(writing, body, token))
  );
  api.write({ route: 'DELETE /invites/:id', summary: 'Revoke an invite', ownerOnly, answer: invite }, (writing, { id }) =>
    revokeInvite(writing, id)
  );
}
