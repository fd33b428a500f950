import { MAX_PHOTO_COUNT } from '@porchling/functions/domain/limits';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useDeleteUpload } from '../../hooks/usePhotoUploads';
import { removePhoto, setCoverPhoto } from '../../utils/listingDraft';
import { Column, Row } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { ActionSheet } from '../overlays/ActionMenu';
import { CameraDeniedNotice, PhotoAdvice, UploadFailureNotice } from './PhotoNotices';
import { AddPhotoTile, DraftPhoto, PhotoTile } from './PhotoTile';

const MIN_TILE_SIZE = 80;
const MAX_TILE_SCALE = 1.3;

/** Returns the side of the square tiles that fill a row between the page gutters and fit their labels. */
function useTileSize() {
  const { width, fontScale } = useWindowDimensions();
  const minSize = MIN_TILE_SIZE * Math.min(fontScale, MAX_TILE_SCALE);
  const rowWidth = width - 2 * SPACING.gutter + SPACING.sm;
  const columnCount = Math.floor(rowWidth / (minSize + SPACING.sm));
  return Math.floor(rowWidth / columnCount) - SPACING.sm;
}

function PhotoActionSheet({ photo, index, onMakeCover, onRemove, onClose }) {
  const isCover = index === 0;
  const coverAction = { icon: 'star-outline', label: 'Make it the cover', onPress: onMakeCover };
  const removeAction = {
    icon: 'trash-outline',
    label: 'Remove photo',
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <ActionSheet
      title={isCover ? 'Cover photo' : `Photo ${index + 1}`}
      subtitle="Families see the cover first."
      leading={<DraftPhoto photo={photo} size={SIZES.thumbnail} />}
      actions={isCover ? [removeAction] : [coverAction, removeAction]}
      onClose={onClose}
    />
  );
}

/** The draft's photos and the buttons that add more. `uploads` comes from `usePhotoUploads`. */
export function PhotoField({ params, draft, uploads }) {
  const { photos, changeDraft } = draft;
  const picker = usePhotoPicker(params, draft);
  const deleteUpload = useDeleteUpload();
  const size = useTileSize();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPhoto = photos[selectedIndex];
  const failedPhotos = photos.filter(({ id }) => uploads[id]?.error);
  const addTileProps = { size, isLarge: photos.length === 0, disabled: picker.isOpen };

  function discardPhoto(photo) {
    changeDraft(removePhoto, photo.id);
    deleteUpload(photo);
  }

  return (
    <Column>
      <Row wraps gap="sm">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            upload={uploads[photo.id]}
            size={size}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <>
            <AddPhotoTile
              label="Camera"
              icon="camera-outline"
              onPress={picker.openCamera}
              {...addTileProps}
            />
            <AddPhotoTile
              label="Library"
              icon="images-outline"
              onPress={picker.openLibrary}
              {...addTileProps}
            />
          </>
        )}
      </Row>
      {photos.length === 0 && !picker.isCameraDenied && (
        <ThemedText variant="caption" color="secondaryText">
          Add up to {MAX_PHOTO_COUNT} photos. A close-up of the tag or box helps us fill in the
          details.
        </ThemedText>
      )}
      {picker.isCameraDenied && <CameraDeniedNotice onOpenLibrary={picker.openLibrary} />}
      {failedPhotos.length > 0 && (
        <UploadFailureNotice
          failedUploads={failedPhotos.map(({ id }) => uploads[id])}
          onRemove={() => discardPhoto(failedPhotos[0])}
        />
      )}
      <PhotoAdvice photos={photos} isPassOn={Boolean(params.previousItemId)} />
      {selectedPhoto && (
        <PhotoActionSheet
          photo={selectedPhoto}
          index={selectedIndex}
          onMakeCover={() => changeDraft(setCoverPhoto, selectedPhoto.id)}
          onRemove={() => discardPhoto(selectedPhoto)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Column>
  );
}
