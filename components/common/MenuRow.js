import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" size="sm" color="secondaryText" />;

/** A row of a settings card or a menu. Without `onPress`, `trailing` holds the row's control. */
export function MenuRow({
  icon,
  label,
  description,
  isDestructive = false,
  trailing = CHEVRON,
  onPress,
  disabled,
  disabledReason,
}) {
  const caption = disabledReason ?? description;
  const content = (
    <>
      <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <Column fills gap="xxs">
        <ThemedText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </ThemedText>
        {Boolean(caption) && (
          <ThemedText variant="caption" color="secondaryText">
            {caption}
          </ThemedText>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      disabled={disabled}
      disabledReason={disabledReason}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
