import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { unlessOutage } from './database/outages';
import { buildApp } from './http/buildApp';
import { openBackend, type Backend } from './services/backend';
import { scheduleHousekeeping } from './services/housekeeping';
import { noteUnusedStamps } from './services/rollbackDetection';
import type { ServerSettings } from './settings';

const GRACE_MS = 20_000;

export interface RunningServer {
  url: string;
  backend: Backend;
  /** Finishes the open requests, then closes the database. */
  stop: () => Promise<void>;
}

export const originOf = (host: string, port: number): string => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

async function drain(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at this moment; one that is busy would then be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(settings: ServerSettings, now?: () => number): Promise<RunningServer> {
  const backend = await openBackend(settings, now);
  try {
    const app = await buildApp(backend, settings);
    await unlessOutage(noteUnusedStamps(backend));
    await app.listen({ host: settings.host, port: settings.port });
    const url = originOf(settings.host, (app.server.address() as AddressInfo).port);
    const stopHousekeeping = scheduleHousekeeping(backend, ({ stack }) => app.log.error({ stack }, 'housekeeping failed'));
    return { url, backend, stop: () => Promise.all([drain(app), stopHousekeeping()]).then(backend.store.close) };
  } catch (error) {
    await backend.store.close();
    throw error;
  }
}
