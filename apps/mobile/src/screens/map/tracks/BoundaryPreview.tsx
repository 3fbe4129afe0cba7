import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import type { Boundary } from '@offline-mapper/core/geo/boundary.ts';
import { findTargetLayer } from '@offline-mapper/core/model/layer.ts';
import type { Track } from '@offline-mapper/core/model/track.ts';
import { createBoundaryFeature } from '@offline-mapper/core/tracking/boundary-feature.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useAction } from '../../../hooks/use-action.ts';
import { useEntity, useLayers } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapLayerGroup, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { useServices } from '../../../services/context.ts';
import { useMapModeActions, useSheets, useStorage } from '../../../state/app-context.ts';
import { formatNumber } from '../../../text/numbers.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { FigureGrid } from './FigureGrid.tsx';
import { PolygonLayerSheet } from './PolygonLayerSheet.tsx';

function BoundarySummary({ boundary }: { boundary: Boundary }): ReactNode {
  const { formatArea, formatDistance } = useFormatter();
  const [ring = []] = boundary.geometry.coordinates;
  const droppedArea = joinQuantity(formatArea(boundary.droppedAreaM2));
  return (
    <>
      <FigureGrid
        figures={[
          { label: 'Area', quantity: formatArea(boundary.areaM2) },
          { label: 'Perimeter', quantity: formatDistance(boundary.perimeterM) },
          { label: 'Corners', quantity: { value: formatNumber(ring.length - 1), unit: '' } },
        ]}
      />
      {boundary.isRepaired && (
        <Notice
          tone="neutral"
          title="The track crosses itself"
          detail={
            boundary.droppedAreaM2 >= 1
              ? `The repaired outline leaves out ${droppedArea} of smaller loops.`
              : 'The repaired outline follows its outer edge.'
          }
        />
      )}
      {boundary.isClosingGapLarge && (
        <Notice
          tone="warning"
          title={`The track ends ${joinQuantity(formatDistance(boundary.closingGapM))} from its start`}
          detail="A straight line closes the gap. Check it on the map."
        />
      )}
    </>
  );
}

interface BoundaryPreviewProps {
  track: Track;
  boundary: Boundary;
  onCancel: () => void;
}

/** Shows the polygon that a track would become, and saves it into a layer of the user's choice. */
export function BoundaryPreview({ track, boundary, onCancel }: BoundaryPreviewProps): ReactNode {
  const storage = useStorage();
  const mapStore = useMapStore();
  const { device } = useServices();
  const { setMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const { projectId } = track;
  const activeLayerId = useEntity('projects', projectId)?.activeLayerId ?? null;
  const [chosenLayerId, setChosenLayerId] = useState(activeLayerId);
  const layer = findTargetLayer(useLayers(projectId), chosenLayerId, 'polygon');

  useMapLayerGroup(
    'tool',
    useMemo(() => buildSelectionGroup('boundary', [boundary.geometry]), [boundary]),
  );

  const save = useAction(async () => {
    const targetLayer = layer ?? (await resolveTargetLayer(storage, projectId, 'polygon'));
    const featureId = await createBoundaryFeature(storage, targetLayer, boundary, track.name);
    device.playHaptic('success');
    setMode({ name: 'feature', featureId });
  });

  function chooseLayer(): void {
    showSheet(
      <PolygonLayerSheet
        projectId={projectId}
        selectedLayerId={layer?.id}
        onSelect={setChosenLayerId}
      />,
    );
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} />
        <Button
          label={boundary.isRepaired ? 'Save repaired polygon' : 'Save polygon'}
          variant="primary"
          isBusy={save.isRunning}
          onPress={() => save.run()}
        />
      </ButtonRow>
    </>
  );
  return (
    <ModeLayout
      onFreeAreaChange={() => track.bounds && mapStore.getState().showBounds(track.bounds)}
      sheet={
        <SheetPanel
          title="Convert to Polygon"
          subtitle="The track is kept as it is."
          onClose={onCancel}
          footer={footer}
        >
          <BoundarySummary boundary={boundary} />
          <ListRow
            isFlush
            title={layer ? `Save into ${layer.name}` : 'Save into a new layer'}
            subtitle="Change layer"
            leading={layer ? <LayerTile layer={layer} /> : <IconDisc icon={Plus} />}
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={chooseLayer}
          />
        </SheetPanel>
      }
    />
  );
}
