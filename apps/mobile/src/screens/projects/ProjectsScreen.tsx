import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEntities, useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page } from '../../ui/Page.tsx';
import { ProjectCard } from './ProjectCard.tsx';

export function ProjectsScreen({ navigation, route }: ScreenProps<'Projects'>): ReactNode {
  const { mapId = null } = route.params;
  const map = useEntity('maps', mapId);
  const projects = useEntities('projects')
    .filter((project) => mapId === null || project.mapId === mapId)
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  return (
    <Page
      kind="section"
      title="Projects"
      subtitle={map?.name ?? 'All projects'}
      footer={
        <Button
          label="New project"
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate('NewProject', { mapId })}
        />
      }
    >
      {projects.length === 0 ? (
        <EmptyState
          icon={FolderOpen}
          title={map ? 'No projects on this map yet.' : 'No projects yet.'}
          message="A project holds the points, photos and tracks of one piece of work."
        />
      ) : (
        <CardList items={projects} renderItem={(project) => <ProjectCard project={project} />} />
      )}
    </Page>
  );
}
