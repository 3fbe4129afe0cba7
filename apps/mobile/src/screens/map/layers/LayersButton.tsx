import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useOpenProject } from '../project-context.ts';
import { LayerManagerSheet } from './LayerManagerSheet.tsx';

export function LayersButton(): ReactNode {
  const { projectId } = useOpenProject();
  const { showSheet } = useSheets();
  return (
    <IconButton
      icon={Layers}
      label="Layers"
      variant="floating"
      onPress={() => showSheet(<LayerManagerSheet projectId={projectId} />)}
    />
  );
}
