import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Zoom from 'react-native-zoom-reanimated';

import { Row } from '../components/common/Flex';
import { Tag } from '../components/common/Tag';
import { LargePhoto } from '../components/items/LargePhoto';
import { PhotoPager } from '../components/items/PhotoPager';
import { ExitButton } from '../components/layout/GradientHeader';
import { SPACING } from '../constants/theme';
import { createStyleHook, useTheme } from '../contexts/ThemeContext';

const DOUBLE_TAP_CONFIG = { defaultScale: 2.5 };

export function PhotoViewerScreen({ route }) {
  const { title, photoUrls, initialIndex } = route.params;
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function renderPhoto(photoUrl, index) {
    return (
      <View style={{ width, height }}>
        <Zoom doubleTapConfig={DOUBLE_TAP_CONFIG} onZoomStateChange={setIsZoomed}>
          <LargePhoto
            photoUrl={photoUrl}
            contentFit="contain"
            label={`${title}, photo ${index + 1}`}
            style={{ width, height }}
          />
        </Zoom>
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <LinearGradient
        colors={[colors.photoViewer, colors.transparent]}
        style={[styles.statusBarScrim, { height: 2 * topInset }]}
      />
      <Row style={[styles.controls, { top: topInset + SPACING.sm }]}>
        <ExitButton type="close" variant="surface" />
        {photoUrls.length > 1 && (
          <Tag
            tone="surface"
            label={`${selectedIndex + 1} of ${photoUrls.length}`}
            style={styles.counter}
          />
        )}
      </Row>
      <PhotoPager
        photoUrls={photoUrls}
        renderPhoto={renderPhoto}
        initialScrollIndex={initialIndex}
        scrollEnabled={!isZoomed}
        onIndexChange={setSelectedIndex}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.photoViewer },
  statusBarScrim: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    opacity: 0.8,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: SPACING.gutter,
    right: SPACING.gutter,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  counter: { alignSelf: 'center' },
}));
