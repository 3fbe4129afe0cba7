import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import { findNextNearest } from '@offline-mapper/core/tracking/next-nearest.ts';
import { useAction } from '../../../hooks/use-action.ts';
import { useAppContext, useSheets, useToasts } from '../../../state/app-context.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';

/** A walk along the features of one layer that need a description. */
export interface Round {
  /** Leaving `current` while it still needs a description skips it for the rest of the round. */
  goToNextNearest: (current: Feature) => void;
  isSearching: boolean;
}

export function useRound(skippedIds: readonly string[]): Round {
  const { storage, locationStore, mapModeStore } = useAppContext();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();

  function navigateToFeature(featureId: string, nextSkippedIds: readonly string[]): void {
    const { mode, setMode } = mapModeStore.getState();
    // The user can stop while the search runs.
    if (mode.name !== 'navigate') return;
    setMode({
      name: 'navigate',
      destination: { kind: 'feature', featureId },
      skippedIds: nextSkippedIds,
    });
  }

  async function findNext(current: Feature, excludedIds: string[]): Promise<Feature | undefined> {
    const { fix } = locationStore.getState();
    const position = fix ? getFixPosition(fix) : findLabelPosition(current.geometry);
    const query = { layerId: current.layerId, position, excludedIds };
    return (await findNextNearest(storage, query))?.feature;
  }

  function offerSkipped(featureId: string): void {
    showSheet(
      <ConfirmSheet
        title="Only skipped ones are left"
        message="They still need a description. You can go back to them, nearest first."
        cancelLabel="Not now"
        confirmLabel="Go back to them"
        onConfirm={() => navigateToFeature(featureId, [])}
      />,
    );
  }

  async function advanceRound(current: Feature): Promise<void> {
    const visitedIds = [...skippedIds, current.id];
    const next = await findNext(current, visitedIds);
    if (next) {
      navigateToFeature(next.id, current.status === 'needs_description' ? visitedIds : skippedIds);
      return;
    }
    const skipped = await findNext(current, [current.id]);
    if (skipped) offerSkipped(skipped.id);
    else showToast({ tone: 'neutral', title: 'No other feature here needs a description' });
  }

  const { run, isRunning } = useAction((current: Feature) =>
    advanceRound(current).catch(showError),
  );
  return { goToNextNearest: run, isSearching: isRunning };
}
