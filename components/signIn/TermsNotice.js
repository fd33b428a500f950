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
        You must be 18 or older to join. By continuing you agree to the
      </ThemedText>
      <Row wraps gap="xs" style={styles.links}>
        <PolicyLink policyId="terms" label="Community terms" />
        <ThemedText variant="caption" color="secondaryText">
          and
        </ThemedText>
        <PolicyLink policyId="privacy" label="Privacy policy" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'flex-start', justifyContent: 'center' },
});
