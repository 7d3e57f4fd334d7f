import { statfs } from 'node:fs/promises';
import { instantOf } from '../calendar';
import { writeServerState } from '../repositories/serverState';
import type { Backend } from './backend';

/** A small write can fit into space that the database already has, while a real save cannot. */
const LEAST_FREE_BYTES = 2 ** 20;

/** Rejects as a save would, unless one could be made. */
export async function checkHealth({ store, now, dataDir }: Backend): Promise<{ status: 'ok' }> {
  const disk = dataDir && (await statfs(dataDir));
  if (disk && disk.bavail * disk.bsize < LEAST_FREE_BYTES) throw Object.assign(new Error(`${dataDir} has no room`), { code: 'ENOSPC' });
  await store.write(sql => writeServerState(sql, 'healthCheck', `${instantOf(now())} ${performance.now()}`));
  return { status: 'ok' };
}
