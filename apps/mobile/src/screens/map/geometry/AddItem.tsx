import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useSheets } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { AddSheet } from './AddSheet.tsx';

export function AddItem(): ReactNode {
  const { projectId } = useOpenProject();
  const { addFeature } = useFeatureEditor();
  const { showSheet } = useSheets();
  return (
    <ToolbarItem
      icon={Plus}
      label="Add"
      onPress={() => showSheet(<AddSheet projectId={projectId} onAdd={addFeature} />)}
    />
  );
}
