import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FIXED_HEIGHT_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../contexts/ThemeContext';
import { joinLabelParts } from '../../utils/accessibility';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Photo } from '../common/Photo';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** Shows the picked file, or the uploaded copy if the system has cleared that file from its cache. */
export function DraftPhoto({ photo, size }) {
  const styles = useStyles();
  const [isFileMissing, setIsFileMissing] = useState(false);
  const style = [styles.photo, { width: size, height: size }];

  if (!photo.uri || isFileMissing) return <Photo photoUrl={photo.url} style={style} />;
  return (
    <Image
      source={{ uri: photo.uri }}
      accessibilityLabel=""
      onError={() => setIsFileMissing(true)}
      style={style}
    />
  );
}

function formatProgress({ progress }) {
  return `${Math.round(progress * 100)}%`;
}

function describeUpload(upload) {
  if (!upload) return null;
  return upload.error ? 'not uploaded' : `uploading ${formatProgress(upload)}`;
}

function UploadOverlay({ upload }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (upload.error) {
    return (
      <View style={[styles.overlay, styles.failedOverlay]}>
        <IconCircle icon="alert" tone="danger" />
      </View>
    );
  }
  return (
    <View style={styles.overlay}>
      <ActivityIndicator aria-hidden color={colors.onPrimary} />
      <View style={styles.progressTrack}>
        <View style={[styles.progressBar, { width: formatProgress(upload) }]} />
      </View>
    </View>
  );
}

/** A draft's photo at `index`. `upload` is absent once the photo is on the server. */
export function PhotoTile({ photo, index, upload, size, onPress }) {
  const styles = useStyles();
  const isCover = index === 0;
  const label = joinLabelParts(`Photo ${index + 1}`, isCover && 'cover', describeUpload(upload));
  return (
    <Touchable label={label} onPress={onPress}>
      <DraftPhoto photo={photo} size={size} />
      {upload ? (
        <UploadOverlay upload={upload} />
      ) : (
        <View style={styles.menuBadge}>
          <Icon name="ellipsis-horizontal" size="xs" />
        </View>
      )}
      {isCover && !upload && (
        <Tag
          label="Cover"
          maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
          tone="surface"
          style={styles.coverTag}
        />
      )}
    </Touchable>
  );
}

/** A dashed button that adds photos. With `isLarge` it shares the whole row with its sibling. */
export function AddPhotoTile({ label, icon, size, isLarge, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      style={[styles.addTile, { minWidth: size, minHeight: size }, isLarge && styles.largeAddTile]}
      {...touchableProps}
    >
      {isLarge ? (
        <IconCircle icon={icon} size={SIZES.button} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <ThemedText variant={isLarge ? 'label' : 'tag'} color="accent">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: { borderRadius: RADII.field, backgroundColor: colors.accentTint },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.backdrop,
  },
  failedOverlay: { borderWidth: SIZES.border, borderColor: colors.danger },
  progressTrack: {
    width: '64%',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.headerControlBorder,
  },
  progressBar: { height: SPACING.xs, backgroundColor: colors.onPrimary },
  menuBadge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  coverTag: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  largeAddTile: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.lg },
}));
