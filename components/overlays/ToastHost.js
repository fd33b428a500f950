import { SECOND_MS } from '@porchling/functions/domain/durations';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { TAB_BAR_CLEARANCE, useBottomMargin } from '../../hooks/useBottomInset';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

function ToastMessage({ message, icon }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.toast}>
      <Icon name={icon} color="background" />
      <ThemedText role="alert" variant="label" color="background" style={styles.message}>
        {message}
      </ThemedText>
    </Row>
  );
}

const TOAST_RENDERERS = {
  // The library renders a hidden "success" toast without text until the first one is shown.
  success: ({ text1 }) => text1 && <ToastMessage message={text1} icon="checkmark-circle" />,
  info: ({ text1 }) => <ToastMessage message={text1} icon="information-circle" />,
  error: ({ text1 }) => <ToastMessage message={text1} icon="warning" />,
};

/** Shows toasts above the keyboard and the tab bar, which is taller than a screen's footer. */
export function ToastHost() {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomMargin = useBottomMargin();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={Math.max(keyboardHeight, bottomMargin) + TAB_BAR_CLEARANCE + SPACING.md}
      // The library follows the keyboard only on iOS.
      avoidKeyboard={false}
      visibilityTime={4 * SECOND_MS}
    />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    marginHorizontal: SPACING.gutter,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    // Touches reach the content under the toast.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
