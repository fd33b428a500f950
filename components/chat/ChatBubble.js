import { findScamSignal } from '@porchling/functions/domain/scamCheck';
import { useMemo } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/useAvailability';
import { formatClockTime } from '../../utils/dateFormatting';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'openActions', label: 'Copy or report' }];

const SCAM_NOTICES = {
  money: 'Everything on Porchling is free, so never send money.',
  verificationCode: 'Never share a verification code. A real neighbor won’t need one.',
};

export function SentBubble({ message }) {
  const styles = useStyles();
  const pendingStatus = useIsOnline() ? 'Sending…' : 'Waiting to send';
  const status = message.pending ? pendingStatus : formatClockTime(message.createdAt);
  return (
    <View
      accessible
      aria-label={`You: ${message.text}, ${status}`}
      style={[styles.bubble, styles.sentBubble]}
    >
      <ThemedText color="onPrimary">{message.text}</ThemedText>
      <Row gap="xs" style={styles.status}>
        <ThemedText variant="caption" color="onPrimary">
          {status}
        </ThemedText>
        <Icon name={message.pending ? 'time-outline' : 'checkmark'} size="xs" color="onPrimary" />
      </Row>
    </View>
  );
}

export function ReceivedBubble({ message, senderName, onOpenActions }) {
  const styles = useStyles();
  const scamSignal = useMemo(() => findScamSignal(message.text), [message.text]);
  const timeLabel = formatClockTime(message.createdAt);
  return (
    <Column gap="xs">
      <Touchable
        role="article"
        label={`${senderName}: ${message.text}, ${timeLabel}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onOpenActions}
        onLongPress={onOpenActions}
        style={[styles.bubble, styles.receivedBubble]}
      >
        <ThemedText>{message.text}</ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {timeLabel}
        </ThemedText>
      </Touchable>
      {scamSignal && (
        <Row gap="sm" style={styles.notice}>
          <Icon scalesWithText name="shield-outline" size="sm" color="warning" />
          <ThemedText variant="caption" color="warning" style={styles.noticeText}>
            {SCAM_NOTICES[scamSignal.kind]} Hold the message to report it.
          </ThemedText>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  sentBubble: {
    alignSelf: 'flex-end',
    borderTopRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  status: { alignSelf: 'flex-end' },
  notice: { alignItems: 'flex-start', padding: SPACING.xs },
  noticeText: { flex: 1 },
}));
