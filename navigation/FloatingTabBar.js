import { View } from 'react-native';

import { CountBadge } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { FIXED_HEIGHT_FONT_SCALE, RADII, SIZES, SPACING } from '../constants/theme';
import { createStyleHook } from '../contexts/ThemeContext';
import { useDisabledReason } from '../hooks/useAvailability';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useOpenGive } from '../hooks/useOpenGive';
import { useUnreadThreadCount } from '../hooks/useThreads';
import { useUnreadUpdateCount } from '../hooks/useUpdates';
import { playSelectionHaptic } from '../utils/haptics';

const CENTER_RING_WIDTH = 4;
const CENTER_RISE = 26;

const TABS = {
  Browse: { label: 'Browse', icon: 'grid' },
  Chats: { label: 'Chats', icon: 'chatbubbles' },
  MyLoop: { label: 'My loop', icon: 'sync-circle' },
  Profile: { label: 'Profile', icon: 'person' },
};

function TabLabel({ color = 'secondaryText', children }) {
  return (
    <ThemedText
      variant="tag"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
    >
      {children}
    </ThemedText>
  );
}

function TabButton({ route, navigation, isSelected, unreadCount = 0 }) {
  const styles = useStyles();
  const { label, icon } = TABS[route.name];
  const color = isSelected ? 'accent' : 'secondaryText';

  function selectTab() {
    playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <TabLabel color={color}>{label}</TabLabel>
    </Touchable>
  );
}

function GiveButton() {
  const styles = useStyles();
  const openGive = useOpenGive();
  const disabledReason = useDisabledReason();
  return (
    <View style={styles.centerSlot}>
      <View style={styles.centerRing} />
      <Touchable
        label="Give"
        disabledReason={disabledReason}
        onPress={() => openGive()}
        style={styles.centerTarget}
      >
        <View style={styles.centerButton}>
          <Icon name="camera" size="lg" color="onPrimary" />
        </View>
        <TabLabel>Give</TabLabel>
      </Touchable>
    </View>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const bottom = useBottomMargin() - SPACING.xs;
  const unreadCounts = { Chats: useUnreadThreadCount(), MyLoop: useUnreadUpdateCount() };
  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      route={route}
      navigation={navigation}
      isSelected={index === state.index}
      unreadCount={unreadCounts[route.name]}
    />
  ));

  return (
    <View role="tablist" style={[styles.container, { bottom }]}>
      <View style={styles.background} />
      {tabButtons.slice(0, 2)}
      <GiveButton />
      {tabButtons.slice(2)}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  // The container includes the raised button, so that all of the button receives touches.
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: SIZES.tabBar + CENTER_RISE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SIZES.tabBar,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    height: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  badge: { position: 'absolute', top: -SPACING.sm, left: SPACING.md },
  centerSlot: { flex: 1, alignSelf: 'stretch', alignItems: 'center' },
  centerRing: {
    position: 'absolute',
    width: SIZES.centerButton + 2 * CENTER_RING_WIDTH,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  centerTarget: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: CENTER_RING_WIDTH,
    paddingBottom: SPACING.md,
  },
  centerButton: {
    width: SIZES.centerButton,
    height: SIZES.centerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.headerStart,
    boxShadow: shadows.primary,
  },
}));
