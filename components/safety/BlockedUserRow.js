import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useAvailability';
import { useUnblockUser } from '../../hooks/useBlocks';
import { formatElapsedTime } from '../../utils/dateFormatting';
import { formatFirstName } from '../../utils/labels';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { InitialAvatar } from '../common/InitialAvatar';
import { ThemedText } from '../common/ThemedText';

/** Below this width times the font scale, the button moves to its own line. */
const MIN_SUMMARY_WIDTH = 200;

export function BlockedUserRow({ block }) {
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  const offlineReason = useOfflineReason();
  const firstName = formatFirstName(block.blockedFirstName);
  const { unblockUser, isPending } = useUnblockUser({ userId: block.blockedId, firstName });

  return (
    <Card style={styles.card}>
      <Row style={[styles.summary, { flexBasis }]}>
        <InitialAvatar firstName={block.blockedFirstName} />
        <Column fills gap="xxs">
          <ThemedText variant="cardTitle">{firstName}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            Blocked {formatElapsedTime(block.createdAt)}
          </ThemedText>
        </Column>
      </Row>
      <Button
        isCompact
        variant="tinted"
        label="Unblock"
        accessibilityLabel={`Unblock ${firstName}`}
        disabledReason={offlineReason}
        isBusy={isPending}
        onPress={unblockUser}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  // The button widens only on a line of its own.
  summary: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
