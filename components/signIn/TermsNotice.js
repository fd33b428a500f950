import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

function PolicyLink({ policyId, label }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigation.navigate('Policy', { policyId })}
    >
      <ThemedText variant="captionStrong" color="accent">
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** The links have their own line, because a link nested in text cannot have a 44-point target. */
export function TermsNotice() {
  return (
    <View>
      <ThemedText variant="caption" color="secondaryText" align="center">
        Joining means you’re 18+ and accept the
      </ThemedText>
      <Row wraps gap="none" style={styles.links}>
        <PolicyLink policyId="terms" label="Community terms" />
        <ThemedText variant="caption" color="secondaryText">
          {'\u00a0and\u00a0'}
        </ThemedText>
        <PolicyLink policyId="privacy" label="Privacy policy" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'flex-start', justifyContent: 'center' },
});
