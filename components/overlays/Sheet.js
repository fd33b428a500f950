import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { registerOpenSheet } from '../../stores/sheetStore';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

const EXIT_ANIMATION = FadeOut.duration(150);

/** Inputs inside a sheet must be `BottomSheetTextInput`, which moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

function SheetBackdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, useStyles().backdrop]}
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it.
 *
 * `children` render through a portal one commit later than their parent, so the state of a text
 * input must live in a child component, not in the component that renders `Sheet`.
 */
export function Sheet({ title, subtitle, leading, onClose, children }) {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  // After a window resize BottomSheet ignores a move to `topInset`, so it must stop below that.
  const [maxHeight, setMaxHeight] = useState();
  const paddingBottom = useBottomMargin() + SPACING.sm;

  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(onClose), [onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
        <View
          onLayout={(event) => setMaxHeight(event.nativeEvent.layout.height)}
          style={[StyleSheet.absoluteFill, { top: topInset + SPACING.sm }]}
        />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={topInset}
          maxDynamicContentSize={maxHeight}
          // Content gestures would take drags away from the native slider and pickers.
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          backdropComponent={SheetBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View onAccessibilityEscape={onClose} style={[styles.content, { paddingBottom }]}>
              <Row>
                {leading}
                <Column fills gap="xxs">
                  <ThemedText role="heading" variant="section">
                    {title}
                  </ThemedText>
                  {Boolean(subtitle) && (
                    <ThemedText variant="caption" color="secondaryText">
                      {subtitle}
                    </ThemedText>
                  )}
                </Column>
                <IconButton
                  icon="close"
                  label="Close"
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </Row>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  handle: { width: SIZES.touchTarget, backgroundColor: colors.controlBorder },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
  closeButton: { alignSelf: 'flex-start', marginRight: -SPACING.sm },
}));
