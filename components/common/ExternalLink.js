import { Linking, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { showErrorToast } from '../../utils/toasts';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Opens `url` in the browser. */
export function ExternalLink({ label, url }) {
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
      style={styles.link}
    >
      <ThemedText variant="label" color="accent" style={styles.label}>
        {label}
      </ThemedText>
      <Icon scalesWithText name="open-outline" size="sm" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});
