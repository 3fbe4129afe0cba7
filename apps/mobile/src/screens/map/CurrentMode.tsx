import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '../../state/app-context.ts';
import { LocateMode } from '../analysis/LocateMode.tsx';
import { ResultMode } from '../analysis/ResultMode.tsx';
import { BookmarksMode } from './bookmarks/BookmarksMode.tsx';
import { BrowseMode } from './browse/BrowseMode.tsx';
import { FeatureCardMode } from './feature-card/FeatureCardMode.tsx';
import { GeometryMode } from './geometry/GeometryMode.tsx';
import { IdentifyMode } from './identify/IdentifyMode.tsx';
import { JumpMode } from './JumpMode.tsx';
import { MarksMode } from './marks/MarksMode.tsx';
import { MeasureMode } from './measure/MeasureMode.tsx';
import { NavigateMode } from './navigate/NavigateMode.tsx';
import { PositionMode } from './position/PositionMode.tsx';
import { SearchMode } from './search/SearchMode.tsx';
import { TrackMode } from './tracks/TrackMode.tsx';

export function CurrentMode(): ReactNode {
  const mode = useStore(useAppContext().mapModeStore, (state) => state.mode);
  switch (mode.name) {
    // One tree for both, so that a jump does not mount the controls again.
    case 'browse':
    case 'jump':
      return (
        <>
          <BrowseMode />
          {mode.name === 'jump' && <JumpMode camera={mode.camera} />}
        </>
      );
    case 'position':
      return <PositionMode position={mode.position} />;
    case 'feature':
      return <FeatureCardMode key={mode.featureId} featureId={mode.featureId} />;
    case 'geometry':
      return <GeometryMode />;
    case 'navigate':
      return <NavigateMode destination={mode.destination} skippedIds={mode.skippedIds} />;
    case 'locate':
      return <LocateMode featureId={mode.featureId} bounds={mode.bounds} />;
    case 'result':
      return <ResultMode query={mode.query} filter={mode.filter} />;
    case 'track':
      return <TrackMode key={mode.trackId} trackId={mode.trackId} />;
    case 'measure':
      return <MeasureMode />;
    case 'marks':
      return <MarksMode />;
    case 'bookmarks':
      return <BookmarksMode />;
    case 'identify':
      return <IdentifyMode />;
    case 'search':
      return <SearchMode />;
  }
}
