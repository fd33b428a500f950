import { Linking, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { showToast } from '../../utils/toasts';
import { Button } from '../common/Button';
import { Banner } from '../feedback/Banner';

export function ItemSafetyReminder({ reminder }) {
  const { title, text, recallUrl, isRestricted } = reminder;

  function openRecallPage() {
    Linking.openURL(recallUrl).catch(() => showToast(`We couldn’t open ${recallUrl}`, 'error'));
  }

  return (
    <Banner
      icon="shield-checkmark"
      tone={isRestricted ? 'warning' : 'accent'}
      title={title}
      message={text}
    >
      <Button
        isCompact
        role="link"
        variant="plain"
        icon="open-outline"
        label="Check for recalls"
        onPress={openRecallPage}
        style={styles.link}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -SPACING.sm },
});
