import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** A caption that says who can see something. */
export function PrivacyNote({ children }) {
  return (
    <Row gap="sm">
      <Icon name="lock-closed" size="xs" color="secondaryText" />
      <ThemedText variant="caption" color="secondaryText" style={styles.text}>
        {children}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
