import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { HttpMethod } from '../../repositories/api/callServer';
import { Unreachable } from '../../utils/failures';

export type CallApi = <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => Promise<Answer>;

/**
 * For what needs a connection. A write resolves after a sync, so the local records already show its effect.
 * Repeated with the same body after a lost answer, it is not done twice.
 */
export function useApi(): CallApi {
  const { session } = useServices();
  return useCallback(
    async <Answer>(method: HttpMethod, path: string, body?: object | FormData, options?: { as: 'blob' }) => {
      const userData = session.current;
      if (!userData) throw new Unreachable();
      const call = { method, path, body, ...options };
      return method === 'GET' ? userData.request<Answer>(call) : userData.writeNow<Answer>(call);
    },
    [session]
  );
}
