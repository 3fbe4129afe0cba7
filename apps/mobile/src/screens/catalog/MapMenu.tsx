import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { renameMap } from '@offline-mapper/core/storage/maps.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { NameSheet } from '../../ui/NameSheet.tsx';
import { DeleteMapSheet } from './DeleteMapSheet.tsx';

export function MapMenu({ map, details }: { map: BaseMap; details: string }): ReactNode {
  const storage = useStorage();
  const { showSheet } = useSheets();
  return (
    <MenuSheet
      title={map.name}
      subtitle={details}
      items={[
        {
          icon: Pencil,
          label: 'Rename',
          onPress: () =>
            showSheet(
              <NameSheet
                title="Rename map"
                initialName={map.name}
                onSave={(name) => renameMap(storage, map.id, name)}
              />,
            ),
        },
        {
          icon: Trash,
          label: 'Delete',
          isDestructive: true,
          onPress: () => showSheet(<DeleteMapSheet map={map} />),
        },
      ]}
    />
  );
}
