import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { Image as ImageIcon } from 'react-native-feather/icons/Image';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import type { MediaSource } from '../../services/media/download';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

interface MediaImageProps {
  media: MediaSource;
  /** `contain` shows the whole image, and says in words why a missing one is missing. */
  fit?: 'cover' | 'contain';
  /** Gives the image its size. */
  style: StyleProp<ViewStyle>;
}

const PLACEHOLDERS = {
  loading: { icon: ImageIcon, text: 'Loading' },
  not_uploaded: { icon: UploadCloud, text: 'Still uploading from the phone that took it' },
  failed: { icon: AlertCircle, text: 'Could not be uploaded from the phone that took it' },
  unavailable: { icon: CloudOff, text: 'Shows when you are back online' },
};

export function MediaImage({ media, fit = 'cover', style }: MediaImageProps): ReactElement {
  const styles = useStyles();
  const file = useMediaUri(media);
  const name = media.kind === 'photo' ? 'Photo' : 'Signature';

  if (file.state === 'ready') {
    return (
      <View style={[styles.frame, media.kind === 'signature' && styles.signatureBackground, style]}>
        <Image
          accessible
          accessibilityLabel={name}
          source={{ uri: file.uri }}
          recyclingKey={media.id}
          contentFit={fit}
          // The file is already on disk, and a second copy would outlive a deletion.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const { icon, text } = PLACEHOLDERS[media.uploadState === 'failed' ? 'failed' : file.state];
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${text}`}
      style={[styles.frame, styles.placeholder, style]}
    >
      <Icon source={icon} color="textMuted" />
      {fit === 'contain' && (
        <Typography variant="detail" color="textMuted" align="center">
          {text}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    signatureBackground: { backgroundColor: fixedColors.white },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.neutralTint,
    },
  }),
);
