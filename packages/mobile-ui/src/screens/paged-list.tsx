import { SPACING } from '@foyer/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Banner } from '../feedback/banner';
import { EmptyState, type EmptyStateProps } from '../feedback/empty-state';
import { type QueryResult, QueryState } from '../feedback/query-state';
import { useTheme } from '../theme/theme-provider';
import { CELL_PADDING, PagedListCell, type PagedListLayout } from './paged-list-cell';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useScreenStyles } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

const GRID_COLUMN_COUNT = 3;

/** The part of an infinite query result that PagedList reads. `data` holds every loaded item. */
export interface PagedQueryResult<Item> extends QueryResult<readonly Item[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  /** `cards` spaces the items, `rows` joins Row items in one card, and `grid` has three columns. */
  layout?: PagedListLayout;
  /** Makes the list a tab screen. Omit it under a native stack header. */
  tabHeader?: ScreenHeaderProps;
  /** Scrolls with the list, and stays visible in the loading, empty and error states. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

function NextPageStatus({ query }: { query: PagedQueryResult<unknown> }): ReactElement | null {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching)
    return (
      <ActivityIndicator
        accessibilityLabel="Loading more"
        color={colors.accent}
        style={styles.nextPage}
      />
    );
  // "Show more" covers an onEndReached that fired during a refetch: FlashList does not repeat it.
  return (
    <View style={styles.nextPage}>
      {query.isFetchNextPageError ? (
        <Banner
          tone="warning"
          message="The rest of the list didn’t load."
          action={{ label: 'Retry', onPress: query.fetchNextPage }}
        />
      ) : (
        <Button variant="ghost" label="Show more" onPress={query.fetchNextPage} />
      )}
    </View>
  );
}

/** A whole screen: never nest it in another scrolling view. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  layout = 'cards',
  tabHeader,
  header,
  skeleton,
}: PagedListProps<Item>): ReactElement {
  const screenStyles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <View style={[screenStyles.screen, tabHeader && { paddingTop: insets.top }]}>
      <FlashList
        testID="paged-list"
        data={items}
        keyExtractor={(item) => item.id}
        numColumns={layout === 'grid' ? GRID_COLUMN_COUNT : 1}
        renderItem={({ item, index }) => (
          <PagedListCell layout={layout} isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </PagedListCell>
        )}
        ListHeaderComponent={
          <View style={[styles.header, Boolean(tabHeader || header) && styles.filledHeader]}>
            {tabHeader && <ScreenHeader {...tabHeader} />}
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryState query={query} skeleton={skeleton}>
              {() => <EmptyState {...empty} />}
            </QueryState>
          </View>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        // Lists are newest first: anchoring the scroll position would hide a new first item.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg - CELL_PADDING,
          paddingBottom: SPACING.xl + (tabHeader ? 0 : insets.bottom),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: CELL_PADDING, paddingTop: SPACING.md },
  filledHeader: { paddingBottom: SPACING.md },
  placeholder: { paddingHorizontal: CELL_PADDING },
  nextPage: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.md },
});
