import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { useMemo, type ReactNode } from 'react';
import { useLocationAccess } from '../../../location/use-location-access.tsx';
import { AccuracyChip } from '../../../map/controls/AccuracyChip.tsx';
import { useMapLayerGroup } from '../../../map/map-context.ts';
import { buildDashedLineGroup } from '../../../map/style/guidance.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { useLocation, useMapModeActions, useToasts } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { CaptureBar } from './CaptureBar.tsx';
import { GuidanceReadout } from './GuidanceReadout.tsx';
import { useArrival } from './use-arrival.ts';
import { useGuidanceCamera } from './use-guidance-camera.ts';
import { useGuidance } from './use-guidance.ts';

interface GuidancePanelProps {
  /** Memoized. */
  target: Geometry;
  name: string;
  subtitle: string;
  /** Above the dial. */
  header?: ReactNode;
  renderFooter: (isArrived: boolean) => ReactNode;
}

/** Guides the user to one target. Give it a new key for each, because it signals arrival once. */
export function GuidancePanel({
  target,
  name,
  subtitle,
  header,
  renderFooter,
}: GuidancePanelProps): ReactNode {
  const { resetMode } = useMapModeActions();
  const { showError } = useToasts();
  const ensureAccess = useLocationAccess();
  const isAccessLost = useLocation(({ access }) => access !== null && access !== 'granted');
  const guidance = useGuidance(target);
  const isArrived = useArrival(guidance);
  const line = guidance?.line;
  const fitGuidance = useGuidanceCamera(target, guidance);

  useMapLayerGroup(
    'tracks',
    useMemo(() => buildDashedLineGroup('guidance', line), [line]),
  );
  useMapLayerGroup(
    'tool',
    useMemo(() => buildSelectionGroup('destination', [target]), [target]),
  );

  const accessFooter = (
    <ButtonRow>
      <Button label="Stop" onPress={resetMode} />
      <Button
        label="Allow location"
        variant="primary"
        onPress={() => void ensureAccess().catch(showError)}
      />
    </ButtonRow>
  );
  return (
    <ModeLayout
      onFreeAreaChange={fitGuidance}
      chips={
        <>
          <AccuracyChip />
          <CaptureBar />
        </>
      }
      sheet={
        <SheetPanel
          title={`To ${name}`}
          subtitle={subtitle}
          onClose={resetMode}
          footer={isAccessLost ? accessFooter : renderFooter(isArrived)}
        >
          {header}
          {isAccessLost ? (
            <Notice
              tone="warning"
              title="Location needed"
              detail="Allow it to get the direction and distance."
            />
          ) : (
            <GuidanceReadout guidance={guidance} isArrived={isArrived} />
          )}
        </SheetPanel>
      }
    />
  );
}
