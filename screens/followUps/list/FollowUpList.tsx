import { useDeferredValue, type ReactElement } from 'react';
import { HiddenView } from '../../../components/internal/HiddenView';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { FollowUpRows, type FollowUpRowsProps } from './FollowUpRows';

/** All three lists stay drawn, so switching is instant and keeps each one's place. A hidden list is drawn when there is time. */
export function FollowUpList({ inView, lists, selection, ...rest }: FollowUpRowsProps & { inView: boolean }): ReactElement {
  const whenThereIsTime = useDeferredValue<FilteredLists | null>(lists, null);
  const shown = inView ? lists : whenThereIsTime;
  return (
    <HiddenView hidden={!inView}>{shown && <FollowUpRows {...rest} lists={shown} selection={inView ? selection : null} />}</HiddenView>
  );
}
