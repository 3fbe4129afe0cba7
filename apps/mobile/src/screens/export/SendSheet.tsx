import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Project } from '@offline-mapper/core/model/project.ts';
import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { useShareMap } from '../../sharing/use-share-map.ts';
import { useAppContext, useSheets, useToasts } from '../../state/app-context.ts';
import { describeError, isCancellation } from '../../text/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { MessageSheet } from '../../ui/MessageSheet.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsKeyboardVisible } from '../feature-form/use-is-keyboard-visible.ts';
import { AuthorNameField } from '../settings/AuthorNameField.tsx';
import { UNDO_ENDS_TEXT } from './export-text.ts';
import { SendContents } from './SendContents.tsx';
import type { ExportDestination } from './use-export-delivery.ts';
import { useSendProject } from './use-send-project.ts';

const PROJECT_TEXTS = {
  title: 'Send project',
  purpose: 'Colleagues can open this file, or merge it into their copy. It is also your backup.',
  failure: 'Project not sent',
};

const TEMPLATE_TEXTS = {
  title: 'Send as template',
  purpose: 'Colleagues start with empty layers. What they collect merges back into this project.',
  failure: 'Template not sent',
};

interface SendSheetProps {
  project: Project;
  isTemplate: boolean;
}

export function SendSheet({ project, isTemplate }: SendSheetProps): ReactNode {
  const { storage, diagnostics } = useAppContext();
  const { showSheet, hideSheet } = useSheets();
  const { showError } = useToasts();
  const sendProject = useSendProject();
  const shareMap = useShareMap();
  const map = useEntity('maps', project.mapId);
  const { authorName } = useSettings();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [name, setName] = useState('');
  const texts = isTemplate ? TEMPLATE_TEXTS : PROJECT_TEXTS;

  // Every way out of the sheet stores a typed name first. Each `leave` replaces or hides the sheet.
  const exit = useAction(async (leave: () => unknown) => {
    if (name.trim() !== '') await updateSettings(storage, { authorName: name.trim() });
    await leave();
  });

  async function sendFile(destination: ExportDestination): Promise<void> {
    try {
      await sendProject({ projectId: project.id, isTemplate, destination });
    } catch (error) {
      if (isCancellation(error)) return;
      diagnostics.recordError(error);
      showSheet(
        <MessageSheet
          title={texts.failure}
          tone="danger"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: () => void sendFile(destination) }}
        />,
      );
    }
  }

  async function shareMapAndReturn(baseMap: BaseMap): Promise<void> {
    try {
      await shareMap(baseMap);
      showSheet(<SendSheet project={project} isTemplate={isTemplate} />);
    } catch (error) {
      showError(error);
    }
  }

  function closeSheet(): void {
    // A name that cannot be stored must not keep the sheet open.
    if (exit.error === null) exit.run(hideSheet);
    else hideSheet();
  }

  return (
    <Sheet
      title={texts.title}
      subtitle={project.name}
      onClose={closeSheet}
      footer={
        <>
          <ErrorNotice error={exit.error} />
          <ButtonRow>
            <Button
              label="Save to device"
              icon={Download}
              onPress={() => exit.run(() => sendFile('device'))}
            />
            <Button
              label="Send"
              icon={Share}
              variant="primary"
              onPress={() => exit.run(() => sendFile('share'))}
            />
          </ButtonRow>
        </>
      }
    >
      {/* The field comes first while typing, since a small phone then has room for little else. */}
      {!isKeyboardVisible && <Text color="textSecondary">{texts.purpose}</Text>}
      {authorName === '' && (
        <AuthorNameField placeholder="A person or a crew" value={name} onChangeText={setName} />
      )}
      {project.canUndoMerge && <Notice tone="warning" title={UNDO_ENDS_TEXT} />}
      <SendContents
        projectId={project.id}
        isTemplate={isTemplate}
        map={map}
        onShareMap={(baseMap) => exit.run(() => shareMapAndReturn(baseMap))}
      />
    </Sheet>
  );
}
