import type { Field } from '@offline-mapper/core/model/field.ts';
import { instantiateField } from '@offline-mapper/core/model/layer-template.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { countFieldValues } from '@offline-mapper/core/storage/field-values.ts';
import { convertToChoiceField, saveField } from '@offline-mapper/core/storage/fields.ts';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useDiscardGuard } from '../../hooks/use-discard-guard.tsx';
import { useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { FormScrollView } from '../../ui/FormScrollView.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { DeleteFieldSheet } from './DeleteFieldSheet.tsx';
import { FieldControls } from './FieldControls.tsx';
import { PrefillOptions } from './PrefillOptions.tsx';
import { useFieldForm } from './use-field-form.ts';

interface FieldPageProps {
  layer: Layer;
  field: Field;
  isNew: boolean;
}

function FieldPage({ layer, field, isNew }: FieldPageProps): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const form = useFieldForm(field, layer.fields);
  const allowLeaving = useDiscardGuard(form.hasChanges);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async () => {
    const validField = form.validateField();
    if (validField === null) return;
    await saveField(storage, layer.id, validField);
    closeScreen();
  });

  function confirmConversion(): void {
    const validField = form.validateField();
    if (validField === null) return;
    showSheet(
      <ConfirmSheet
        title="Turn into a choice field?"
        message="Every feature keeps its value, and your other changes here are saved. The field can’t be turned back into text."
        confirmLabel="Turn into choices"
        onConfirm={async () => {
          await saveField(storage, layer.id, validField);
          await convertToChoiceField(storage, layer.id, field.id);
        }}
      />,
    );
  }

  async function confirmDeletion(): Promise<void> {
    const valueCount = await countFieldValues(storage, layer.id, field.id);
    showSheet(
      <DeleteFieldSheet
        layerId={layer.id}
        field={field}
        valueCount={valueCount}
        onDeleted={closeScreen}
      />,
    );
  }

  return (
    <Page
      kind="form"
      title={isNew ? 'New field' : field.label}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete field"
            color="danger"
            onPress={() => void confirmDeletion().catch(showError)}
          />
        )
      }
      footer={<SubmitFooter label="Save field" action={save} />}
    >
      <FormScrollView submitCount={form.submitCount}>
        <FieldControls
          form={form}
          storedField={isNew ? undefined : field}
          onConvertToChoice={confirmConversion}
        />
        <PrefillOptions form={form} />
      </FormScrollView>
    </Page>
  );
}

export function FieldScreen({ route }: ScreenProps<'Field'>): ReactNode {
  const { layerId, fieldId } = route.params;
  const { crypto } = useStorage();
  const layer = useEntity('layers', layerId);
  const storedField = layer?.fields.find(({ id }) => id === fieldId);
  // A deleted field stays on screen while the screen closes.
  const [initialField] = useState(
    () => storedField ?? instantiateField({ label: '', type: 'text' }, crypto),
  );
  if (layer === undefined) return null;
  const field = storedField ?? initialField;
  // The key restarts the form from the stored field after its conversion to a choice field.
  return <FieldPage key={field.type} layer={layer} field={field} isNew={fieldId === undefined} />;
}
