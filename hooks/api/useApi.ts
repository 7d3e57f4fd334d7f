import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { HttpMethod } from '../../repositories/api/callServer';
import { Unreachable } from '../../utils/failures';

export type CallApi = <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => Promise<Answer>;

/** For what needs a connection. A write resolves after a sync, so the local records already show its effect. */
export function useApi(): CallApi {
  const { session } = useServices();
  return useCallback(
    async <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => {
      const userData = session.current;
      if (!userData) throw new Unreachable();
      const answer = await userData.request<Answer>({ method, path, body, ...options });
      if (method === 'GET') return answer;
      void userData.answers.refreshRemote();
      await userData.sync.run();
      void userData.answers.refreshTimelines();
      return answer;
    },
    [session]
  );
}
