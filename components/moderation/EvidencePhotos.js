import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../../constants/theme';
import { useAuthorizationHeaders } from '../../hooks/useAuthorizationHeaders';
import { Row } from '../common/Flex';
import { Photo, PhotoThumbnail } from '../common/Photo';
import { Touchable } from '../common/Touchable';

/** A report's photos, which the server sends only to a moderator's token. A press enlarges one. */
export function EvidencePhotos({ photoUrls }) {
  const headers = useAuthorizationHeaders();
  const [enlargedUrl, setEnlargedUrl] = useState(null);

  return (
    <Row wraps gap="sm">
      {photoUrls.map((photoUrl, index) => {
        const isEnlarged = photoUrl === enlargedUrl;
        const source = { photoUrl: headers && photoUrl, headers };
        return (
          <Touchable
            key={photoUrl}
            label={`Photo ${index + 1} of ${photoUrls.length}`}
            aria-expanded={isEnlarged}
            onPress={() => setEnlargedUrl(isEnlarged ? null : photoUrl)}
            style={isEnlarged && styles.enlargedTarget}
          >
            {isEnlarged ? (
              <Photo {...source} isLarge contentFit="contain" style={styles.enlargedPhoto} />
            ) : (
              <PhotoThumbnail {...source} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  enlargedTarget: { width: '100%' },
  enlargedPhoto: { width: '100%', aspectRatio: 1, borderRadius: RADII.field },
});
