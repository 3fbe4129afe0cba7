import {
  findColorField,
  getFeatureColor,
  NO_CHOICE_COLOR,
  type Layer,
} from '@offline-mapper/core/model/layer.ts';
import type { ReactNode } from 'react';
import { ColorKey, ColorKeyList } from '../../ui/ColorKey.tsx';

/** The colour of each choice of the layer's colour field. */
export function ChoiceLegend({ layer }: { layer: Layer }): ReactNode {
  return (
    <ColorKeyList>
      {findColorField(layer)?.choices.map(({ id, label }) => (
        <ColorKey key={id} color={getFeatureColor(layer, id)} label={label} />
      ))}
      <ColorKey color={NO_CHOICE_COLOR} label="No value" />
    </ColorKeyList>
  );
}
