import type { ReactNode } from 'react';
import { AccuracyChip } from '../../../map/controls/AccuracyChip.tsx';
import { Toolbar } from '../../../map/controls/Toolbar.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from '../position/use-long-press-position.ts';
import { QuickPointItem } from '../quick-point/QuickPointItem.tsx';
import { ProjectBar } from './ProjectBar.tsx';

export function BrowseMode(): ReactNode {
  useLongPressPosition();
  return (
    <ModeLayout
      top={<ProjectBar />}
      chips={<AccuracyChip />}
      toolbar={
        <Toolbar>
          <QuickPointItem />
        </Toolbar>
      }
    />
  );
}
