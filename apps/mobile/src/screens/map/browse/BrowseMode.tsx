import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { AccuracyChip } from '../../../map/controls/AccuracyChip.tsx';
import { Toolbar } from '../../../map/controls/Toolbar.tsx';
import { useMapModeActions } from '../../../state/app-context.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { CameraPointItem } from '../camera-point/CameraPointItem.tsx';
import { useFeatureTap } from '../feature-card/use-feature-tap.tsx';
import { AddItem } from '../geometry/AddItem.tsx';
import { ActiveLayerChip } from '../layers/ActiveLayerChip.tsx';
import { LayersButton } from '../layers/LayersButton.tsx';
import { Legend } from '../layers/Legend.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from '../position/use-long-press-position.ts';
import { QuickPointItem } from '../quick-point/QuickPointItem.tsx';
import { TrackItem } from '../tracks/TrackItem.tsx';
import { MissingMapChip } from './MissingMapChip.tsx';
import { ProjectBar } from './ProjectBar.tsx';
import { ToolsItem } from './ToolsItem.tsx';

export function BrowseMode(): ReactNode {
  const { setMode } = useMapModeActions();
  useFeatureTap();
  useLongPressPosition();
  return (
    <ModeLayout
      top={
        <>
          <ProjectBar>
            <IconButton
              icon={Search}
              label="Search"
              variant="floating"
              onPress={() => setMode({ name: 'search' })}
            />
            <LayersButton />
          </ProjectBar>
          <MissingMapChip />
          <Legend />
        </>
      }
      chips={
        <>
          <AccuracyChip />
          <ActiveLayerChip />
        </>
      }
      toolbar={
        <Toolbar>
          <AddItem />
          <CameraPointItem />
          <QuickPointItem />
          <TrackItem />
          <ToolsItem />
        </Toolbar>
      }
    />
  );
}
