import {
  buildBoundary,
  type Boundary,
  type BoundaryProblem,
} from '@offline-mapper/core/geo/boundary.ts';
import type { Track } from '@offline-mapper/core/model/track.ts';
import { readTrackPath } from '@offline-mapper/core/tracking/track-path.ts';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useAction } from '../../../hooks/use-action.ts';
import { useProgressTask } from '../../../hooks/use-progress-task.tsx';
import { useTrack } from '../../../recording/use-tracks.ts';
import { useMapLayerGroup } from '../../../map/map-context.ts';
import { buildTrackStartGroup } from '../../../map/style/tracks.ts';
import { useMapModeActions, useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import type { Message } from '../../../text/errors.ts';
import { MessageSheet } from '../../../ui/MessageSheet.tsx';
import { BoundaryPreview } from './BoundaryPreview.tsx';
import { TrackDetail } from './TrackDetail.tsx';

/** A shorter track converts before a progress sheet could be read. */
const MIN_PROGRESS_POINT_COUNT = 5000;

const PROBLEM_MESSAGES: Record<BoundaryProblem, Message> = {
  too_few_points: {
    title: 'A polygon needs at least 3 points.',
    detail: 'Record a track all the way around the area.',
  },
  no_area: {
    title: 'This track doesn’t enclose an area.',
    detail: 'Record a track all the way around it, ending near the start.',
  },
};

/** Track Detail, and the preview of its conversion to a polygon. */
export function TrackMode({ trackId }: { trackId: string }): ReactNode {
  const storage = useStorage();
  const { resetMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const { showError, hideSettledToast } = useToasts();
  const runWithProgress = useProgressTask();
  const track = useTrack(trackId);
  const [boundary, setBoundary] = useState<Boundary | null>(null);

  // "Track saved" would cover the track that it has just led to.
  useEffect(() => hideSettledToast(), [hideSettledToast]);

  const isDeleted = track === undefined;
  useEffect(() => {
    if (isDeleted) resetMode();
  }, [isDeleted, resetMode]);

  const [longitude, latitude] = track?.startPosition ?? [];
  useMapLayerGroup(
    'labels',
    useMemo(
      () =>
        longitude === undefined || latitude === undefined
          ? null
          : buildTrackStartGroup([longitude, latitude]),
      [longitude, latitude],
    ),
  );

  async function previewBoundary(source: Track): Promise<void> {
    const result =
      source.pointCount < MIN_PROGRESS_POINT_COUNT
        ? await buildBoundary(await readTrackPath(storage, source))
        : await runWithProgress({ title: 'Tracing the outline' }, async (options) =>
            buildBoundary(await readTrackPath(storage, source, options), options.signal),
          );
    if (result.isValid) {
      setBoundary(result);
      return;
    }
    const message = PROBLEM_MESSAGES[result.reason];
    showSheet(<MessageSheet title="Can’t make a polygon" tone="warning" message={message} />);
  }
  const convert = useAction((source: Track) => previewBoundary(source).catch(showError));

  if (track === undefined) return null;
  if (boundary === null) return <TrackDetail track={track} onConvert={() => convert.run(track)} />;
  return <BoundaryPreview track={track} boundary={boundary} onCancel={() => setBoundary(null)} />;
}
