import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';
import { toastShown } from '../../store/slices/toast';
import { useAppDispatch } from './useStore';

export interface ToastControls {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export function useToast(): ToastControls {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showSuccess: message => {
        dispatch(toastShown({ kind: 'success', message }));
        void notificationAsync(NotificationFeedbackType.Success);
      },
      showError: message => {
        dispatch(toastShown({ kind: 'error', message }));
        void notificationAsync(NotificationFeedbackType.Error);
      },
    }),
    [dispatch],
  );
}
