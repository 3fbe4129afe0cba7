import {
  loadAttemptStatus,
  type AttemptStatus,
} from '@offline-mapper/core/map-catalog/password-attempts.ts';
import { unlockMap } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSheetAction } from '../hooks/use-action.ts';
import { useSheets, useStorage } from '../state/app-context.ts';
import { formatCount } from '../text/numbers.ts';
import { Button } from '../ui/Button.tsx';
import { ButtonRow } from '../ui/ButtonRow.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Text } from '../ui/Text.tsx';
import { LockoutCountdown } from './LockoutCountdown.tsx';
import { PasswordField } from './PasswordField.tsx';
import { useSheetProgress } from './use-sheet-progress.tsx';

interface UnlockSheetProps {
  map: BaseMap;
  /** Called after unlocking, and after "Not now", since the user's own data needs no password. */
  onContinue?: () => void;
}

export function UnlockSheet({ map, onContinue }: UnlockSheetProps): ReactNode {
  const storage = useStorage();
  const { hideSheet } = useSheets();
  const { progressSheet, runTask } = useSheetProgress('Unlocking map', map.name);
  const [password, setPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);
  const [status, setStatus] = useState<AttemptStatus | null>(null);

  const refreshStatus = useCallback(
    // The status is only displayed. `unlockMap` enforces it, and reports the same failure.
    () => loadAttemptStatus(storage, map.id).then(setStatus, () => setStatus(null)),
    [storage, map.id],
  );
  useEffect(() => void refreshStatus(), [refreshStatus]);

  const unlock = useSheetAction(async () => {
    try {
      await runTask((options) => unlockMap(storage, map.id, password, options));
    } catch (error) {
      await refreshStatus();
      throw error;
    }
    onContinue?.();
  });

  function submitPassword(): void {
    setSubmittedPassword(password);
    if (password !== '') unlock.run();
  }

  function skipUnlocking(): void {
    hideSheet();
    onContinue?.();
  }

  function endLockout(): void {
    setPassword('');
    setSubmittedPassword(null);
    void refreshStatus();
  }

  const failureCode = getFailure(unlock.error)?.code;
  const isPasswordFailure = failureCode === 'wrongPassword' || failureCode === 'tooManyAttempts';
  const lockoutEndsAtMs = status?.lockoutEndsAtMs ?? null;

  function describePasswordProblem(): string | null {
    if (password !== submittedPassword) return null;
    if (password === '') return 'Enter the password.';
    if (!isPasswordFailure) return null;
    if (status === null) return 'Wrong password.';
    return `Wrong password. ${formatCount(status.remainingAttemptCount, 'try', 'tries')} left.`;
  }

  return (
    progressSheet ?? (
      <Sheet
        title="Unlock map"
        subtitle={map.name}
        footer={
          <ButtonRow>
            <Button label="Not now" onPress={skipUnlocking} />
            <Button
              label="Unlock"
              icon={LockOpen}
              variant="primary"
              isBusy={unlock.isRunning}
              isDisabled={lockoutEndsAtMs !== null}
              onPress={submitPassword}
            />
          </ButtonRow>
        }
      >
        {lockoutEndsAtMs === null ? (
          <PasswordField
            label="Password"
            value={password}
            error={describePasswordProblem()}
            autoFocus
            autoComplete="current-password"
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
          />
        ) : (
          <LockoutCountdown endsAtMs={lockoutEndsAtMs} onOutdated={endLockout} />
        )}
        <ErrorNotice error={isPasswordFailure ? null : unlock.error} />
        <Text variant="caption" color="textSecondary">
          You can see and export your own work without the password.
        </Text>
      </Sheet>
    )
  );
}
