import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Card } from '../common/Card';

const MAX_DIALOG_WIDTH = 360;
/** The second tap of a double tap on the opening control must not press a button of the dialog. */
const TOUCH_BLOCK_MS = 400;

function InitialTouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), TOUCH_BLOCK_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** A centered modal card that is open while it is mounted. Android Back calls `onClose`. */
export function Dialog({ onClose, children }) {
  const styles = useStyles();
  const paddingVertical = useSafeAreaInsets().top + SPACING.md;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View aria-modal onAccessibilityEscape={onClose} style={styles.backdrop}>
        <ScrollView contentContainerStyle={[styles.content, { paddingVertical }]}>
          <Card style={styles.card}>{children}</Card>
        </ScrollView>
        <InitialTouchBlocker />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  card: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
