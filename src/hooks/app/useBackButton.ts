import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Takes over Android's back button while the calling component is mounted. A screen stays mounted
 * under the next one, so an overlay inside a screen passes that screen's focus as `isEnabled`.
 */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent((): boolean => {
    if (isEnabled) {
      onPress();
    }
    return isEnabled;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
