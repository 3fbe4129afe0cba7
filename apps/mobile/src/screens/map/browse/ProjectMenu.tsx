import type { Project } from '@offline-mapper/core/model/project.ts';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { BaseMapSheet } from '../../projects/BaseMapSheet.tsx';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const projectId = project.id;
  return (
    <MenuSheet
      title={project.name}
      subtitle={project.description || undefined}
      items={[
        {
          icon: Share,
          label: 'Export',
          onPress: () => navigation.navigate('Export', { projectId }),
        },
        {
          icon: MapIcon,
          label: 'Base map',
          onPress: () => showSheet(<BaseMapSheet project={project} />),
        },
      ]}
    />
  );
}
