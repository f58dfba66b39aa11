import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, rowProps.disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: colors.textMuted,
      backgroundColor: colors.neutralTint,
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    thumb: {
      width: 16,
      height: 16,
      marginLeft: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.textMuted,
    },
    thumbOn: { width: 22, height: 22, alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
  }),
);
