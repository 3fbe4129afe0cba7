import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Mark, MarkStyle } from '@offline-mapper/core/model/mark.ts';
import Eraser from 'lucide-react-native/icons/eraser';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import { useEffect, type ReactNode } from 'react';
import { Toolbar, ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useMapState, useMapStore } from '../../../map/map-context.ts';
import { useAppContext, useSheets, useToasts } from '../../../state/app-context.ts';
import { ModeLayout } from '../ModeLayout.tsx';
import { useOpenProject } from '../project-context.ts';
import { EditedMarks } from './EditedMarks.tsx';
import { useMarkEditor, useMarkEditorStore } from './mark-editor-store.ts';
import { createMarkTool } from './mark-tools.ts';
import { MarksPanel } from './MarksPanel.tsx';
import { MarkTextSheet } from './MarkTextSheet.tsx';
import { MarkColorOptions, MarkWidthOptions } from './StyleOptions.tsx';
import { TouchSurface } from './TouchSurface.tsx';
import { useMarks, useMarksVisibility } from './use-marks.ts';

const TOOLS = [
  { name: 'select', icon: MousePointer2, label: 'Select' },
  { name: 'text', icon: Type, label: 'Text' },
  { name: 'arrow', icon: MoveUpRight, label: 'Arrow' },
  { name: 'freehand', icon: Signature, label: 'Draw' },
  { name: 'erase', icon: Eraser, label: 'Erase' },
] as const;

/** From this width the colours and the widths share one row. */
const MIN_SINGLE_ROW_MAP_WIDTH = 560;

/** Draws and edits marks. Each edit is stored as it is made. */
export function MarksMode(): ReactNode {
  const store = useMarkEditorStore();
  const mapStore = useMapStore();
  const { diagnostics } = useAppContext();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { projectId } = useOpenProject();
  const marks = useMarks(projectId);
  const areMarksVisible = useMarksVisibility(projectId);
  const tool = useMarkEditor((state) => state.tool);
  const nextStyle = useMarkEditor((state) => state.style);
  const selectedId = useMarkEditor((state) => state.selectedId);
  const isSingleRow = useMapState((state) => state.size.width >= MIN_SINGLE_ROW_MAP_WIDTH);
  const selectedMark = marks.find(({ id }) => id === selectedId);
  const { addMark, changeMark, endSession } = store.getState();
  useEffect(() => endSession, [endSession]);

  function addText(position: Position): void {
    const geometry = { type: 'Point', coordinates: position } as const;
    showSheet(
      <MarkTextSheet
        initialText=""
        onSave={(text) => addMark({ ...nextStyle, kind: 'text', geometry, text })}
      />,
    );
  }

  function editText(mark: Mark): void {
    showSheet(
      <MarkTextSheet
        initialText={mark.text ?? ''}
        onSave={(text) => changeMark(mark.id, { text })}
      />,
    );
  }

  function changeStyle(changes: Partial<MarkStyle>): void {
    if (selectedMark) changeMark(selectedMark.id, changes).catch(showError);
    else store.setState({ style: { ...nextStyle, ...changes } });
  }

  const touchTool = createMarkTool(tool, {
    store,
    mapStore,
    marks: areMarksVisible ? marks : [],
    onAddText: addText,
    onEditText: editText,
    onError: showError,
    // The panel shows this failure until it is resolved.
    onSaveError: (error) => diagnostics.recordError(error),
  });
  const styledKind = selectedMark?.kind ?? tool;
  const hasStyle = styledKind !== 'select' && styledKind !== 'erase';
  const styleProps = { markStyle: selectedMark ?? nextStyle, onChange: changeStyle };
  const colorOptions = hasStyle && <MarkColorOptions {...styleProps} />;
  return (
    <>
      <EditedMarks selectedMark={selectedMark} />
      <TouchSurface tool={touchTool} />
      <ModeLayout
        top={
          <MarksPanel
            selectedMark={selectedMark}
            areMarksVisible={areMarksVisible}
            onEditText={editText}
          />
        }
        chips={
          <>
            {hasStyle && <MarkWidthOptions {...styleProps} isText={styledKind === 'text'} />}
            {isSingleRow && colorOptions}
          </>
        }
        toolbar={
          <>
            {!isSingleRow && colorOptions}
            <Toolbar>
              {TOOLS.map(({ name, ...item }) => (
                <ToolbarItem
                  key={name}
                  {...item}
                  variant={name === tool ? 'active' : 'plain'}
                  onPress={() => store.setState({ tool: name, selectedId: null })}
                />
              ))}
            </Toolbar>
          </>
        }
      />
    </>
  );
}
