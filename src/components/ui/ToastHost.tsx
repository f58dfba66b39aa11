import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { toastExpired } from '../../store/slices/toast';
import { fixedColors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const DURATIONS_MS = { success: 2500, error: 6000 };

/** Shows the toast over the header's title, clear of footers, sheets and the keyboard. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastExpired()), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.host, { top: insets.top }]}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Icon source={isError ? AlertCircle : CheckCircle} size={18} color="surface" />
        <Typography
          variant="label"
          color="surface"
          maxFontSizeMultiplier={1.5}
          style={styles.message}
        >
          {toast.message}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: 0,
      right: 0,
      paddingTop: spacing.xs,
      // The header's buttons stay in view on both sides.
      paddingHorizontal: sizes.touchTarget + spacing.xs,
      pointerEvents: 'none',
    },
    toast: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: colors.text,
      boxShadow: `0 4px 12px ${fixedColors.shadow}`,
    },
    error: { paddingVertical: spacing.sm, backgroundColor: colors.danger },
    message: { flexShrink: 1 },
  }),
);
