import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Card } from '../common/Card';

const MAX_DIALOG_WIDTH = 360;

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
