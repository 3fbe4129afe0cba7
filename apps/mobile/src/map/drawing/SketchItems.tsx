import { getActiveVertex } from '@offline-mapper/core/geo/sketch.ts';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ToolbarItem } from '../controls/Toolbar.tsx';
import type { SketchStore } from './sketch-store.ts';

interface SketchItemProps {
  store: SketchStore;
  isDisabled?: boolean;
}

export function UndoItem({ store, isDisabled }: SketchItemProps): ReactNode {
  const canUndo = useStore(store, (state) => state.undoStack.length > 0);
  return (
    <ToolbarItem
      icon={Undo2}
      label="Undo"
      isDisabled={isDisabled || !canUndo}
      onPress={store.getState().undo}
    />
  );
}

/** Removes the highlighted vertex. */
export function RemoveItem({ store, isDisabled }: SketchItemProps): ReactNode {
  const hasVertex = useStore(store, (state) => getActiveVertex(state.current.sketch) !== null);
  return (
    <ToolbarItem
      icon={CircleMinus}
      label="Remove"
      isDisabled={isDisabled || !hasVertex}
      onPress={store.getState().removeActiveVertex}
    />
  );
}
