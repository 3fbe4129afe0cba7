import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../../hooks/use-entities.ts';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { useSheets } from '../../../state/app-context.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { BaseMapSheet } from '../../projects/BaseMapSheet.tsx';
import { useOpenProject } from '../project-context.ts';

export function MissingMapChip(): ReactNode {
  const { showSheet } = useSheets();
  const project = useEntity('projects', useOpenProject().projectId);
  if (project === undefined || project.missingMapName === null) return null;
  return (
    <View style={styles.container}>
      <MapChip
        label="Base map missing"
        leading={<Icon icon={TriangleAlert} color="warning" size={18} />}
        onPress={() => showSheet(<BaseMapSheet project={project} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
