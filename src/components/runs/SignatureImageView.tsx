import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '../../database/schema/media';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MediaImage } from '../media/MediaImage';

interface SignatureImageViewProps {
  signature: Media;
}

export function SignatureImageView({ signature }: SignatureImageViewProps): ReactElement {
  return <MediaImage media={signature} fit="contain" style={useStyles().image} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    image: { height: 112, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  }),
);
