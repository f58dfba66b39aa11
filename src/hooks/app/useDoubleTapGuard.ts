import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * Returns true while the second tap of a double tap on the previous screen could still arrive:
 * after each return to this screen and, with `guardsFirstFocus`, after it opens.
 */
export function useDoubleTapGuard(guardsFirstFocus = false): boolean {
  const [isGuarding, setIsGuarding] = useState(guardsFirstFocus);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsGuarding(true);
      };
    }, []),
  );
  return isGuarding;
}
