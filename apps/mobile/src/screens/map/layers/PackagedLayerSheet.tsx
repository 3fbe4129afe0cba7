import { isPackagedLayer, type PackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import { copyPackagedLayer } from '@offline-mapper/core/packaged-layers/copy-layer.ts';
import { setPackagedLayerVisible } from '@offline-mapper/core/storage/packaged-layers.ts';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../../hooks/use-action.ts';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useProgressTask } from '../../../hooks/use-progress-task.tsx';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { describeLayerContent } from '../../../text/layers.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { DetailRow } from '../../../ui/DetailRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';

interface PackagedLayerSheetProps {
  layerId: string;
  /** Receives the copy. */
  projectId: string;
}

function CopyButton({ layer, projectId }: { layer: PackagedLayer; projectId: string }): ReactNode {
  const storage = useStorage();
  const runWithProgress = useProgressTask();
  const { showToast, showError } = useToasts();

  async function copyLayer(): Promise<void> {
    await runWithProgress({ title: 'Copying layer', subtitle: layer.name }, (options) =>
      copyPackagedLayer(storage, layer, projectId, options),
    );
    // The copy covers the original exactly. If this write fails, both stay on the map.
    const isHidden = await setPackagedLayerVisible(storage, layer, false).then(
      () => true,
      () => false,
    );
    showToast({
      tone: 'success',
      title: `${layer.name} copied to your layers`,
      detail: isHidden ? 'The map’s own layer is now hidden.' : undefined,
    });
  }

  const { run } = useAction(() => copyLayer().catch(showError));
  return <Button label="Copy to my layers" icon={Copy} variant="primary" onPress={() => run()} />;
}

/** Describes a layer of the base map, and offers an editable copy unless the map is protected. */
export function PackagedLayerSheet({ layerId, projectId }: PackagedLayerSheetProps): ReactNode {
  const formatter = useFormatter();
  const { hideSheet } = useSheets();
  const entity = useEntity('layers', layerId);
  const layer = entity && isPackagedLayer(entity) ? entity : undefined;
  const map = useEntity('maps', layer?.mapId ?? null);
  useEffect(() => {
    if (map === undefined) hideSheet();
  }, [map, hideSheet]);

  if (layer === undefined || map === undefined) return null;
  return (
    <Sheet
      title={layer.name}
      subtitle={describeLayerContent(layer, formatter)}
      footer={map.isProtected ? undefined : <CopyButton layer={layer} projectId={projectId} />}
    >
      <View>
        <DetailRow label="From the map" value={map.name} />
        <DetailRow
          label="Form"
          value={layer.fields.length > 0 ? formatCount(layer.fields.length, 'field') : 'No fields'}
          isLast
        />
      </View>
      {map.isProtected ? (
        <Notice
          tone="neutral"
          title="This map is protected"
          detail="Its layers can’t be edited, copied or exported. You can search them, snap to them and navigate to them."
        />
      ) : (
        <Notice
          tone="neutral"
          title="A map’s layers can’t be edited"
          detail="Copy this one into your project to change its features, add photos or export it."
        />
      )}
    </Sheet>
  );
}
