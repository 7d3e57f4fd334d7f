import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { HttpMethod } from '../repositories/callServer';
import { Unreachable } from '../utils/failures';

export type CallApi = <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => Promise<Answer>;

/** For what needs a connection. A write resolves after a sync, so the showroom already shows its effect. */
export function useApi(): CallApi {
  const { session } = useServices();
  return useCallback(
    async <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => {
      const workspace = session.current;
      if (!workspace) throw new Unreachable();
      const answer = await workspace.ask<Answer>({ method, path, body, ...options });
      if (method === 'GET') return answer;
      void workspace.answers.refreshRemote();
      await workspace.sync.run();
      void workspace.answers.refreshTimelines();
      return answer;
    },
    [session]
  );
}
