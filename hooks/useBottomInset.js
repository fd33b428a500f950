import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/theme';

/** Includes the part of the center button that rises above the bar. */
export const TAB_BAR_CLEARANCE = SIZES.tabBar + SIZES.centerButton / 2;

/** Returns the distance from the bottom of the window to a bar or button that is fixed there. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

function useIsInTab() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom padding that lets scrolling content clear the home bar and the tab bar. */
export function useScrollBottomPadding() {
  const tabBarHeight = useIsInTab() ? TAB_BAR_CLEARANCE : 0;
  return useBottomMargin() + tabBarHeight + SPACING.md;
}
