import { undoMerge } from '@offline-mapper/core/merge/undo-merge.ts';
import type { Project } from '@offline-mapper/core/model/project.ts';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { useServices } from '../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { describeSendState } from '../../text/projects.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import type { MenuItem } from '../../ui/MenuSheet.tsx';
import { SendSheet } from '../export/SendSheet.tsx';

/** Returns the items that both project menus have for sending a project and undoing a merge. */
export function useTeamworkItems(project: Project): MenuItem[] {
  const storage = useStorage();
  const { clock } = useServices();
  const { showSheet } = useSheets();
  const { showToast } = useToasts();

  function confirmUndo(): void {
    showSheet(
      <ConfirmSheet
        title="Undo the last merge?"
        message={`“${project.name}” goes back to how it was before the merge. To get those changes back, import the same file again.`}
        confirmLabel="Undo merge"
        isDestructive
        onConfirm={async () => {
          await undoMerge(storage, project.id);
          showToast({ tone: 'success', title: 'Merge undone' });
        }}
      />,
    );
  }

  const items: MenuItem[] = [
    {
      icon: Send,
      label: 'Send project',
      detail: describeSendState(project, clock.now()),
      onPress: () => showSheet(<SendSheet project={project} isTemplate={false} />),
    },
    {
      icon: LayoutTemplate,
      label: 'Send as template',
      detail: 'Layers and forms, without data',
      onPress: () => showSheet(<SendSheet project={project} isTemplate />),
    },
  ];
  if (project.canUndoMerge) {
    items.push({
      icon: Undo,
      label: 'Undo merge',
      detail: 'Possible until you edit or send the project',
      onPress: confirmUndo,
    });
  }
  return items;
}
