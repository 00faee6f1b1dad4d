import { i18n } from '@foyer/contracts/i18n';
import { SPACING } from '@foyer/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Text } from '../content/text';
import { Banner } from '../feedback/banner';
import { EmptyState, type EmptyStateProps } from '../feedback/empty-state';
import { type QueryResult, QueryState } from '../feedback/query-state';
import { useHasLargeText } from '../theme/font-scale';
import { useTheme } from '../theme/theme-provider';
import { CELL_PADDING, PagedListCell, type PagedListLayout } from './paged-list-cell';
import { createListEntries, type PagedListEntry } from './paged-list-entries';
import { PagedListSkeleton } from './paged-list-skeleton';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useScreenStyles } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

const GRID_COLUMN_COUNT = 3;
const LARGE_TEXT_GRID_COLUMN_COUNT = 2;

/** The part of an infinite query result that PagedList reads. `data` holds every loaded item. */
export interface PagedQueryResult<Item> extends QueryResult<readonly Item[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Groups consecutive items under a heading, such as their day. */
  getSectionTitle?: (item: Item) => string;
  empty: EmptyStateProps;
  /** `cards` spaces the items, `rows` joins Row items in one card, and `grid` has columns. */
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
        accessibilityLabel={i18n.t('Loading more')}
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
          message={i18n.t('The rest of the list didn’t load.')}
          action={{ label: i18n.t('Retry'), onPress: query.fetchNextPage }}
        />
      ) : (
        <Button variant="ghost" label={i18n.t('Show more')} onPress={query.fetchNextPage} />
      )}
    </View>
  );
}

/** A whole screen: never nest it in another scrolling view. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  getSectionTitle,
  empty,
  layout = 'cards',
  tabHeader,
  header,
  skeleton = <PagedListSkeleton layout={layout} />,
}: PagedListProps<Item>): ReactElement {
  const screenStyles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const gridColumnCount = useHasLargeText() ? LARGE_TEXT_GRID_COLUMN_COUNT : GRID_COLUMN_COUNT;

  function renderEntry(entry: PagedListEntry<Item>, index: number): ReactElement {
    if (entry.type === 'title') {
      return (
        <Text
          role="heading"
          variant="heading"
          style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
        >
          {entry.title}
        </Text>
      );
    }
    return (
      <PagedListCell layout={layout} isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </PagedListCell>
    );
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <View style={[screenStyles.screen, tabHeader && { paddingTop: insets.top }]}>
      <FlashList
        testID="paged-list"
        data={createListEntries(query.data ?? [], getSectionTitle)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        numColumns={layout === 'grid' ? gridColumnCount : 1}
        overrideItemLayout={(entryLayout, entry, _index, columnCount) => {
          entryLayout.span = entry.type === 'title' ? columnCount : 1;
        }}
        renderItem={({ item, index }) => renderEntry(item, index)}
        ListHeaderComponent={
          <View style={[styles.header, Boolean(tabHeader || header) && styles.filledHeader]}>
            {tabHeader && <ScreenHeader {...tabHeader} />}
            {header}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryState query={query} skeleton={skeleton}>
              {() => (
                <EmptyState {...empty} actionVariant={tabHeader?.action ? 'tonal' : 'primary'} />
              )}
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
  sectionTitle: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.sm },
  laterSectionTitle: { paddingTop: SPACING.lg },
  placeholder: { paddingHorizontal: CELL_PADDING },
  nextPage: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.md },
});
