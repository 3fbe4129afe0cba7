import Bookmark from 'lucide-react-native/icons/bookmark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useMapModeActions, useSheets } from '../../../state/app-context.ts';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';

const TOOLS = [
  { modeName: 'measure', icon: Ruler, label: 'Measure', detail: 'Distance and area' },
  {
    modeName: 'marks',
    icon: PencilLine,
    label: 'Marks',
    detail: 'Text, arrows and freehand drawing',
  },
  {
    modeName: 'bookmarks',
    icon: Bookmark,
    label: 'Bookmarks',
    detail: 'Save this view, or go to a saved one',
  },
  {
    modeName: 'identify',
    icon: ScanSearch,
    label: 'Identify',
    detail: 'List everything under a tap',
  },
] as const;

export function ToolsItem(): ReactNode {
  const { showSheet } = useSheets();
  const { setMode } = useMapModeActions();
  const items = TOOLS.map(({ modeName, ...item }) => ({
    ...item,
    onPress: () => setMode({ name: modeName }),
  }));
  return (
    <ToolbarItem
      icon={PencilRuler}
      label="Tools"
      onPress={() => showSheet(<MenuSheet title="Tools" items={items} />)}
    />
  );
}
