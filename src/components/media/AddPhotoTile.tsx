import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Camera } from 'react-native-feather/icons/Camera';
import { useAction } from '../../hooks/app/useAction';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useToast } from '../../hooks/app/useToast';
import { useMediaCapture } from '../../hooks/media/useMediaCapture';
import type { CapturedMedia } from '../../services/media/capture';
import { radius, sizes } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { describeError, describeErrorCode } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface AddPhotoTileProps {
  onCapture: (photo: CapturedMedia) => unknown;
}

export function AddPhotoTile({ onCapture }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { permissions } = useAdapters();
  const { takePhoto } = useMediaCapture();
  const { showError } = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const addPhoto = useAction(
    async () => {
      const photo = await takePhoto();
      if (photo) {
        await onCapture(photo);
      }
    },
    error =>
      getErrorCode(error) === 'camera_denied' ? setIsDenied(true) : showError(describeError(error)),
  );

  return (
    <>
      <Touchable
        aria-label="Add photo"
        aria-busy={addPhoto.isRunning}
        onPress={() => addPhoto.run()}
        style={styles.tile}
      >
        {addPhoto.isRunning ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon source={Camera} color="primary" />
        )}
      </Touchable>
      <ConfirmSheet
        visible={isDenied}
        title="Camera access is off"
        message={describeErrorCode('camera_denied')}
        confirmLabel="Open settings"
        cancelLabel="Not now"
        destructive={false}
        onConfirm={() => {
          setIsDenied(false);
          void permissions.openSettings();
        }}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      width: sizes.thumbnail,
      height: sizes.thumbnail,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
  }),
);
