import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../../hooks/use-action.ts';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useOpenFeature } from '../../../hooks/use-open-feature.ts';
import { useMapModeActions, useToasts } from '../../../state/app-context.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { formatNumber } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { LoadingFeatureLayout } from '../LoadingFeatureLayout.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { GuidancePanel } from './GuidancePanel.tsx';
import type { Round } from './use-round.tsx';

function isLayerComplete({ statistics }: Layer): boolean {
  return statistics.completeCount === statistics.featureCount;
}

function formatProgress({ name, statistics: { completeCount, featureCount } }: Layer): string {
  return `${name} · ${formatNumber(completeCount)} of ${formatNumber(featureCount)} complete`;
}

interface RoundButtonsProps {
  feature: Feature;
  /** Undefined once the layer is deleted. */
  layer: Layer | undefined;
  round: Round;
  isArrived: boolean;
}

/** The yellow button is the round's next step: the form on arrival, and otherwise the next feature. */
function RoundButtons({ feature, layer, round, isArrived }: RoundButtonsProps): ReactNode {
  const { resetMode } = useMapModeActions();
  const { showError } = useToasts();
  const { editFeature } = useFeatureEditor();
  const openForm = useAction(() => editFeature(feature.id).catch(showError));
  const goToNext = (): void => round.goToNextNearest(feature);

  if (isArrived && feature.status === 'needs_description') {
    return (
      <ButtonRow>
        <Button label="Skip" icon={SkipForward} isBusy={round.isSearching} onPress={goToNext} />
        <Button
          label="Fill in form"
          icon={Pencil}
          variant="primary"
          onPress={() => openForm.run()}
        />
      </ButtonRow>
    );
  }
  const hasNext = layer !== undefined && !isLayerComplete(layer);
  return (
    <ButtonRow>
      {isArrived ? (
        <Button label="Open form" icon={Pencil} onPress={() => openForm.run()} />
      ) : (
        <Button label="Stop" onPress={resetMode} />
      )}
      {hasNext && (
        <Button
          label="Next nearest"
          icon={SkipForward}
          variant="primary"
          isBusy={round.isSearching}
          onPress={goToNext}
        />
      )}
      {!hasNext && isArrived && <Button label="Done" variant="primary" onPress={resetMode} />}
    </ButtonRow>
  );
}

function LayerProgress({ layer }: { layer: Layer }): ReactNode {
  const [wasComplete] = useState(isLayerComplete(layer));
  const { completeCount, featureCount } = layer.statistics;
  if (!isLayerComplete(layer)) {
    const fraction = completeCount / featureCount;
    return <ProgressBar label="Complete features" color="success" fraction={fraction} />;
  }
  if (wasComplete) return null;
  return (
    <Notice tone="success" title="All done" detail="Every feature in this layer is complete." />
  );
}

export function FeatureGuidance({
  featureId,
  round,
}: {
  featureId: string;
  round: Round;
}): ReactNode {
  const { resetMode } = useMapModeActions();
  const feature = useOpenFeature(featureId, resetMode);
  // Outlives a deletion, so that the round can go on from there, and the load of the next feature.
  const [lastFeature, setLastFeature] = useState(feature ?? null);
  if (feature && feature !== lastFeature) setLastFeature(feature);
  const layer = useEntity('layers', lastFeature?.layerId ?? null);

  if (feature === null) {
    const footer = lastFeature && (
      <RoundButtons feature={lastFeature} layer={layer} round={round} isArrived={false} />
    );
    return (
      <ModeLayout
        sheet={
          <SheetPanel
            title="Nothing to navigate to"
            subtitle={layer && formatProgress(layer)}
            onClose={resetMode}
            footer={footer}
          >
            <Notice
              tone="warning"
              title="This feature was deleted."
              detail="You can restore it from Recently deleted."
            />
          </SheetPanel>
        }
      />
    );
  }
  if (lastFeature === null || layer === undefined) return <LoadingFeatureLayout />;
  return (
    <GuidancePanel
      key={lastFeature.id}
      target={lastFeature.geometry}
      name={formatFeatureName(layer, lastFeature.attributes)}
      subtitle={formatProgress(layer)}
      header={<LayerProgress layer={layer} />}
      renderFooter={(isArrived) => (
        <RoundButtons feature={lastFeature} layer={layer} round={round} isArrived={isArrived} />
      )}
    />
  );
}
