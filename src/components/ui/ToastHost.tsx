import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { sheetClosed, sheetOpened, toastExpired } from '../../store/slices/toast';
import { fixedColors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const DURATIONS_MS = { success: 2500, error: 6000 };
// Clears a footer button or the tab bar.
const BOTTOM_OFFSET = sizes.button + spacing.xxl + spacing.sm;

/** Keeps toasts away from the calling sheet for as long as it is mounted. */
export function useMoveToastToTop(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(sheetOpened());
    return () => void dispatch(sheetClosed());
  }, [dispatch]);
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  const isSheetOpen = useAppSelector(state => state.toast.openSheetCount > 0);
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
  const position = isSheetOpen
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, position]}
    >
      <Icon source={isError ? AlertCircle : CheckCircle} color="surface" />
      <Typography variant="label" color="surface" style={styles.message}>
        {toast.message}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      pointerEvents: 'none',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.text,
      boxShadow: `0 4px 12px ${fixedColors.shadow}`,
    },
    error: { backgroundColor: colors.danger },
    message: { flex: 1 },
  }),
);
