import { Linking, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { Banner } from '../feedback/Banner';

/** Explains the first of `failedUploads`. A network failure offers a retry, and a refusal removal. */
export function UploadFailureNotice({ failedUploads, onRemove }) {
  const [{ error, isRetryable }] = failedUploads;
  const message = getErrorMessage(error);
  useAnnouncement(message);

  function retryUploads() {
    for (const upload of failedUploads) {
      if (upload.isRetryable) upload.retry();
    }
  }

  return (
    <Banner role="alert" icon="alert-circle" tone="danger" message={message}>
      <Row style={styles.actions}>
        {isRetryable ? (
          <Button
            isCompact
            variant="surface"
            icon="refresh"
            label="Try again"
            onPress={retryUploads}
          />
        ) : (
          <Button
            isCompact
            variant="surface"
            icon="trash-outline"
            label="Remove photo"
            onPress={onRemove}
          />
        )}
      </Row>
    </Banner>
  );
}

export function CameraDeniedNotice({ onOpenLibrary }) {
  const title = 'Camera access is off';
  useAnnouncement(title);
  return (
    <Banner
      icon="camera-outline"
      title={title}
      message="Choose a photo from your library, or allow the camera in Settings."
    >
      <Row wraps gap="sm" style={styles.actions}>
        <Button isCompact variant="surface" label="Use library" onPress={onOpenLibrary} />
        <Button
          isCompact
          variant="surface"
          label="Open Settings"
          onPress={() => Linking.openSettings()}
        />
      </Row>
    </Banner>
  );
}

/** Advice that never blocks posting: retake a dark photo, or add a fresh one when passing on. */
export function PhotoAdvice({ photos, isPassOn }) {
  const darkIndex = photos.findIndex((photo) => photo.analysis?.isDark);
  if (darkIndex >= 0) {
    const subject = photos.length === 1 ? 'This photo' : `Photo ${darkIndex + 1}`;
    const message = `${subject} looks dark. One taken near a window will show it better.`;
    return <Banner icon="sunny-outline" tone="accent" message={message} />;
  }
  if (!isPassOn || photos.some((photo) => photo.uri)) return null;
  return (
    <Banner
      icon="camera-outline"
      tone="accent"
      message="Add a fresh photo, so the next family sees how it looks today."
    />
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: SPACING.xs },
});
