import { StyleSheet } from 'react-native';

import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

export function PrivacyNote({ firstName }) {
  return (
    <Row gap="sm">
      <Icon name="lock-closed" size="xs" color="secondaryText" />
      <ThemedText variant="caption" color="secondaryText" style={styles.text}>
        Only you and {firstName} can see this
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
