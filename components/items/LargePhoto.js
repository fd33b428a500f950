import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useAvailability';
import { usePhotoFailure } from '../../hooks/usePhotoFailure';
import { PhotoLayer } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { PhotoPlaceholder } from './PhotoPlaceholder';

/**
 * Layers the large variant over the thumbnail, which Browse has cached and which stays visible if
 * the large variant fails. With `onPress` it is a button.
 */
export function LargePhoto({ photoUrl, blurhash, contentFit, label, onPress, style }) {
  const isOnline = useIsOnline();
  const { hasFailed, recordFailure, clearFailure } = usePhotoFailure(photoUrl);

  if (hasFailed) {
    return (
      <PhotoPlaceholder
        icon={isOnline ? 'image-outline' : 'cloud-offline-outline'}
        message={isOnline ? 'Photo didn’t load' : 'Reconnect to see this photo'}
        onRetry={isOnline && clearFailure}
        style={style}
      />
    );
  }

  const layers = (
    <>
      <PhotoLayer
        photoUrl={photoUrl}
        contentFit={contentFit}
        blurhash={blurhash}
        onError={recordFailure}
      />
      {isOnline && <PhotoLayer isLarge photoUrl={photoUrl} contentFit={contentFit} />}
    </>
  );
  return onPress ? (
    <Touchable
      label={label}
      accessibilityHint="Opens the photo full screen"
      onPress={onPress}
      style={style}
    >
      {layers}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {layers}
    </View>
  );
}
