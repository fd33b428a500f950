import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Row } from '../common/Flex';
import { LargePhoto } from './LargePhoto';
import { PhotoPager } from './PhotoPager';
import { PhotoPlaceholder } from './PhotoPlaceholder';

const WINDOW_HEIGHT_RATIO = 0.39;
const DOT_SIZE = 7;

/** Returns the gallery's size. The content below covers its last `RADII.card` points. */
export function useGallerySize() {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * WINDOW_HEIGHT_RATIO) };
}

function PageDots({ pageCount, selectedIndex }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === selectedIndex && styles.selectedDot]} />
      ))}
    </Row>
  );
}

export function ItemGallery({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const size = useGallerySize();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { title, photoUrls, photoBlurhashes } = item;

  // The public photo URLs of a hidden item return status 404.
  if (item.isHidden || item.status === 'hidden') {
    return (
      <PhotoPlaceholder
        icon="eye-off-outline"
        message="Photos are hidden"
        style={[styles.gallery, size]}
      />
    );
  }

  function renderPhoto(photoUrl, index) {
    return (
      <LargePhoto
        photoUrl={photoUrl}
        blurhash={photoBlurhashes[index]}
        label={`Photo ${index + 1} of ${photoUrls.length}`}
        onPress={() =>
          navigation.navigate('PhotoViewer', { title, photoUrls, initialIndex: index })
        }
        style={size}
      />
    );
  }

  return (
    <View style={[styles.gallery, size]}>
      <PhotoPager
        photoUrls={photoUrls}
        renderPhoto={renderPhoto}
        onIndexChange={setSelectedIndex}
      />
      {photoUrls.length > 1 && (
        <PageDots pageCount={photoUrls.length} selectedIndex={selectedIndex} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  gallery: { backgroundColor: colors.accentTint },
  dots: {
    position: 'absolute',
    bottom: RADII.card + SPACING.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    opacity: 0.3,
  },
  selectedDot: { width: SPACING.gutter, opacity: 1 },
}));
