import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { Illustration } from './Illustration';

export function CenteredMessage({ title, message }) {
  return (
    <Column gap="sm">
      <ThemedText role="heading" variant="section" align="center">
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText color="secondaryText" align="center">
          {message}
        </ThemedText>
      )}
    </Column>
  );
}

/** `children` are the action buttons below the message. */
export function EmptyState({ illustration, title, message, children }) {
  const paddingVertical = useIsShortWindow() ? SPACING.sm : SPACING.xl;
  return (
    <Column gap="gutter" style={{ paddingVertical }}>
      {illustration && <Illustration name={illustration} />}
      <CenteredMessage title={title} message={message} />
      {children && <Column>{children}</Column>}
    </Column>
  );
}
