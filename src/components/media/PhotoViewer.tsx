import { type ReactElement, useState } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { ChevronLeft } from 'react-native-feather/icons/ChevronLeft';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { X } from 'react-native-feather/icons/X';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import type { MediaSource } from '../../services/media/download';
import { fixedColors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { ColorSchemeContext } from '../../styles/theme';
import { capitalize, joinDetails } from '../../utils/text';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { MediaImage } from './MediaImage';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps<Photo> {
  photos: readonly Photo[];
  initialIndex: number;
  canRemove: (photo: Photo) => boolean;
  onRemove: (photo: Photo) => void;
  onClose: () => void;
}

export function PhotoViewer<Photo extends MediaSource>({
  photos,
  initialIndex,
  canRemove,
  onRemove,
  onClose,
}: PhotoViewerProps<Photo>): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { formatDayAndTime } = useTimeFormat();
  const { getName } = useMembers();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  function showAdjacentPhoto(offset: number): void {
    setRequestedIndex(Math.max(0, Math.min(index + offset, photos.length - 1)));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}
    >
      <ColorSchemeContext value="dark">
        <StatusBar barStyle="light-content" />
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.bar}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <Typography
              role="heading"
              variant="heading"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.fill}
            >
              Photo {index + 1} of {photos.length}
            </Typography>
            <View style={styles.action}>
              {canRemove(photo) && (
                <IconButton icon={Trash2} label="Remove photo" onPress={() => onRemove(photo)} />
              )}
            </View>
          </Row>
          <ZoomView key={photo.id} onSwipe={showAdjacentPhoto}>
            <MediaImage media={photo} fit="contain" style={styles.fill} />
          </ZoomView>
          <Row style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              disabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <View style={styles.fill}>
              <Typography color="textMuted" align="center">
                {joinDetails(
                  photo.authorId && getName(photo.authorId),
                  capitalize(formatDayAndTime(photo.capturedAt)),
                )}
              </Typography>
            </View>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.black },
  bar: { padding: spacing.xs },
  action: { width: sizes.touchTarget },
  fill: { flex: 1 },
});
