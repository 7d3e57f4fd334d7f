import { useQuery } from '@tanstack/react-query';
import { withQuery, type QueryValues } from '../../repositories/api/callServer';
import { useUserData } from '../records/useUserData';

export interface ServerQuery<Answer> {
  data: Answer | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** A GET whose last answer is kept on the device. It refetches on mount, on reconnect, and after this device's writes land. */
export function useServerQuery<Answer>(
  path: string,
  query?: QueryValues,
  options: { refetchMs?: number; enabled?: boolean } = {}
): ServerQuery<Answer> {
  const { answers } = useUserData();
  const { refetchMs: refetchInterval, enabled } = options;
  const { data, error, isFetching, refetch } = useQuery({ ...answers.remote<Answer>(withQuery(path, query)), refetchInterval, enabled });
  return { data, error, isFetching, refetch };
}
