import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMyLoop } from '../../hooks/useMyLoop';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { joinDetails } from '../../utils/labels';
import { ThemedText } from '../common/ThemedText';
import { QueryFallback } from '../feedback/QueryFallback';
import { StatusBanner } from '../feedback/StatusBanner';
import { SegmentedControl } from '../forms/SegmentedControl';
import { PagedList } from '../layout/PagedList';
import { AlertsLink } from './AlertsLink';
import { ListingRow } from './ListingRow';
import { NoListings, NoReceivedItems, NoRequests } from './LoopEmptyStates';
import { OwnRequestRow } from './OwnRequestRow';
import { ReceivedItemRow } from './ReceivedItemRow';

/** In a narrower window, labels with counts fit on one line only in smaller text. */
const MIN_WIDTH_FOR_REGULAR_LABELS = 375;

const SEGMENTS = {
  giving: {
    label: 'Giving',
    pastHeading: 'Past listings',
    RowComponent: ListingRow,
    emptyState: <NoListings />,
  },
  requests: {
    label: 'Requests',
    pastHeading: 'Past requests',
    RowComponent: OwnRequestRow,
    emptyState: <NoRequests />,
  },
  received: { label: 'Received', RowComponent: ReceivedItemRow, emptyState: <NoReceivedItems /> },
};

function buildOptions(lists) {
  return Object.entries(SEGMENTS).map(([value, { label }]) => {
    const { count, isCountPartial } = lists[value];
    return { value, label: joinDetails(label, isCountPartial ? `${count}+` : count) };
  });
}

/** The segmented control and the list of the selected `segment`. `header` scrolls above them. */
export function LoopSegments({ segment, onSegmentChange, header }) {
  const lists = useMyLoop();
  const { query, rows } = lists[segment];
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useWindowDimensions().width < MIN_WIDTH_FOR_REGULAR_LABELS;
  const refreshProps = usePullToRefresh(lists.giving.query);
  const { RowComponent, pastHeading, emptyState } = SEGMENTS[segment];
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderRow({ item }) {
    return (
      <>
        {item.isFirstPastItem && (
          <ThemedText role="heading" variant="section" style={styles.heading}>
            {pastHeading}
          </ThemedText>
        )}
        {/* The key keeps a recycled cell from showing another row's pending mutation. */}
        <RowComponent key={item.id} item={item} />
      </>
    );
  }

  return (
    <PagedList
      ref={listRef}
      query={query}
      rows={rows}
      fallback={<QueryFallback query={query} hasIllustration={!isShortWindow} />}
      renderItem={renderRow}
      emptyState={emptyState}
      header={
        <>
          {header}
          <StatusBanner />
          <SegmentedControl
            label="Show"
            textVariant={isNarrowWindow ? 'captionStrong' : 'label'}
            options={buildOptions(lists)}
            value={segment}
            onChange={onSegmentChange}
          />
          {segment === 'requests' && rows?.length > 0 && <AlertsLink />}
        </>
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.md },
});
