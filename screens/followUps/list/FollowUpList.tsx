import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HiddenView } from '../../../components/internal/HiddenView';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { FollowUpRows, type FollowUpRowsProps } from './FollowUpRows';

/** All three lists stay drawn, so switching is instant and keeps each one's place. A hidden list is drawn at low priority. */
export function FollowUpList({ inView, lists, selection, ...rest }: FollowUpRowsProps & { inView: boolean }): ReactElement {
  const deferredLists = useDeferredValue<FilteredLists | null>(lists, null);
  const shown = inView ? lists : deferredLists;
  return (
    <HiddenView hidden={!inView} style={StyleSheet.absoluteFill}>
      {shown && <FollowUpRows {...rest} lists={shown} selection={inView ? selection : null} />}
    </HiddenView>
  );
}
