import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import { MAX_PHOTO_COUNT } from '../../config/limits';
import { useAction } from '../../hooks/app/useAction';
import type { CapturedMedia } from '../../services/media/capture';
import type { MediaSource } from '../../services/media/download';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { AddPhotoTile } from './AddPhotoTile';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps<Photo> {
  photos: readonly Photo[];
  /** Colleagues' photos that are shown elsewhere and count towards the same limit. */
  otherPhotoCount?: number;
  /** Shows the camera tile while there is room, and receives each photo that it takes. */
  onAdd?: (photo: CapturedMedia) => unknown;
  /** Offers removal in the viewer, after a confirmation. */
  onRemove?: (photo: Photo) => unknown;
  canRemove?: (photo: Photo) => boolean;
  /** Content after the tiles, such as a hint. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip<Photo extends MediaSource>({
  photos,
  otherPhotoCount = 0,
  onAdd,
  onRemove,
  canRemove = () => onRemove !== undefined,
  children,
}: PhotoStripProps<Photo>): ReactElement {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const removePhoto = useAction(async () => {
    setPhotoToRemove(null);
    if (photoToRemove) {
      await onRemove?.(photoToRemove);
    }
  });
  const isFull = photos.length + otherPhotoCount >= MAX_PHOTO_COUNT;

  return (
    <Row wrap>
      {photos.map((photo, index) => {
        const isPending = photo.uploadState === 'pending';
        return (
          <Touchable
            key={photo.id}
            aria-label={`View photo ${index + 1}${isPending ? ', not uploaded yet' : ''}`}
            onPress={() => setViewedIndex(index)}
          >
            <MediaImage media={photo} style={styles.thumbnail} />
            {isPending && (
              <View style={styles.pendingMark}>
                <Icon source={UploadCloud} size={12} color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
      {onAdd && !isFull && <AddPhotoTile onCapture={onAdd} />}
      {onAdd && isFull && (
        <Typography variant="detail" color="textMuted">
          The limit is {MAX_PHOTO_COUNT} photos
          {otherPhotoCount > 0 ? ', including your colleagues’.' : '. Remove one to add another.'}
        </Typography>
      )}
      {children}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          canRemove={canRemove}
          onRemove={photo => {
            setViewedIndex(null);
            setPhotoToRemove(photo);
          }}
          onClose={() => setViewedIndex(null)}
        />
      )}
      <ConfirmSheet
        visible={photoToRemove !== null}
        title="Remove this photo?"
        message="It will no longer be part of the record."
        confirmLabel="Remove photo"
        onConfirm={removePhoto.run}
        onClose={() => setPhotoToRemove(null)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.tile },
    pendingMark: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.warningTint,
    },
  }),
);
