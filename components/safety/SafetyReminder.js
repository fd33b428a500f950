import { getSafetyReminder } from '@porchling/functions/domain/safetyGuidance';
import { Linking, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { showErrorToast } from '../../utils/toasts';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { Banner } from '../feedback/Banner';

const RECALL_LINK_LABEL = 'Look up recalls';

export function RecallLink({ url }) {
  return (
    <Touchable
      role="link"
      label={RECALL_LINK_LABEL}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
      style={styles.link}
    >
      <ThemedText variant="label" color="accent">
        {RECALL_LINK_LABEL}
      </ThemedText>
      <Icon name="open-outline" size="sm" color="accent" />
    </Touchable>
  );
}

/** The reminder for `listing`, which is `{ category, title, description }`, if one applies. */
export function SafetyReminder({ listing }) {
  const reminder = getSafetyReminder(listing);
  if (!reminder) return null;
  return (
    <Banner
      icon="shield-checkmark"
      tone={reminder.isRestricted ? 'warning' : 'accent'}
      title={reminder.title}
      message={reminder.text}
      style={styles.banner}
    >
      <RecallLink url={reminder.recallUrl} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  banner: { paddingBottom: SPACING.xxs },
});
