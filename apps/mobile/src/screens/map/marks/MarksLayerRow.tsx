import { setMarksVisible } from '@offline-mapper/core/storage/marks.ts';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { ColorTile } from '../../../ui/LayerTile.tsx';
import { MAP_COLORS } from '../../../ui/tokens.ts';
import { FixedRow } from '../layers/FixedRow.tsx';
import { useMarks, useMarksVisibility } from './use-marks.ts';

/** Shows or hides all of the project's marks. Renders nothing when it has none. */
export function MarksLayerRow({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const { showError } = useToasts();
  const markCount = useMarks(projectId).length;
  const areMarksVisible = useMarksVisibility(projectId);
  if (markCount === 0) return null;
  return (
    <FixedRow
      title="Marks"
      subtitle={formatCount(markCount, 'mark')}
      tile={<ColorTile icon={PencilLine} color={MAP_COLORS.unfinished} />}
      isVisible={areMarksVisible}
      onChange={(isVisible) => void setMarksVisible(storage, projectId, isVisible).catch(showError)}
    />
  );
}
