import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { BrandMark } from '../ui/BrandMark';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface BrandHeaderProps {
  tagline: string;
}

export function BrandHeader({ tagline }: BrandHeaderProps): ReactElement {
  return (
    <Column gap="sm" align="center" justify="flex-end" style={styles.header}>
      <BrandMark />
      <Typography role="heading" variant="title" style={styles.name}>
        Shiftproof
      </Typography>
      <Typography variant="input" color="textMuted" align="center">
        {tagline}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, paddingBottom: spacing.md },
  name: { fontSize: 28, lineHeight: 34 },
});
