import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntities, useMaps } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { formatCount } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { Page } from '../../ui/Page.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { MapCard } from './MapCard.tsx';
import { useMapImport } from './use-map-import.tsx';

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactNode {
  const maps = useMaps();
  const projects = useEntities('projects');
  const { pickMap } = useMapImport();

  const allProjectsCard = (
    <Card>
      <LinkRow
        title="All projects"
        subtitle={projects.length === 0 ? 'None yet' : formatCount(projects.length, 'project')}
        leading={<IconDisc icon={FolderOpen} />}
        onPress={() => navigation.navigate('Projects', {})}
      />
    </Card>
  );

  return (
    <Page
      kind="root"
      title="Maps"
      action={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Button label="Import" icon={Download} variant="primary" onPress={pickMap} />
          {maps.length === 0 && (
            <Button
              label="Start without a map"
              onPress={() => navigation.navigate('NewProject', { mapId: null })}
            />
          )}
        </>
      }
    >
      {maps.length === 0 ? (
        <>
          {projects.length > 0 && <View style={styles.header}>{allProjectsCard}</View>}
          <EmptyState
            icon={MapIcon}
            title={'No maps yet.\nImport a map file.'}
            message="Choose a map package or an MBTiles file. It will work without a connection."
          />
        </>
      ) : (
        <CardList
          items={maps}
          header={allProjectsCard}
          renderItem={(map) => (
            <MapCard
              map={map}
              projectCount={projects.filter(({ mapId }) => mapId === map.id).length}
            />
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm } });
