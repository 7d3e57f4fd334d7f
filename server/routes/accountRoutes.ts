import { writeAnswerOf } from '../../domain/answers';
import { businessSchema, userSchema } from '../../domain/records';
import { profilePatch } from '../../domain/requests/accountRequests';
import { businessCreate, businessPatch } from '../../domain/requests/businessRequests';
import { idempotencyKeyOf, type Endpoints } from '../http/Endpoints';
import { editBusiness, setUpBusiness } from '../services/businessProfile';
import { editProfile } from '../services/team';
import { writeToAccount } from '../services/writes';
import { itemAnswer } from './answerSchemas';

export function accountRoutes(api: Endpoints): void {
  api.account({ route: 'GET /me', summary: 'Read the signed-in user', answer: itemAnswer(userSchema) }, async ({ user }) => ({
    item: user,
  }));
  api.account(
    { route: 'PATCH /me', summary: 'Change one’s own name or push token', body: profilePatch, answer: writeAnswerOf(userSchema) },
    (authorized, { request, body }) =>
      writeToAccount(api.backend, authorized, idempotencyKeyOf(request), (sql, caller) => editProfile(sql, caller, api.backend.now(), body))
  );

  const change = { ownerOnly: true, answer: writeAnswerOf(businessSchema) };
  api.account(
    { route: 'POST /business', summary: 'Set up the business', body: businessCreate, ...change },
    (authorized, { request, body }) =>
      writeToAccount(api.backend, authorized, idempotencyKeyOf(request), (sql, caller) => setUpBusiness(sql, caller, body))
  );
  api.read({ route: 'GET /business', summary: 'Read the business', answer: itemAnswer(businessSchema) }, async ({ business }) => ({
    item: business,
  }));
  api.write({ route: 'PATCH /business', summary: 'Edit the business', body: businessPatch, ...change }, (scope, { body }) =>
    editBusiness(scope, body)
  );
}
