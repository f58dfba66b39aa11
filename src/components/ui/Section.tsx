import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { Column, Row } from './Layout';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row>
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
        {action && <TextButton {...action} style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The touch target extends into the surrounding gaps without making the row taller.
  action: { marginVertical: -spacing.md, maxWidth: '50%', justifyContent: 'flex-end' },
});
