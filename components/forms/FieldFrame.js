import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" style={styles.row}>
      <Icon scalesWithText name="alert-circle" size="sm" color="danger" />
      <ThemedText role="alert" variant="caption" color="danger" style={styles.text}>
        {message}
      </ThemedText>
    </Row>
  );
}

/** The label above a form control and the error or hint below it. `accessory` ends the label's line. */
export function FieldFrame({
  label,
  isOptional = false,
  accessory,
  hint,
  errorMessage,
  style,
  children,
}) {
  return (
    <Column gap="sm" style={style}>
      <Row gap="sm" style={styles.row}>
        <ThemedText variant="label" style={styles.text}>
          {label}
          {isOptional && (
            <ThemedText variant="caption" color="secondaryText">
              {'  Optional'}
            </ThemedText>
          )}
        </ThemedText>
        {accessory}
      </Row>
      {children}
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <ThemedText variant="caption" color="secondaryText">
          {hint}
        </ThemedText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
