import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useActiveLayer } from '../../../hooks/use-active-layer.ts';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { useSheets } from '../../../state/app-context.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { ColorDot } from '../../../ui/LayerTile.tsx';
import { useOpenProject } from '../project-context.ts';
import { ActiveLayerSheet } from './ActiveLayerSheet.tsx';

export function ActiveLayerChip(): ReactNode {
  const { projectId } = useOpenProject();
  const { showSheet } = useSheets();
  const layer = useActiveLayer(projectId);
  if (layer === undefined) return null;
  return (
    <MapChip
      label={layer.name}
      accessibilityLabel={`Active layer: ${layer.name}${layer.isVisible ? '' : ', hidden'}`}
      leading={
        layer.isVisible ? (
          <ColorDot color={layer.color} />
        ) : (
          <Icon icon={EyeOff} color="warning" size={16} />
        )
      }
      trailing={<Icon icon={ChevronDown} size={16} />}
      onPress={() => showSheet(<ActiveLayerSheet projectId={projectId} />)}
    />
  );
}
