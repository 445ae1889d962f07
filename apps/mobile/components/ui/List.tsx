import { clsx } from 'clsx';
import { useCallback, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from './Button';
import { column, Header, Page, useScrolling, type ScreenProps } from './Screen';

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export function More({ paging }: { paging: Paging }): ReactElement | null {
  if (!paging.hasNextPage) return null;
  return (
    <Button
      kind="plain"
      label="Show more"
      busy={paging.isFetchingNextPage}
      onPress={() => paging.fetchNextPage()}
    />
  );
}

interface Props<Item> extends Omit<ScreenProps, 'centred' | 'children'> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Memoised, so that a refresh draws only the rows that changed. */
  Row: ComponentType<{ item: Item }>;
  paging?: Paging;
  /** Shown in place of the rows when there are none. */
  empty: ReactNode;
  /** Between the title and the rows. */
  children?: ReactNode;
}

/** A screen that is one long list. Only the rows near the window are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  Row,
  paging,
  empty,
  width,
  banner,
  onRefresh,
  children,
  ...header
}: Props<Item>): ReactElement {
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View className={clsx(column(width), 'pb-2.5')}>
        <Row item={item} />
      </View>
    ),
    [Row, width],
  );
  function loadMore(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError)
      paging.fetchNextPage();
  }
  return (
    <Page banner={banner}>
      <FlatList
        {...useScrolling(onRefresh)}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        windowSize={7}
        // Small batches keep each task short enough for scrolling and typing to get a turn.
        maxToRenderPerBatch={5}
        updateCellsBatchingPeriod={16}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View className={clsx(column(width), 'gap-3 pb-3')}>
            <Header {...header} />
            {children}
          </View>
        }
        ListFooterComponent={
          <View className={column(width)}>
            {items.length === 0 ? empty : paging && <More paging={paging} />}
          </View>
        }
      />
    </Page>
  );
}
