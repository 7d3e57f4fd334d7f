import { RECORD_PATHS } from '../../domain/records';
import { writeRunAnswerSchema, writeRunRequest } from '../../domain/requests/writeRun';
import type { Endpoints } from '../http/Endpoints';
import { toApiError } from '../http/errorAnswers';

const isRecordPath = (path: string): boolean => Object.values(RECORD_PATHS).includes(`/${path.split('/')[1]}`);

/** Saves a long queue a round trip for each write. Whatever stops the run is left for its own route to answer. */
export function bulkWriteRoutes(api: Endpoints): void {
  api.account(
    { route: 'POST /sync/writes', summary: 'Make several writes, in order', body: writeRunRequest, answer: writeRunAnswerSchema },
    async (_caller, call) => {
      const answers: string[] = [];
      for (const write of call.body.writes) {
        const answer =
          isRecordPath(write.path) && (await api.writeWithin(call, write).catch(error => void toApiError(error, call.request)));
        if (!answer) break;
        answers.push(answer);
      }
      return `{"answers":[${answers.join()}]}`;
    }
  );
}
