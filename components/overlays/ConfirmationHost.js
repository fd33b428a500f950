import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';
import { Dialog } from './Dialog';

/** Renders the dialog that `requestConfirmation` opens. */
export function ConfirmationHost() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Not now',
    icon = 'help',
    isDestructive,
  } = dialog;
  return (
    <Dialog onClose={() => closeDialog(false)}>
      <Column style={styles.summary}>
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={SIZES.thumbnail} />
        <ThemedText role="heading" variant="section" align="center">
          {title}
        </ThemedText>
        <ThemedText color="secondaryText" align="center">
          {message}
        </ThemedText>
      </Column>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={() => closeDialog(true)}
        />
        <Button label={cancelLabel} variant="plain" onPress={() => closeDialog(false)} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: SPACING.sm },
});
