import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { createStyleHook } from '../../contexts/ThemeContext';
import { usePhotoFailure } from '../../hooks/usePhotoFailure';
import { Icon } from './Icon';

const FADE_DURATION_MS = 220;

/** Fills its parent with the stored photo at the path `photoUrl`, which fades in from `blurhash`. */
export function PhotoLayer({
  photoUrl,
  blurhash,
  isLarge = false,
  contentFit = 'cover',
  headers,
  onError,
}) {
  const { publicBaseUrl } = useAdapters().settings;
  const uri = `${publicBaseUrl}${photoUrl}${isLarge ? '' : '?size=thumbnail'}`;
  return (
    <Image
      source={{ uri, headers }}
      // Clears the previous photo when a list recycles this cell.
      recyclingKey={uri}
      placeholder={blurhash ? { blurhash } : undefined}
      contentFit={contentFit}
      placeholderContentFit="cover"
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A `PhotoLayer` in a tinted frame, which shows an icon if the photo is missing or fails. */
export function Photo({ photoUrl, style, ...layerProps }) {
  const styles = useStyles();
  const { hasFailed, recordFailure } = usePhotoFailure(photoUrl);
  return (
    <View style={[styles.frame, style]}>
      {!photoUrl || hasFailed ? (
        <Icon name="image-outline" size="lg" color="secondaryText" />
      ) : (
        <PhotoLayer photoUrl={photoUrl} onError={recordFailure} {...layerProps} />
      )}
    </View>
  );
}

export function PhotoThumbnail({ size = SIZES.thumbnail, ...photoProps }) {
  const borderRadius = size < SIZES.thumbnail ? RADII.tag : RADII.field;
  return <Photo style={{ width: size, height: size, borderRadius }} {...photoProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
