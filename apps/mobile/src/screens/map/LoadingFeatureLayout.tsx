import type { ReactNode } from 'react';
import { useIsSlow } from '../../hooks/use-is-slow.ts';
import { useMapModeActions } from '../../state/app-context.ts';
import { SheetPanel } from '../../ui/SheetPanel.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { ModeLayout } from './ModeLayout.tsx';

/** The layout of a mode until its feature is read. A slow read gets a sheet that can end the mode. */
export function LoadingFeatureLayout(): ReactNode {
  const { resetMode } = useMapModeActions();
  const isSlow = useIsSlow(true);
  return (
    <ModeLayout
      sheet={
        isSlow && (
          <SheetPanel title="Opening…" onClose={resetMode}>
            <SkeletonRows label="Loading the feature" rowCount={3} isFlush />
          </SheetPanel>
        )
      }
    />
  );
}
