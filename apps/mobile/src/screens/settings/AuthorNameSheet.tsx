import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { useState, type ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { AuthorNameField } from './AuthorNameField.tsx';

/** Saving an empty name removes it. */
export function AuthorNameSheet(): ReactNode {
  const storage = useStorage();
  const { hideSheet } = useSheets();
  const { authorName } = useSettings();
  const [name, setName] = useState(authorName);
  const save = useSheetAction(() => updateSettings(storage, { authorName: name.trim() }));
  return (
    <Sheet
      title="Label your changes"
      // A stray tap beside the sheet must not drop typed text.
      onClose={name === authorName ? hideSheet : null}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button
            label="Save"
            variant="primary"
            isBusy={save.isRunning}
            onPress={() => save.run()}
          />
        </ButtonRow>
      }
    >
      <AuthorNameField
        value={name}
        autoFocus
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
      />
      <ErrorNotice error={save.error} />
      <Text variant="caption" color="textSecondary">
        What you add or change from now on carries this name. It leaves this device only in files
        that you send or export.
      </Text>
    </Sheet>
  );
}
