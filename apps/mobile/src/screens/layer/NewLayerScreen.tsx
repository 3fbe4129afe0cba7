import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import { toFieldTemplate } from '@offline-mapper/core/model/field-draft.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { BASIC_FIELDS, instantiateField } from '@offline-mapper/core/model/layer-template.ts';
import { suggestLayerColor } from '@offline-mapper/core/model/layer.ts';
import { activateLayer, createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/use-action.ts';
import { useDiscardGuard } from '../../hooks/use-discard-guard.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { describeNameProblem } from '../../text/errors.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { Card } from '../../ui/Card.tsx';
import { FormScrollView } from '../../ui/FormScrollView.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { GEOMETRY_ICONS } from '../../ui/LayerTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { sortByIds } from '../../ui/reorder/row-offsets.ts';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { TileOptions } from '../../ui/TileOptions.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { ColorOptions } from './ColorOptions.tsx';
import { FieldList } from './FieldList.tsx';
import { StartingFieldSheet } from './StartingFieldSheet.tsx';

const GEOMETRY_OPTIONS = (['point', 'line', 'polygon'] as const).map((value) => ({
  value,
  label: `${GEOMETRY_LABELS[value]}s`,
  icon: GEOMETRY_ICONS[value],
}));

export function NewLayerScreen({ navigation, route }: ScreenProps<'NewLayer'>): ReactNode {
  const { projectId } = route.params;
  const storage = useStorage();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();
  const [name, setName] = useState('');
  const [geometryType, setGeometryType] = useState<GeometryType>('point');
  const [color, setColor] = useState(() => suggestLayerColor(listLayers(storage, projectId)));
  const [initialFields] = useState(() =>
    BASIC_FIELDS.map((template) => instantiateField(template, storage.crypto)),
  );
  const [fields, setFields] = useState(initialFields);
  const [submitCount, setSubmitCount] = useState(0);
  const allowLeaving = useDiscardGuard(name !== '' || fields !== initialFields);
  const nameProblem = describeNameProblem(name);

  const create = useAction(async () => {
    setSubmitCount(submitCount + 1);
    if (nameProblem !== null) return;
    const template = { name, geometryType, color, fields: fields.map(toFieldTemplate) };
    const layerId = await createLayer(storage, projectId, template);
    // The layer exists now, so a failure here must not invite a second "Create layer".
    await activateLayer(storage, layerId).then(
      () => showToast({ tone: 'success', title: `${name.trim()} is now the active layer` }),
      showError,
    );
    allowLeaving();
    navigation.goBack();
  });

  function openField(field: Field): void {
    showSheet(<StartingFieldSheet field={field} fields={fields} onChange={setFields} />);
  }

  return (
    <Page
      kind="form"
      title="New layer"
      footer={<SubmitFooter label="Create layer" action={create} />}
    >
      <FormScrollView submitCount={submitCount}>
        <TextField
          label="Name"
          value={name}
          error={submitCount > 0 ? nameProblem : null}
          autoFocus
          returnKeyType="done"
          onChangeText={setName}
        />
        <Labeled label="Geometry">
          <TileOptions
            label="Geometry"
            options={GEOMETRY_OPTIONS}
            selectedValue={geometryType}
            onSelect={setGeometryType}
          />
        </Labeled>
        <Labeled label="Colour">
          <Card style={styles.colors}>
            <ColorOptions selectedColor={color} onSelect={setColor} />
          </Card>
        </Labeled>
        <Labeled label="Fields">
          <FieldList
            fields={fields}
            onOpen={openField}
            onAdd={() => openField(instantiateField({ label: '', type: 'text' }, storage.crypto))}
            onReorder={(fieldIds) => setFields(sortByIds(fields, fieldIds))}
          />
        </Labeled>
      </FormScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ colors: { padding: SPACE.sm } });
