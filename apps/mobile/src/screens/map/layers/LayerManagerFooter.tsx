import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useHasRoomForIcons } from '../../../hooks/use-has-room-for-icons.ts';
import { useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { useDataImport } from '../../import/use-data-import.ts';

export function LayerManagerFooter({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation();
  const { hideSheet } = useSheets();
  const { pickData } = useDataImport();
  const hasIcon = useHasRoomForIcons();

  function importData(): void {
    hideSheet();
    pickData({ projectId });
  }

  function openNewLayer(): void {
    hideSheet();
    navigation.navigate('NewLayer', { projectId });
  }

  return (
    <ButtonRow>
      <Button label="Import data" icon={hasIcon ? FileInput : undefined} onPress={importData} />
      <Button label="New layer" icon={Plus} variant="primary" onPress={openNewLayer} />
    </ButtonRow>
  );
}
