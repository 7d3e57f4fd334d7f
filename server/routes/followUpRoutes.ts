import { completionAnswerSchema } from '../../domain/answers';
import { followUpSchema } from '../../domain/records';
import {
  cancellationRequest,
  completionRequest,
  contactLogRequest,
  followUpCreate,
  followUpPatch,
} from '../../domain/requests/followUpRequests';
import { followUpQuery } from '../../domain/requests/listQueries';
import type { Endpoints } from '../http/Endpoints';
import { followUpFilter } from '../repositories/recordFilters';
import { completeFollowUp, logContact, undoCompletion } from '../services/completion';
import { cancelFollowUp, editFollowUp, scheduleFollowUp } from '../services/scheduling';
import { writeAnswer } from './answerSchemas';
import { resourceRoutes } from './resourceRoutes';

export function followUpRoutes(api: Endpoints): void {
  resourceRoutes(api, {
    kind: 'followUps',
    record: followUpSchema,
    list: [followUpQuery, followUpFilter],
    create: [followUpCreate, scheduleFollowUp],
    patch: [followUpPatch, editFollowUp],
    remove: (scope, id) => cancelFollowUp(scope, id, {}),
  });

  const [completion, answer] = [completionAnswerSchema, writeAnswer(followUpSchema)];
  api.write(
    { route: 'POST /follow-ups/:id/complete', summary: 'Complete, and schedule the next', body: completionRequest, answer: completion },
    (scope, { id, body }) => completeFollowUp(scope, id, body)
  );
  api.write(
    { route: 'POST /follow-ups/log', summary: 'Record a contact that was never scheduled', body: contactLogRequest, answer: completion },
    (scope, { body }) => logContact(scope, body)
  );
  api.write(
    { route: 'POST /follow-ups/:id/cancel', summary: 'Cancel a follow-up', body: cancellationRequest, answer },
    (scope, { id, body }) => cancelFollowUp(scope, id, body)
  );
  api.write({ route: 'POST /follow-ups/:id/reopen', summary: 'Undo a completion', answer }, (scope, { id }) => undoCompletion(scope, id));
}
