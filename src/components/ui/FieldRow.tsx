import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Layout';

interface FieldRowProps {
  children: ReactNode;
}

const MIN_FIELD_WIDTH = 160;

/** Puts picker fields side by side, or stacks them on a narrow screen and with large text. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, child => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});
