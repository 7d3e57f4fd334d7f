import { useState } from 'react';
import type { Activity } from '../../domain/activity';
import type { ListAnswer } from '../../domain/answers';
import { withQuery } from '../../repositories/api/callServer';
import { useApi } from '../api/useApi';
import { useServerQuery } from '../api/useServerQuery';
import { useAsyncAction } from '../forms/useAsyncAction';

type LogPage = ListAnswer<Activity>;

interface ActivityLog {
  log: LogPage | undefined;
  error: unknown;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
  older: { load: () => void; busy: boolean; failure: string | null };
}

/** Only the newest page is cached. Once older ones are read the list holds still until a refresh, so that no entry falls between pages. */
export function useActivityLog(userId: string | undefined): ActivityLog {
  const api = useApi();
  const { data, error, isFetching, refetch } = useServerQuery<LogPage>('/activities', { userId });
  const [extended, setExtended] = useState<{ userId?: string; log: LogPage }>();
  const { run, busy, failure } = useAsyncAction();
  const log = extended && extended.userId === userId ? extended.log : data;
  const load = async (): Promise<void> => {
    if (!log?.nextCursor) return;
    const page = await api<LogPage>('GET', withQuery('/activities', { userId, cursor: log.nextCursor }));
    setExtended({ userId, log: { ...page, items: [...log.items, ...page.items] } });
  };
  const refresh = (): Promise<unknown> => refetch().then(() => setExtended(undefined));
  return { log, error, isFetching, refresh, older: { load: () => run(load), busy, failure } };
}
