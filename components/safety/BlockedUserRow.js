import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAvailability';
import { useUnblockUser } from '../../hooks/useBlocks';
import { formatElapsedTime } from '../../utils/dateFormatting';
import { formatFirstName } from '../../utils/labels';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { InitialAvatar } from '../common/InitialAvatar';
import { ThemedText } from '../common/ThemedText';

export function BlockedUserRow({ block }) {
  const isOnline = useIsOnline();
  const firstName = formatFirstName(block.blockedFirstName);
  const { unblockUser, isPending } = useUnblockUser({ userId: block.blockedId, firstName });

  return (
    <Card style={styles.card}>
      <Row style={styles.summary}>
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
        disabled={!isOnline}
        isBusy={isPending}
        onPress={unblockUser}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  summary: { flexGrow: 1, flexBasis: '55%' },
});
