import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/context.ts';

/** Consumes Android's back button while mounted, unless another screen covers the caller's. */
export function useBackButton(onPress: () => void): void {
  const { device } = useServices();
  // Undefined in a modal sheet, which is above every screen.
  const screenNavigation = use(NavigationContext);
  const handlePress = useEffectEvent(() => {
    if (screenNavigation?.isFocused() === false) return false;
    onPress();
    return true;
  });
  useEffect(() => device.watchBackButton(() => handlePress()), [device]);
}
