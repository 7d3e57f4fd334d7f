import { RECORD_PATHS } from '../../domain/records';
import type { Write } from '../../domain/writes';
import type { ServerCall } from './callServer';

/** `seenVersion` is the `updatedAt` by which the server tells whether a patch met someone else's change. */
export function callFor(write: Write, seenVersion: string | undefined): ServerCall {
  const list = RECORD_PATHS[write.kind];
  const record = `${list}/${write.id}`;
  switch (write.action) {
    case 'create':
      return { method: 'POST', path: list, body: { ...write.body, id: write.id } };
    case 'log':
      return { method: 'POST', path: `${list}/log`, body: { ...write.body, id: write.id } };
    case 'patch':
      return { method: 'PATCH', path: record, body: { ...write.body, updatedAt: seenVersion } };
    case 'delete':
      return { method: 'DELETE', path: record };
    case 'reopen':
      return { method: 'POST', path: `${record}/reopen`, body: {} };
    default:
      return { method: 'POST', path: `${record}/${write.action}`, body: write.body };
  }
}
