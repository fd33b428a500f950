import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

export function Banner({ icon, tone = 'warning', title, message, role, style, children }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon scalesWithText name={icon} size="sm" color={foreground} style={styles.icon} />
      <Column fills gap="xs">
        {Boolean(title) && (
          <ThemedText variant="label" color={foreground}>
            {title}
          </ThemedText>
        )}
        <ThemedText
          role={role}
          variant={title ? 'caption' : 'captionStrong'}
          color={title ? 'text' : foreground}
        >
          {message}
        </ThemedText>
        {children}
      </Column>
    </Row>
  );
}

/** Shows and announces a failure. Renders nothing without `message`. */
export function ErrorBanner({ message, children }) {
  useAnnouncement(message);
  return message ? (
    <Banner role="alert" icon="alert-circle" tone="danger" message={message}>
      {children}
    </Banner>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADII.field },
  icon: { marginTop: 1 },
});
