import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useScrollBottomPadding } from '../../hooks/useBottomInset';
import { Button } from '../common/Button';
import { QueryFallback } from '../feedback/QueryFallback';

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.nextPage} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label="Couldn’t load more. Try again"
      variant="plain"
      onPress={() => query.fetchNextPage()}
      style={styles.nextPage}
    />
  );
}

function getRowId(row) {
  return row.id;
}

/**
 * A list with its loading, error, empty and next-page states. `query` comes from
 * `usePagedCallableQuery` or `useLiveList`, and `rows` is undefined until it has loaded.
 */
export function PagedList({
  query,
  rows,
  header,
  fallback = <QueryFallback query={query} />,
  emptyState,
  contentContainerStyle,
  ...listProps
}) {
  const paddingBottom = useScrollBottomPadding();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList anchors the first visible row, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={rows ? emptyState : fallback}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={{ ...styles.content, paddingBottom, ...contentContainerStyle }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  nextPage: { marginTop: SPACING.lg },
});
