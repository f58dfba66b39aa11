import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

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
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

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
