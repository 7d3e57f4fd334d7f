import { useEffect, useMemo, useState } from 'react';
import { onNewlyClosedDays } from '../../domain/followUps/moves';
import type { Closures } from '../../domain/followUps/slots';
import type { FollowUp } from '../../domain/records';
import { useLocalRecords } from '../records/useLocalRecords';
import { useSavedForms } from '../records/useUserData';
import { useDueLists } from './useFollowUpCounts';

const SEEN_KEY = 'closures-seen';
const NEVER_CLOSED: Closures = { closedDays: [], closedDates: [] };

/** The user's own follow-ups on days that were closed since they last looked, until they move them or `leave` a day's. */
export function useFollowUpsOnClosedDays(): { followUps: FollowUp[]; leave: (day: string) => void } {
  const savedForms = useSavedForms();
  const closures = useLocalRecords(({ business: { closedDays, closedDates } }) => JSON.stringify({ closedDays, closedDates }));
  const [seen, setSeen] = useState(() => savedForms.read<string>(SEEN_KEY) ?? JSON.stringify(NEVER_CLOSED));
  const { today, upcoming } = useDueLists(useLocalRecords(({ me }) => me.id));
  const followUps = useMemo(
    () => (seen === closures ? [] : onNewlyClosedDays([...today, ...upcoming], JSON.parse(seen), JSON.parse(closures))),
    [today, upcoming, seen, closures]
  );
  const isDealtWith = !followUps.length;
  useEffect(() => void (isDealtWith && setSeen(closures)), [isDealtWith, closures]);
  useEffect(() => savedForms.write(SEEN_KEY, seen), [savedForms, seen]);
  const leave = (day: string): void => {
    const { closedDays, closedDates }: Closures = JSON.parse(seen);
    setSeen(JSON.stringify({ closedDays, closedDates: [...closedDates, day] }));
  };
  return { followUps, leave };
}
