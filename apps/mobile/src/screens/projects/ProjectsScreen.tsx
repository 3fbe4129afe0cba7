import FileInput from 'lucide-react-native/icons/file-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntities, useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { useDataImport } from '../import/use-data-import.ts';
import { ProjectCard } from './ProjectCard.tsx';

export function ProjectsScreen({ navigation, route }: ScreenProps<'Projects'>): ReactNode {
  const { mapId = null } = route.params;
  const { pickData } = useDataImport();
  const map = useEntity('maps', mapId);
  const projects = useEntities('projects')
    .filter((project) => mapId === null || project.mapId === mapId)
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  return (
    <Page
      kind="section"
      title="Projects"
      subtitle={map?.name ?? 'All projects'}
      action={
        <View style={styles.actions}>
          <IconButton
            icon={Trash}
            label="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted', {})}
          />
          <IconButton icon={FileInput} label="Import data" onPress={() => pickData(route.params)} />
        </View>
      }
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

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACE.sm } });
