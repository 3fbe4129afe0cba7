import type { DataLayer } from '@offline-mapper/core/formats/dataset.ts';
import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { chooseLayerColor } from '@offline-mapper/core/import-export/import-dataset.ts';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { GEOMETRY_LABELS } from '../../../text/features.ts';
import { FIELD_TYPE_LABELS } from '../../../text/layers.ts';
import { formatCount, formatNumber } from '../../../text/numbers.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Labeled } from '../../../ui/Labeled.tsx';
import { ColorTile, LayerTile } from '../../../ui/LayerTile.tsx';
import { LinkRow } from '../../../ui/LinkRow.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MAP_COLORS } from '../../../ui/tokens.ts';
import { FIELD_TYPE_ICONS } from '../../field/field-icons.ts';
import { IMPORTED_FIELD_TYPES } from '../import-text.ts';

const PAGE_ROW_COUNT = 20;

/** A file can have thousands of tracks or fields, so the rows appear a page at a time. */
function PagedRows({ rows }: { rows: ReactElement[] }): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_ROW_COUNT);
  return (
    <RowGroup>
      {rows.slice(0, shownCount)}
      {rows.length > shownCount && (
        <ListRow
          title="Show more"
          subtitle={`${formatNumber(rows.length - shownCount)} not shown`}
          onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}

function describeLayer({ featureCount, geometryType, fields }: DataLayer): string {
  const features = formatCount(featureCount, GEOMETRY_LABELS[geometryType].toLowerCase());
  return `${features} · ${fields.length === 0 ? 'No fields' : formatCount(fields.length, 'field')}`;
}

function FieldsSheet({ layer }: { layer: DataLayer }): ReactNode {
  const rows = layer.fields.map(({ name, type }) => (
    <ListRow
      key={name}
      title={name}
      leading={<Icon icon={FIELD_TYPE_ICONS[IMPORTED_FIELD_TYPES[type]]} color="textSecondary" />}
      trailing={<Text color="textSecondary">{FIELD_TYPE_LABELS[IMPORTED_FIELD_TYPES[type]]}</Text>}
    />
  ));
  return (
    <Sheet title={layer.name} subtitle={describeLayer(layer)}>
      <PagedRows rows={rows} />
    </Sheet>
  );
}

interface ContentRowsProps {
  dataset: ReadDataset;
  /** The target's layer count, which decides the colours. */
  firstLayerIndex: number;
}

export function ContentRows({ dataset, firstLayerIndex }: ContentRowsProps): ReactNode {
  const { showSheet } = useSheets();
  const layerRows = dataset.layers.map((layer, index) => {
    const color = chooseLayerColor(layer, firstLayerIndex + index);
    const rowProps = {
      title: layer.name,
      subtitle: describeLayer(layer),
      leading: <LayerTile layer={{ geometryType: layer.geometryType, color }} />,
    };
    return layer.fields.length === 0 ? (
      <ListRow key={index} {...rowProps} />
    ) : (
      <LinkRow key={index} {...rowProps} onPress={() => showSheet(<FieldsSheet layer={layer} />)} />
    );
  });
  const trackRows = dataset.tracks.map(({ name, pointCount }, index) => (
    <ListRow
      key={index}
      title={name}
      subtitle={formatCount(pointCount, 'track point')}
      leading={<ColorTile icon={Route} color={MAP_COLORS.track} />}
    />
  ));
  return (
    <>
      {layerRows.length > 0 && (
        <Labeled label={formatCount(layerRows.length, 'layer')}>
          <PagedRows rows={layerRows} />
        </Labeled>
      )}
      {trackRows.length > 0 && (
        <Labeled label={formatCount(trackRows.length, 'track')}>
          <PagedRows rows={trackRows} />
        </Labeled>
      )}
    </>
  );
}
