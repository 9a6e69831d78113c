import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-view';
import { SPACING } from '@/constants/layout';
import { useIsLocked } from '@/hooks/use-account';
import type { PagedQueryState } from '@/hooks/use-store-query';

const SCROLL_ANCHORING = { disabled: true };

type VirtualListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  placeholder?: ReactElement;
  columnCount?: number;
  /** The list scrolls back to its top when this changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
};

/** In a grid, each item adds a margin of `SPACING.xs` on every side. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const {
    items,
    getKey,
    renderItem,
    header,
    placeholder,
    columnCount = 1,
    scrollResetKey,
    onEndReached,
  } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      numColumns={columnCount}
      ListHeaderComponent={header === undefined ? null : <View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholder}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnCount > 1 ? styles.grid : styles.list}
    />
  );
}

type PagedListProps<Item> = Pick<
  VirtualListProps<Item>,
  'renderItem' | 'header' | 'columnCount' | 'scrollResetKey'
> & {
  query: PagedQueryState<Item>;
  emptyState: EmptyStateProps;
};

function getItemId(item: { id: string }): string {
  return item.id;
}

export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactNode {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const items = query.error ? undefined : query.data;
  const placeholder = items ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />;
  return (
    <VirtualList
      items={items ?? []}
      getKey={getItemId}
      placeholder={placeholder}
      // Hidden rows have no height, so a hidden list would reach its end again after every page.
      onEndReached={isFocused && !isLocked ? query.loadMore : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  grid: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
