import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/theme';

/** Returns the distance from the bottom of the window to a bar or button that is fixed there. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

export function useIsInTab() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom padding that lets scrolling content clear the home bar and the tab bar. */
export function useScrollBottomPadding() {
  const tabBarHeight = useIsInTab() ? SIZES.tabBar + SIZES.centerButton / 2 : 0;
  return useBottomMargin() + tabBarHeight + SPACING.md;
}
