import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import { Banner, ErrorBanner } from '../feedback/Banner';
import { BannerActions, OPEN_SETTINGS_ACTION } from '../feedback/BannerActions';

/** Explains the first of `failedUploads` and offers to remove it. A network failure can be retried. */
export function UploadFailureNotice({ failedUploads, onRemove }) {
  const [{ error, isRetryable }] = failedUploads;

  function retryUploads() {
    for (const upload of failedUploads) {
      if (upload.isRetryable) upload.retryUpload();
    }
  }

  const retryAction = { label: 'Try again', onPress: retryUploads };
  const removeAction = { label: 'Remove photo', onPress: onRemove };
  return (
    <ErrorBanner message={getErrorMessage(error)}>
      <BannerActions actions={isRetryable ? [retryAction, removeAction] : [removeAction]} />
    </ErrorBanner>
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
      <BannerActions
        actions={[{ label: 'Use library', onPress: onOpenLibrary }, OPEN_SETTINGS_ACTION]}
      />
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
