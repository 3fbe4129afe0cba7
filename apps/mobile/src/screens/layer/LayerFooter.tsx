import { createFeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncompleteHint } from '../../fields/IncompleteHint.tsx';
import { useHasRoomForIcons } from '../../hooks/use-has-room-for-icons.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { NextNearestButton } from './NextNearestButton.tsx';

/** Leads from a layer's settings to its features. */
export function LayerFooter({ layer }: { layer: Layer }): ReactNode {
  const navigation = useNavigation();
  const hasIcon = useHasRoomForIcons();
  const incompleteCount = layer.statistics.featureCount - layer.statistics.completeCount;
  const verb = incompleteCount === 1 ? 'needs' : 'need';

  function openList(): void {
    const query = createFeatureQuery(layer.id);
    navigation.navigate('Features', { projectId: layer.projectId, query });
  }

  return (
    <View style={styles.footer}>
      {incompleteCount > 0 && (
        <IncompleteHint
          text={`${formatFeatureCount(layer, incompleteCount)} ${verb} a description.`}
        />
      )}
      <ButtonRow>
        <Button label="Show list" icon={hasIcon ? List : undefined} onPress={openList} />
        {incompleteCount > 0 && <NextNearestButton layer={layer} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.sm } });
