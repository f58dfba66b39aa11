import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  trailing?: ReactNode;
}

export function ChoiceRow({
  role,
  checked,
  trailing = null,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      leading={
        <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
          {checked && <Icon source={Check} size={16} color="onPrimary" />}
        </View>
      }
      trailing={trailing}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.textMuted,
    },
    round: { borderRadius: radius.pill },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
