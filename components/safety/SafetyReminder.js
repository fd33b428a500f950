import { getSafetyReminder } from '@porchling/functions/domain/safetyGuidance';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ExternalLink } from '../common/ExternalLink';
import { Banner } from '../feedback/Banner';

export function RecallLink({ url }) {
  return <ExternalLink label="Look up recalls" url={url} />;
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
  banner: { paddingBottom: SPACING.xxs },
});
