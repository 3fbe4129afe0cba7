import type { Mark } from '@offline-mapper/core/model/mark.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { DrawingPanel, type PanelNote } from '../../../map/drawing/DrawingPanel.tsx';
import { useMapModeActions, useSheets, useToasts } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { Icon, type IconComponent } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { useMarkEditor, useMarkEditorStore, type MarkTool } from './mark-editor-store.ts';

const TOOL_HINTS: Record<MarkTool, string> = {
  select: 'Tap a mark to select it. Drag to move it.',
  text: 'Tap where the text should go.',
  arrow: 'Drag to the tip. Two fingers move the map.',
  freehand: 'One finger draws. Two move the map.',
  erase: 'Tap a mark, or drag across several.',
};

function ActionChip({
  icon,
  ...props
}: {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}): ReactNode {
  return <MapChip {...props} leading={<Icon icon={icon} size={18} />} />;
}

interface MarksPanelProps {
  selectedMark: Mark | undefined;
  areMarksVisible: boolean;
  onEditText: (mark: Mark) => void;
}

/** The hint, Undo and Done, and below them the actions that apply at the moment. */
export function MarksPanel({
  selectedMark,
  areMarksVisible,
  onEditText,
}: MarksPanelProps): ReactNode {
  const store = useMarkEditorStore();
  const { resetMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const tool = useMarkEditor((state) => state.tool);
  const canUndo = useMarkEditor((state) => state.undoStack.length + state.unsavedMarks.length > 0);
  const failedCount = useMarkEditor((state) =>
    state.hasSaveFailed ? state.unsavedMarks.length : 0,
  );
  const { undo, eraseMarks, saveUnsavedMarks, showMarks } = store.getState();

  function getNote(): PanelNote {
    if (failedCount > 0) {
      return {
        tone: 'danger',
        text: `${formatCount(failedCount, 'mark')} not saved. Storage may be full.`,
      };
    }
    if (!areMarksVisible) {
      return { tone: 'warning', icon: EyeOff, text: 'Marks are hidden. Drawing shows them again.' };
    }
    if (selectedMark === undefined) {
      return { tone: 'neutral', icon: Pointer, text: TOOL_HINTS[tool] };
    }
    const text =
      selectedMark.kind === 'arrow'
        ? 'Drag the arrow, or one of its ends.'
        : 'Drag the mark to move it.';
    return { tone: 'neutral', icon: Pointer, text };
  }

  function closeEditor(): void {
    saveUnsavedMarks().then(resetMode, () =>
      showSheet(
        <ConfirmSheet
          title="Discard unsaved marks?"
          message={`${formatCount(store.getState().unsavedMarks.length, 'mark')} couldn’t be saved. To keep your drawing, free up some space and try again.`}
          cancelLabel="Keep drawing"
          confirmLabel="Discard"
          isDestructive
          onConfirm={resetMode}
        />,
      ),
    );
  }

  return (
    <>
      <DrawingPanel
        title="Marks"
        leading={<Icon icon={PencilLine} size={20} />}
        action={
          <IconButton
            icon={Undo2}
            label="Undo"
            variant="muted"
            isDisabled={!canUndo}
            onPress={() => void undo().catch(showError)}
          />
        }
        figures={[]}
        note={getNote()}
        closeLabel="Close"
        onClose={closeEditor}
      />
      <View style={styles.actions}>
        {failedCount > 0 && (
          <ActionChip
            icon={RotateCw}
            label="Try again"
            onPress={() => void saveUnsavedMarks().catch(showError)}
          />
        )}
        {!areMarksVisible && (
          <ActionChip
            icon={PencilLine}
            label="Show marks"
            onPress={() => void showMarks().catch(showError)}
          />
        )}
        {selectedMark?.kind === 'text' && (
          <ActionChip icon={Pencil} label="Edit text" onPress={() => onEditText(selectedMark)} />
        )}
        {selectedMark && (
          <ActionChip
            icon={Trash}
            label="Delete"
            onPress={() => void eraseMarks([selectedMark.id]).catch(showError)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
