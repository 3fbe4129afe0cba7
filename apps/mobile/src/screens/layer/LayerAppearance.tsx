import { findColorField, type Layer } from '@offline-mapper/core/model/layer.ts';
import { updateLayer, type LayerChanges } from '@offline-mapper/core/storage/layer-edits.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SwitchRow } from '../../ui/Switch.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { ChoiceLegend } from './ChoiceLegend.tsx';
import { ColorOptions } from './ColorOptions.tsx';
import { FieldChooserSheet } from './FieldChooserSheet.tsx';

const NO_TITLE_LABEL = 'No title';
const SINGLE_COLOR_LABEL = 'One colour for all';

/** How the layer's features are named and drawn. Each change is saved at once. */
export function LayerAppearance({ layer }: { layer: Layer }): ReactNode {
  const storage = useStorage();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const titleField = layer.fields.find(({ id }) => id === layer.titleFieldId);
  const colorField = findColorField(layer);
  const choiceFields = layer.fields.filter(({ type }) => type === 'choice');
  const saveChanges = (changes: LayerChanges): Promise<void> =>
    updateLayer(storage, layer.id, changes);

  function chooseTitleField(): void {
    showSheet(
      <FieldChooserSheet
        title="Title field"
        subtitle="Names each feature in lists and on the map."
        noneLabel={NO_TITLE_LABEL}
        fields={layer.fields}
        selectedFieldId={layer.titleFieldId}
        onSelect={(titleFieldId) => saveChanges({ titleFieldId })}
      />,
    );
  }

  function chooseColorField(): void {
    showSheet(
      <FieldChooserSheet
        title="Colour by"
        subtitle="Each choice gets a colour of its own."
        noneLabel={SINGLE_COLOR_LABEL}
        fields={choiceFields}
        selectedFieldId={layer.colorFieldId}
        onSelect={(colorFieldId) => saveChanges({ colorFieldId })}
      />,
    );
  }

  return (
    <RowGroup>
      <LinkRow
        title="Title field"
        subtitle={titleField?.label ?? NO_TITLE_LABEL}
        onPress={chooseTitleField}
      />
      <SwitchRow
        title="Labels"
        subtitle={titleField ? 'Show titles on the map' : 'Choose a title field first'}
        isOn={layer.hasLabels && titleField !== undefined}
        isDisabled={titleField === undefined}
        onChange={(hasLabels) => void saveChanges({ hasLabels }).catch(showError)}
      />
      <View>
        {choiceFields.length === 0 ? (
          <ListRow title="Colour" subtitle="Add a choice field to colour features by its value" />
        ) : (
          <LinkRow
            title="Colour by"
            subtitle={colorField?.label ?? SINGLE_COLOR_LABEL}
            onPress={chooseColorField}
          />
        )}
        <View style={styles.colors}>
          {colorField ? (
            <ChoiceLegend layer={layer} />
          ) : (
            <ColorOptions
              selectedColor={layer.color}
              onSelect={(color) => void saveChanges({ color }).catch(showError)}
            />
          )}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  colors: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
