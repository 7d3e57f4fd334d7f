import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTION_CLEARANCE, SPACE } from '../utils/designTokens';
import { usePullToRefresh } from './pullToRefresh';

interface RecordListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  /** Pass a stable function that draws a memoised row. Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

const idOf = (item: { id: string }): string => item.id;
// A row that arrives at the top should be seen, not scrolled past.
const STAY_AT_OFFSET = { disabled: true };

export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactElement {
  const { items, renderRow, header, footer, empty, onRefresh, ...rest } = props;
  const renderItem = useCallback(({ item }: { item: Item }) => <View style={styles.row}>{renderRow(item)}</View>, [renderRow]);
  return (
    <FlashList
      {...rest}
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh(onRefresh)}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: ACTION_CLEARANCE },
  row: { paddingBottom: SPACE.sm },
});
