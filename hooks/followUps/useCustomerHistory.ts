import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Activity } from '../../domain/activity';
import { customerTimeline } from '../../services/optimistic/customerTimeline';
import { useIsInView } from '../api/useIsInView';
import { useUserData } from '../records/useUserData';

export interface CustomerHistory {
  /** Newest first. */
  entries: Activity[];
  isFetching: boolean;
  /** The server could not be asked, so this is only what the device has. */
  isPartial: boolean;
}

export function useCustomerHistory(customerId: string): CustomerHistory {
  const { answers, view } = useUserData();
  const current = useStore(view);
  // A customer who is still in the queue has no history but what is queued with them.
  const isOnServer = current.records.customers.has(customerId);
  const { data, isFetching, isError } = useQuery({ ...answers.timeline(customerId), enabled: isOnServer, subscribed: useIsInView() });
  const isFresh = !isFetching && !isError;
  const entries = useMemo(() => customerTimeline(current, customerId, data ?? [], isFresh), [current, customerId, data, isFresh]);
  return { entries, isFetching, isPartial: isError };
}

/** Brings a customer's done follow-ups into the local records, where there is a connection. */
export function useFetchHistory(customerId: string): void {
  const { answers, view } = useUserData();
  const isOnServer = useStore(view, ({ records }) => records.customers.has(customerId));
  useQuery({ ...answers.timeline(customerId), enabled: isOnServer, notifyOnChangeProps: [] });
}
