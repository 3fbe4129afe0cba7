import type { Project } from '@offline-mapper/core/model/project.ts';
import { setProjectDeleted } from '@offline-mapper/core/storage/projects.ts';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useUndoableDeletion } from '../../hooks/use-undoable-deletion.ts';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { quoteName } from '../../text/phrases.ts';
import { describeMissingMap } from '../../text/projects.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { BaseMapSheet } from './BaseMapSheet.tsx';
import { useTeamworkItems } from './use-teamwork-items.tsx';

export function ProjectOptionsMenu({ project }: { project: Project }): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const deleteWithUndo = useUndoableDeletion();
  const teamworkItems = useTeamworkItems(project);
  const projectId = project.id;

  function confirmDeletion(): void {
    showSheet(
      <ConfirmSheet
        title={`Delete ${quoteName(project.name)}?`}
        message="Its layers, features, attachments, tracks, marks and bookmarks go with it. You can restore it from Recently deleted for 30 days."
        confirmLabel="Delete project"
        isDestructive
        onConfirm={() =>
          deleteWithUndo('Project deleted', (isDeleted) =>
            setProjectDeleted(storage, projectId, isDeleted),
          )
        }
      />,
    );
  }

  return (
    <MenuSheet
      title={project.name}
      subtitle={project.description || undefined}
      items={[
        {
          icon: Pencil,
          label: 'Rename',
          onPress: () => navigation.navigate('EditProject', { projectId }),
        },
        {
          icon: MapIcon,
          label: 'Change base map',
          detail: describeMissingMap(project),
          onPress: () => showSheet(<BaseMapSheet project={project} />),
        },
        ...teamworkItems,
        {
          icon: Share,
          label: 'Export',
          onPress: () => navigation.navigate('Export', { projectId }),
        },
        { icon: Trash, label: 'Delete', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
