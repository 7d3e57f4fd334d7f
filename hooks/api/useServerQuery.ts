import { useQuery } from '@tanstack/react-query';
import { withQuery, type QueryValues } from '../../repositories/api/callServer';
import { useUserData } from '../records/useUserData';
import { useIsInView } from './useIsInView';

export interface ServerQuery<Answer> {
  data: Answer | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * A GET whose last answer is kept on the device. It is fetched when its screen comes into view and, only while there,
 * on reconnect and after this device's writes land.
 */
export function useServerQuery<Answer>(
  path: string,
  query?: QueryValues,
  options: { refetchMs?: number; enabled?: boolean } = {}
): ServerQuery<Answer> {
  const { answers } = useUserData();
  const { refetchMs: refetchInterval, enabled } = options;
  const subscribed = useIsInView();
  const request = answers.remote<Answer>(withQuery(path, query));
  const { data, error, isFetching, refetch } = useQuery({ ...request, refetchInterval, enabled, subscribed });
  return { data, error, isFetching, refetch };
}
