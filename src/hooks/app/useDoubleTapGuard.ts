import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/**
 * Returns true while a control that has just appeared could receive the second tap of a double tap:
 * after `isShown` turns true and, with `guardsFirstRender`, after the first render.
 */
export function useDoubleTapGuard(isShown: boolean, guardsFirstRender = false): boolean {
  const [wasShown, setWasShown] = useState(isShown && !guardsFirstRender);
  useEffect(() => {
    const timer = setTimeout(() => setWasShown(isShown), isShown ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [isShown]);
  return isShown && !wasShown;
}
