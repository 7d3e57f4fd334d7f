import { z } from 'zod';
import { activitySchema } from '../../domain/activity';
import { dashboardAnswerSchema, reportAnswerSchema, syncAnswerSchema, writeAnswerOf } from '../../domain/answers';
import { ownerNoteRequest } from '../../domain/requests/accountRequests';
import { activityQuery, dashboardQuery, reportQuery, syncQuery } from '../../domain/requests/listQueries';
import type { Endpoints } from '../http/Endpoints';
import { readDashboard } from '../services/dashboard';
import { syncPage } from '../services/deviceSync';
import { checkHealth } from '../services/health';
import { listActivities } from '../services/lists';
import { sendToOwner } from '../services/ownerNotes';
import { readReport } from '../services/reports';
import { listAnswerOf } from './answerSchemas';

export function overviewRoutes(api: Endpoints): void {
  api.open(
    { route: 'GET /health', summary: 'Check that the server can read and save', answer: z.object({ status: z.literal('ok') }) },
    () => checkHealth(api.backend)
  );
  api.read({ route: 'GET /sync', summary: 'Read all that a device keeps', query: syncQuery, answer: syncAnswerSchema }, (scope, call) =>
    syncPage(scope, call.request.caller, call.query)
  );
  api.read(
    { route: 'GET /dashboard', summary: 'Read today’s figures', query: dashboardQuery, answer: dashboardAnswerSchema },
    (scope, { query }) => readDashboard(scope, query)
  );
  api.read(
    { route: 'GET /reports', summary: 'Read the figures for a date range', query: reportQuery, answer: reportAnswerSchema },
    (scope, { query }) => readReport(scope, query)
  );
  api.read(
    { route: 'GET /activities', summary: 'List activity, newest first', query: activityQuery, answer: listAnswerOf(activitySchema) },
    (scope, { query }) => listActivities(scope, query)
  );
  api.write(
    {
      route: 'POST /activities/owner-note',
      summary: 'Send refused work to the owner',
      body: ownerNoteRequest,
      answer: writeAnswerOf(activitySchema),
    },
    (scope, { body }) => sendToOwner(scope, body)
  );
}
