import type { Project } from '@offline-mapper/core/model/project.ts';
import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { describeMissingMap } from '../../../text/projects.ts';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { useDataImport } from '../../import/use-data-import.ts';
import { BaseMapSheet } from '../../projects/BaseMapSheet.tsx';
import { useTeamworkItems } from '../../projects/use-teamwork-items.tsx';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { pickData } = useDataImport();
  const teamworkItems = useTeamworkItems(project);
  const projectId = project.id;
  return (
    <MenuSheet
      title={project.name}
      subtitle={project.description || undefined}
      items={[
        {
          icon: List,
          label: 'Features',
          onPress: () => navigation.navigate('Features', { projectId }),
        },
        {
          icon: Route,
          label: 'Tracks',
          onPress: () => navigation.navigate('Tracks', { projectId }),
        },
        ...teamworkItems,
        {
          icon: Share,
          label: 'Export',
          onPress: () => navigation.navigate('Export', { projectId }),
        },
        { icon: FileInput, label: 'Import data', onPress: () => pickData({ projectId }) },
        {
          icon: MapIcon,
          label: 'Base map',
          detail: describeMissingMap(project),
          onPress: () => showSheet(<BaseMapSheet project={project} />),
        },
        {
          icon: Trash,
          label: 'Recently deleted',
          onPress: () => navigation.navigate('RecentlyDeleted', { projectId }),
        },
        { icon: Settings, label: 'Settings', onPress: () => navigation.navigate('Settings') },
      ]}
    />
  );
}
