import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Column } from '../common/Flex';
import { QueryFallback } from '../feedback/QueryFallback';
import { SkeletonGroup } from '../feedback/SkeletonBlock';
import { PagedList } from '../layout/PagedList';
import { ItemCard, ItemCardSkeleton } from './ItemCard';

const CELL_PADDING = SPACING.md / 2;
const SKELETON_CARD_COUNT = 6;
const SINGLE_COLUMN_FONT_SCALE = 1.5;

function GridSkeleton({ columnCount }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, cardIndex) => (
        <View key={cardIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ItemCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Keeps the radius field of the empty state above the keyboard. */
function renderScrollView(scrollProps) {
  return <KeyboardAwareScrollView bottomOffset={SPACING.xl} {...scrollProps} />;
}

/** The paged grid of `items`. It scrolls to the top when `search` changes or its tab is pressed. */
export function ItemGrid({ query, search, items, header, emptyState }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { refreshing, onRefresh } = usePullToRefresh(query);
  const isShortWindow = useIsShortWindow();
  const columnCount = useWindowDimensions().fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToTop();
  }, [search]);

  const openItem = useCallback(
    (item) => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <ItemCard item={item} onOpen={openItem} />
      </View>
    ),
    [openItem],
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      rows={items}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      numColumns={columnCount}
      ItemSeparatorComponent={null}
      header={<Column style={styles.fullRow}>{header}</Column>}
      ListEmptyComponent={
        <View style={styles.fullRow}>
          {items ? (
            emptyState
          ) : (
            <QueryFallback
              query={query}
              hasIllustration={!isShortWindow}
              skeleton={<GridSkeleton columnCount={columnCount} />}
            />
          )}
        </View>
      }
      contentContainerStyle={styles.content}
      refreshing={refreshing}
      // Android remounts a scroll view that gains a refresh control, so the handler is always set.
      onRefresh={() => search && onRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING, paddingTop: SPACING.md },
  fullRow: { paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
});
