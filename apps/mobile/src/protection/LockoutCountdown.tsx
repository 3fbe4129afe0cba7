import {
  LOCKOUT_DURATION_MS,
  MAX_ATTEMPT_COUNT,
} from '@offline-mapper/core/map-catalog/password-attempts.ts';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useNowMs } from '../hooks/use-now.ts';
import { formatNumber } from '../text/numbers.ts';
import { Measurement } from '../ui/Measurement.tsx';
import { Notice } from '../ui/Notice.tsx';
import { ProgressBar } from '../ui/ProgressBar.tsx';

interface LockoutCountdownProps {
  endsAtMs: number;
  /** Called when the time is up, and when the clock has been set back. */
  onOutdated: () => void;
}

export function LockoutCountdown({ endsAtMs, onOutdated }: LockoutCountdownProps): ReactNode {
  const remainingMs = endsAtMs - useNowMs();
  const isOutdated = remainingMs <= 0 || remainingMs > LOCKOUT_DURATION_MS;
  const shownMs = Math.max(0, Math.min(remainingMs, LOCKOUT_DURATION_MS));
  const notifyOutdated = useEffectEvent(onOutdated);
  useEffect(() => {
    if (isOutdated) notifyOutdated();
  }, [isOutdated]);

  return (
    <>
      <Notice
        tone="danger"
        title={`${formatNumber(MAX_ATTEMPT_COUNT)} wrong passwords in a row`}
        detail="Check the password with whoever sent you this map."
      />
      <Measurement
        size="large"
        quantity={{ value: formatNumber(Math.ceil(shownMs / 1000)), unit: 's' }}
        label="until you can try again"
      />
      <ProgressBar label="Time left" fraction={shownMs / LOCKOUT_DURATION_MS} />
    </>
  );
}
