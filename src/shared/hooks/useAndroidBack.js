import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` and does nothing else. */
export function useAndroidBack(isActive, onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => presses.remove();
  }, [isActive]);
}
