import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { useBottomMargin, useScrollBottomPadding } from '../../hooks/useBottomInset';

/** Leaves room for an error message between the focused field and the keyboard. */
const FIELD_CLEARANCE = 56;

/**
 * The scrolling content of a screen, inside the page gutter. The focused field and `footer`
 * (a `FooterBar`) stay above the keyboard.
 */
export function ScrollBody({ footer, contentContainerStyle, ...scrollProps }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomMargin = useBottomMargin();
  const scrollBottomPadding = useScrollBottomPadding();
  const paddingBottom = footer ? SPACING.xl : scrollBottomPadding;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...scrollProps}
      />
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomMargin - SPACING.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
});
