import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { ActivityIndicator, TextInput, useWindowDimensions, View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { useDebouncedInput } from '../../hooks/useDebouncedInput';
import { setBrowseFilters, useBrowseStore } from '../../stores/browseStore';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

/** At the default text size, a narrower window clips the placeholder's examples. */
const MIN_WIDTH_WITH_EXAMPLES = 300;

export function SearchField({ isBusy }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const showsExamples = width / fontScale >= MIN_WIDTH_WITH_EXAMPLES;
  const queryText = useBrowseStore((state) => state.queryText);
  const input = useDebouncedInput(queryText, (text) => setBrowseFilters({ queryText: text }));

  function clearText() {
    input.setValue('');
    input.flush();
  }

  return (
    <Row gap="none" style={styles.field}>
      <View style={styles.iconSlot}>
        {isBusy ? (
          <ActivityIndicator aria-label="Updating" color={colors.accent} />
        ) : (
          <Icon name="search" color="secondaryText" />
        )}
      </View>
      <TextInput
        aria-label="Search"
        placeholder={showsExamples ? 'Search strollers, coats, 2T…' : 'Search'}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={input.value}
        maxLength={TEXT_LIMITS.searchQuery.max}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        onChangeText={input.setValue}
        onSubmitEditing={input.flush}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={clearText} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  iconSlot: { width: SIZES.touchTarget, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
