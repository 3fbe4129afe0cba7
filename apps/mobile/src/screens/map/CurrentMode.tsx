import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '../../state/app-context.ts';
import { BrowseMode } from './browse/BrowseMode.tsx';
import { PositionMode } from './position/PositionMode.tsx';

export function CurrentMode(): ReactNode {
  const mode = useStore(useAppContext().mapModeStore, (state) => state.mode);
  switch (mode.name) {
    case 'browse':
      return <BrowseMode />;
    case 'position':
      return <PositionMode position={mode.position} />;
  }
}
