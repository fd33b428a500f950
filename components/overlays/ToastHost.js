import { SECOND_MS } from '@porchling/functions/domain/durations';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Row } from '../common/Flex';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';

function ToastCard({ message, icon, tone }) {
  const styles = useStyles();
  return (
    <Row style={styles.toast}>
      <IconCircle icon={icon} tone={tone} />
      <ThemedText role="alert" variant="label" style={styles.message}>
        {message}
      </ThemedText>
    </Row>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1 }) => text1 && <ToastCard message={text1} icon="checkmark" tone="success" />,
  info: ({ text1 }) => <ToastCard message={text1} icon="information" tone="accent" />,
  error: ({ text1 }) => <ToastCard message={text1} icon="alert" tone="danger" />,
};

export function ToastHost() {
  // Below the header's buttons, so that a toast never blocks Back.
  const topOffset = useSafeAreaInsets().top + SIZES.touchTarget + SPACING.lg;
  return <Toast config={TOAST_RENDERERS} topOffset={topOffset} visibilityTime={4 * SECOND_MS} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.gutter,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
