import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import type { ColorScheme } from '../../styles/theme';
import { useAppSelector } from './useStore';

/** Also applies the user's choice to the system's own views, such as pickers and the keyboard. */
export function useChosenColorScheme(): ColorScheme {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return appearance === 'system' ? systemScheme : appearance;
}
