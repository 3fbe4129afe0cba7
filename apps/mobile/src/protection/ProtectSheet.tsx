import {
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
  protectMap,
} from '@offline-mapper/core/map-catalog/protect-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../hooks/use-action.ts';
import { useSheets, useStorage, useToasts } from '../state/app-context.ts';
import { quoteName } from '../text/phrases.ts';
import { Button } from '../ui/Button.tsx';
import { ButtonRow } from '../ui/ButtonRow.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { MessageSheet } from '../ui/MessageSheet.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { PasswordField } from './PasswordField.tsx';
import { useSheetProgress } from './use-sheet-progress.tsx';

function NewPasswordSheet({ map }: { map: BaseMap }): ReactNode {
  const storage = useStorage();
  const { hideSheet } = useSheets();
  const { showToast } = useToasts();
  const { progressSheet, runTask } = useSheetProgress('Protecting map', map.name);
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTooShort = !isPasswordLongEnough(password);
  const isMismatched = password !== repeatedPassword;
  const protect = useSheetAction(async () => {
    await runTask((options) => protectMap(storage, map.id, password, options));
    showToast({ tone: 'success', title: 'Map protected' });
  });

  function submitPassword(): void {
    setIsSubmitted(true);
    if (!isTooShort && !isMismatched) protect.run();
  }

  return (
    progressSheet ?? (
      <Sheet
        title="Choose a password"
        subtitle={map.name}
        // A stray tap beside the sheet must not drop typed text.
        onClose={password === '' ? hideSheet : null}
        footer={
          <ButtonRow>
            <Button label="Cancel" onPress={hideSheet} />
            <Button
              label="Protect"
              icon={Lock}
              variant="primary"
              isBusy={protect.isRunning}
              onPress={submitPassword}
            />
          </ButtonRow>
        }
      >
        <PasswordField
          label="Password"
          placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
          value={password}
          error={
            isSubmitted && isTooShort ? `Use ${MIN_PASSWORD_LENGTH} characters or more.` : null
          }
          autoFocus
          autoComplete="new-password"
          onChangeText={setPassword}
        />
        <PasswordField
          label="Password again"
          value={repeatedPassword}
          error={isSubmitted && isMismatched ? 'The two passwords are different.' : null}
          autoComplete="new-password"
          onChangeText={setRepeatedPassword}
          onSubmitEditing={submitPassword}
        />
        <ErrorNotice error={protect.error} />
      </Sheet>
    )
  );
}

/** Warns that a lost password cannot be recovered, and then asks for one. */
export function ProtectSheet({ map }: { map: BaseMap }): ReactNode {
  const { showSheet } = useSheets();
  return (
    <MessageSheet
      title={`Protect ${quoteName(map.name)}?`}
      tone="warning"
      message={{
        title: 'A lost password can’t be recovered.',
        detail:
          'Nobody can open this map without it, not even you. The file you imported and copies you’ve already shared stay unprotected, and so do your own features.',
      }}
      dismissLabel="Cancel"
      action={{ label: 'Continue', onPress: () => showSheet(<NewPasswordSheet map={map} />) }}
    />
  );
}
