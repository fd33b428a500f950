import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/useAvailability';
import { Icon } from './Icon';

const FADE_DURATION_MS = 220;

/**
 * A stored photo (`photoUrl` is a `/media/{id}` path) that fades in from `blurhash`. A missing or
 * failed photo shows an icon, and a failed one loads again when connectivity changes.
 */
export function Photo({
  photoUrl,
  blurhash,
  isLarge = false,
  contentFit = 'cover',
  headers,
  label,
  style,
}) {
  const styles = useStyles();
  const { publicBaseUrl } = useAdapters().settings;
  const uri = `${publicBaseUrl}${photoUrl}${isLarge ? '' : '?size=thumbnail'}`;
  const attemptKey = `${uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      {!photoUrl || failedAttemptKey === attemptKey ? (
        <Icon name="image-outline" size="lg" color="secondaryText" />
      ) : (
        <Image
          source={{ uri, headers }}
          // Clears the previous photo when a list recycles this cell.
          recyclingKey={uri}
          placeholder={blurhash ? { blurhash } : undefined}
          contentFit={contentFit}
          placeholderContentFit="cover"
          transition={FADE_DURATION_MS}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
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
