import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 600;

/** Returns true for a short time after `isShown` turns true, while a second tap may still land. */
export function useIsNewlyShown(isShown: boolean): boolean {
  const [wasShown, setWasShown] = useState(isShown);
  useEffect(() => {
    const timer = setTimeout(() => setWasShown(isShown), isShown ? DOUBLE_TAP_WINDOW_MS : 0);
    return () => clearTimeout(timer);
  }, [isShown]);
  return isShown && !wasShown;
}
