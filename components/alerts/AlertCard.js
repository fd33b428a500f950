import { StyleSheet } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { SIZES, SPACING } from '../../constants/theme';
import { describeFilters } from '../../utils/browseSearch';
import { formatElapsedTime } from '../../utils/dateFormatting';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export function AlertCard({ alert, canRemove, onOpen, onRemove }) {
  const filterText = describeFilters(alert);
  const areaText = `${alert.locationName} · within ${alert.radiusMi} mi`;
  const matchText = alert.lastMatchedAt
    ? `Matched ${formatElapsedTime(alert.lastMatchedAt)}`
    : 'Watching';

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${filterText}, ${areaText}, ${matchText}`}
        accessibilityHint="Opens this search in Browse"
        onPress={() => onOpen(alert)}
        style={styles.summary}
      >
        <IconCircle icon={CATEGORY_ICONS[alert.category] ?? 'search'} size={SIZES.touchTarget} />
        <Column fills gap="xs">
          <ThemedText variant="cardTitle">{filterText}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {areaText}
          </ThemedText>
          <Tag label={matchText} tone={alert.lastMatchedAt ? 'success' : 'neutral'} />
        </Column>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Remove alert for ${filterText}`}
        disabled={!canRemove}
        onPress={() => onRemove(alert)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACING.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
