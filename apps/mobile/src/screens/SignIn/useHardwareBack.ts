import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen has the focus, Android's back button calls `onBack` instead of closing it. */
export function useHardwareBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    // usePreventRemove would miss the press on the stack's first screen, where it exits the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return (): void => subscription.remove();
  }, [isFocused]);
}
