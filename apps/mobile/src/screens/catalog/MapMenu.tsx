import { lockMap } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { renameMap } from '@offline-mapper/core/storage/maps.ts';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ProtectSheet } from '../../protection/ProtectSheet.tsx';
import { UnlockSheet } from '../../protection/UnlockSheet.tsx';
import { useShareMap } from '../../sharing/use-share-map.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet.tsx';
import { NameSheet } from '../../ui/NameSheet.tsx';
import { DeleteMapSheet } from './DeleteMapSheet.tsx';

export function MapMenu({ map, details }: { map: BaseMap; details: string }): ReactNode {
  const storage = useStorage();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();
  const shareMap = useShareMap();

  async function lockNow(): Promise<void> {
    await lockMap(storage, map.id);
    showToast({ tone: 'success', title: 'Map locked' });
  }

  function getProtectionItem(): MenuItem {
    if (!map.isProtected) {
      return {
        icon: Lock,
        label: 'Protect with a password',
        onPress: () => showSheet(<ProtectSheet map={map} />),
      };
    }
    return map.isLocked
      ? { icon: LockOpen, label: 'Unlock', onPress: () => showSheet(<UnlockSheet map={map} />) }
      : { icon: Lock, label: 'Lock now', onPress: () => void lockNow().catch(showError) };
  }

  return (
    <MenuSheet
      title={map.name}
      subtitle={details}
      items={[
        getProtectionItem(),
        {
          icon: Share,
          label: 'Share',
          detail: map.isProtected ? 'The copy opens only with the password' : undefined,
          onPress: () => void shareMap(map).catch(showError),
        },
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
