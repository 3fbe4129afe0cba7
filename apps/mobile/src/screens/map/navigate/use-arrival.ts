import { createArrivalDetector, type Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../services/context.ts';
import { useLocation } from '../../../state/app-context.ts';

/** Twice the largest arrival radius, so that GPS drift does not undo an arrival. */
const DEPARTURE_DISTANCE_M = 30;

/** Signals the first arrival at one target, and returns whether the user is there now. */
export function useArrival(guidance: Guidance | null): boolean {
  const { device } = useServices();
  const hasSignal = useLocation((state) => state.hasSignal);
  const [detectArrival] = useState(createArrivalDetector);
  const [isArrived, setIsArrived] = useState(false);

  if (guidance && hasSignal) {
    const isInRange = isArrived ? guidance.distanceM <= DEPARTURE_DISTANCE_M : guidance.isAtTarget;
    if (isInRange !== isArrived) setIsArrived(isInRange);
  }

  useEffect(() => {
    if (guidance === null || !hasSignal || !detectArrival(guidance)) return;
    device.playHaptic('success');
    AccessibilityInfo.announceForAccessibility('You have arrived');
  }, [guidance, hasSignal, detectArrival, device]);

  return isArrived;
}
