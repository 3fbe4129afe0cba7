import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';

export function LayerManagerFooter({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation();
  const { hideSheet } = useSheets();

  function openNewLayer(): void {
    hideSheet();
    navigation.navigate('NewLayer', { projectId });
  }

  return (
    <ButtonRow>
      <Button label="New layer" icon={Plus} variant="primary" onPress={openNewLayer} />
    </ButtonRow>
  );
}
