import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clampRadius, MAX_RADIUS_MI, MIN_RADIUS_MI } from '@porchling/functions/domain/distance';
import Slider from '@react-native-community/slider';
import { useContext, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { RADII, SIZES, TYPOGRAPHY } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { IsInSheetContext } from '../overlays/Sheet';

/** Returns the clamped radius in `text`, such as "12", "2,5" or "10 mi", or null if it has no number. */
function parseRadius(text) {
  const radiusMi = Number.parseFloat(text.normalize('NFKC').replace(',', '.'));
  return Number.isNaN(radiusMi) ? null : clampRadius(radiusMi);
}

/** A slider with a typed value. `onChange(radiusMi)` is called at each change, except during a drag. */
export function RadiusSlider({ label = 'Distance', radiusMi, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  // The text shown during a drag or while typing; null shows `radiusMi`.
  const [pendingText, setPendingText] = useState(null);
  const isDraggingRef = useRef(false);

  function handleTyping(text) {
    setPendingText(text);
    const typedRadiusMi = parseRadius(text);
    if (typedRadiusMi !== null) onChange(typedRadiusMi);
  }

  function startDrag() {
    isDraggingRef.current = true;
  }

  function commitSliderValue(value) {
    isDraggingRef.current = false;
    setPendingText(null);
    onChange(clampRadius(value));
  }

  /** A screen reader changes the value without starting or completing a drag. */
  function handleSliderChange(value) {
    if (isDraggingRef.current) setPendingText(String(value));
    else commitSliderValue(value);
  }

  return (
    <View>
      <Row gap="sm">
        <ThemedText variant="label" style={styles.label}>
          {label}
        </ThemedText>
        <Input
          aria-label={`${label} in miles`}
          value={pendingText ?? String(radiusMi)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={handleTyping}
          onBlur={() => setPendingText(null)}
          style={styles.input}
        />
        <ThemedText variant="label" color="accent">
          mi
        </ThemedText>
      </Row>
      <Slider
        accessibilityLabel={label}
        value={radiusMi}
        minimumValue={MIN_RADIUS_MI}
        maximumValue={MAX_RADIUS_MI}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.primary}
        onSlidingStart={startDrag}
        onValueChange={handleSliderChange}
        onSlidingComplete={commitSliderValue}
        style={styles.slider}
      />
      <Row aria-hidden style={styles.scale}>
        {[MIN_RADIUS_MI, MAX_RADIUS_MI].map((limitMi) => (
          <ThemedText key={limitMi} variant="caption" color="secondaryText">
            {limitMi} mi
          </ThemedText>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { flex: 1 },
  input: {
    width: SIZES.thumbnail,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.tag,
    backgroundColor: colors.accentTint,
    color: colors.accent,
    fontSize: TYPOGRAPHY.cardTitle.fontSize,
    fontWeight: TYPOGRAPHY.cardTitle.fontWeight,
    textAlign: 'center',
  },
  slider: { height: SIZES.touchTarget },
  scale: { justifyContent: 'space-between' },
}));
