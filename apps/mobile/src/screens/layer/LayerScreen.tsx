import { reorderFields } from '@offline-mapper/core/storage/fields.ts';
import { setLayerDeleted } from '@offline-mapper/core/storage/layer-edits.ts';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useUndoableDeletion } from '../../hooks/use-undoable-deletion.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { Page, PAGE_CONTENT_STYLE } from '../../ui/Page.tsx';
import { DragScrollView } from '../../ui/reorder/DragScrollView.tsx';
import { FieldList } from './FieldList.tsx';
import { LayerAppearance } from './LayerAppearance.tsx';
import { LayerFooter } from './LayerFooter.tsx';
import { LayerOverview } from './LayerOverview.tsx';

export function LayerScreen({ navigation, route }: ScreenProps<'Layer'>): ReactNode {
  const { layerId } = route.params;
  const storage = useStorage();
  const layer = useEntity('layers', layerId);
  const deleteWithUndo = useUndoableDeletion();
  const deletion = useAction(async (name: string) => {
    await deleteWithUndo(`${name} deleted`, (isDeleted) =>
      setLayerDeleted(storage, layerId, isDeleted),
    );
    navigation.goBack();
  });

  return (
    <Page
      kind="detail"
      title="Layer"
      footer={
        layer && layer.statistics.featureCount > 0 ? <LayerFooter layer={layer} /> : undefined
      }
    >
      {layer && (
        <DragScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
          <LayerOverview layer={layer} />
          <Labeled label="Fields">
            <FieldList
              fields={layer.fields}
              onOpen={(field) => navigation.navigate('Field', { layerId, fieldId: field.id })}
              onAdd={() => navigation.navigate('Field', { layerId })}
              onReorder={(fieldIds) => reorderFields(storage, layerId, fieldIds)}
            />
          </Labeled>
          <Labeled label="On the map">
            <LayerAppearance layer={layer} />
          </Labeled>
          <ErrorNotice error={deletion.error} />
          <Button
            label="Delete layer"
            icon={Trash}
            variant="danger"
            isBusy={deletion.isRunning}
            onPress={() => deletion.run(layer.name)}
          />
        </DragScrollView>
      )}
    </Page>
  );
}
