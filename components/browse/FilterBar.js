import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAvailability';
import { clearBrowseFilters } from '../../stores/browseStore';
import { describeFilters, hasFilters } from '../../utils/browseSearch';
import { SaveAlertButton } from '../alerts/SaveAlertButton';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { FilterChips } from './FilterChips';

/** The controls above `result`. Offline, filters can only be cleared, which needs no request. */
export function FilterBar({ result, onOpenFilters }) {
  const isOnline = useIsOnline();
  const hasFilteredItems = result?.items.length > 0 && hasFilters(result.search);

  return (
    <>
      {isOnline && <FilterChips onOpenFilters={onOpenFilters} />}
      {hasFilteredItems && (
        <Row wraps style={styles.summary}>
          <ThemedText role="heading" variant="cardTitle" style={styles.summaryText}>
            {describeFilters(result.search)}
          </ThemedText>
          <Button
            label="Clear filters"
            variant="plain"
            isCompact
            onPress={clearBrowseFilters}
            style={styles.clearButton}
          />
        </Row>
      )}
      {hasFilteredItems && isOnline && (
        <SaveAlertButton label="Tell me about new ones" variant="tinted" isCompact />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: 0, marginVertical: -SPACING.xs },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  clearButton: { paddingHorizontal: 0 },
});
