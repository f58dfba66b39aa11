import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

interface ListGroupProps {
  children: ReactNode;
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of an outlined group. A virtualised list renders these directly. */
export function ListGroupItem({
  isFirst,
  isLast,
  isHighlighted,
  children,
}: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {children}
    </View>
  );
}

/** A short list of rows in one outlined card, with separators. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    item: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    highlighted: { backgroundColor: colors.primaryTint },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  }),
);
