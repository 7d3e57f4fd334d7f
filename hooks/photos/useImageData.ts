import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useUserData } from '../records/useUserData';

/** Resolves with a picture on the server as a data: URI. */
export function useImageData(): (url: string) => Promise<string> {
  const { answers } = useUserData();
  const queries = useQueryClient();
  return useCallback(url => queries.fetchQuery(answers.image(url)), [answers, queries]);
}

/** The same for drawing: undefined until it has arrived. */
export const useImageSource = (url: string | null): string | undefined =>
  useQuery({ ...useUserData().answers.image(url ?? ''), enabled: !!url }).data;
