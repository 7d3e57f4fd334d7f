import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_CLEARANCE, SPACE } from '../utils/designTokens';
import { ClosingGapContext, SlidingCell } from './internal/SlidingCell';
import { useClosingGap } from './internal/useClosingGap';
import { useCommittedValue } from './internal/useCommittedValue';
import { useIncrementalRows } from './internal/useIncrementalRows';
import { usePullToRefresh } from './internal/usePullToRefresh';
import { useLatestCallback } from './useLatestCallback';

interface RecordListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  /** Pass a stable function that draws a memoised row. Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** Names what is listed, such as the filter. A new one starts from the top; under the same one, rows slide into a gap. */
  listKey?: string;
}

const idOf = (item: { id: string }): string => item.id;
// A row that arrives at the top should be seen, not scrolled past.
const STAY_AT_OFFSET = { disabled: true };
// FlashList's own figure for phones. It would draw twice as far in a browser.
const DRAW_DISTANCE = 250;

export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactElement {
  const { items: latestItems, listKey: latestKey, onEndReached, renderRow, header, footer, empty, onRefresh, ...rest } = props;
  // FlashList changes its own state while rendering, so rows from a low-priority redraw that React abandons would crash it.
  const [all, listKey] = [useCommittedValue(latestItems), useCommittedValue(latestKey)];
  const [items, extend] = useIncrementalRows(all, listKey, !!onEndReached);
  const gap = useClosingGap(items, listKey);
  const list = useRef<FlashListRef<Item>>(null);
  const shownKey = useRef(listKey);
  useLayoutEffect(() => {
    if (listKey !== shownKey.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = listKey;
  }, [listKey]);
  const renderItem = useCallback(({ item }: { item: Item }) => <View style={styles.row}>{renderRow(item)}</View>, [renderRow]);
  const reachEnd = useLatestCallback(() => {
    // A list that is not laid out has rows of no height, so it is always at its end.
    if (list.current?.getWindowSize().height) (extend ?? onEndReached)?.();
  });
  // FlashList measures all its rows again when any of these changes, so each is kept the same while it can be.
  return (
    <ClosingGapContext value={gap}>
      <FlashList
        {...rest}
        ref={list}
        CellRendererComponent={SlidingCell}
        drawDistance={DRAW_DISTANCE}
        data={items}
        keyExtractor={idOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={extend ? undefined : footer}
        onEndReached={reachEnd}
        ListEmptyComponent={items.length ? undefined : empty}
        refreshControl={usePullToRefresh(onRefresh)}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </ClosingGapContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: ACTION_CLEARANCE },
  row: { paddingBottom: SPACE.sm },
});
