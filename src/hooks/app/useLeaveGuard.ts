import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { unsavedFormAdded, unsavedFormRemoved } from '../../store/slices/unsavedForms';
import { useAppDispatch } from './useStore';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Call this after saving and before navigating away. */
  allowLeave: () => void;
}

/** Asks before the screen closes with unsaved changes. Render `DiscardChangesSheet` with it. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  useEffect(() => {
    if (!hasChanges) {
      return;
    }
    dispatch(unsavedFormAdded());
    return () => void dispatch(unsavedFormRemoved());
  }, [hasChanges, dispatch]);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
