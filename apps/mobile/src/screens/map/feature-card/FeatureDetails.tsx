import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { isPackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFieldValue } from '../../../fields/field-text.ts';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMeasurements } from '../../../hooks/use-measurements.ts';
import { formatBearing } from '../../../location/bearing-text.ts';
import { useCopyCoordinates } from '../../../sharing/use-copy-coordinates.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { DetailRow } from '../../../ui/DetailRow.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { Divider } from '../../../ui/RowGroup.tsx';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SIZE, SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { HistoryRows } from './HistoryRows.tsx';
import { ReadOnlyBadge } from './ReadOnlyBadge.tsx';
import { StatusBadge } from './StatusBadge.tsx';

/** When a label and its value are longer together, the value is set below, across the card. */
const MAX_INLINE_LENGTH = 48;

const PENDING_VALUE_WIDTH = 88;

/** An empty field has a row only when it is required. */
function FieldRow({ field, text }: { field: Field; text: string }): ReactNode {
  if (text === '') {
    return (
      field.isRequired && (
        <DetailRow label={field.label}>
          <Text color="warning">Not filled in</Text>
        </DetailRow>
      )
    );
  }
  if (field.label.length + text.length <= MAX_INLINE_LENGTH) {
    return <DetailRow label={field.label} value={text} />;
  }
  return (
    <>
      <View style={styles.paragraph}>
        <Text color="textSecondary">{field.label}</Text>
        <Text selectable>{text}</Text>
      </View>
      <Divider />
    </>
  );
}

interface FeatureDetailsProps {
  feature: Feature;
  layer: Layer;
  position: Position;
}

export function FeatureDetails({ feature, layer, position }: FeatureDetailsProps): ReactNode {
  const { geometry, attributes, accuracyM, headingDeg } = feature;
  const formatter = useFormatter();
  const map = useEntity('maps', isPackagedLayer(layer) ? layer.mapId : null);
  const textAlign = useIsLargeText() ? 'left' : 'right';
  const copyCoordinates = useCopyCoordinates();
  const measurements = useMeasurements(geometry);
  const positionText = formatter.formatPosition(position);
  const heightM = geometry.type === 'Point' ? geometry.coordinates[2] : undefined;
  // The title is the card's heading already.
  const fields = layer.fields.filter(({ id }) => id !== layer.titleFieldId || !(id in attributes));

  return (
    <View>
      <DetailRow label="Status">
        {map ? <ReadOnlyBadge /> : <StatusBadge status={feature.status} />}
      </DetailRow>
      {measurements.map(({ label, text }) => (
        <DetailRow key={label} label={label} value={text ?? undefined}>
          {text === null && (
            <Skeleton label={`Measuring ${label.toLowerCase()}`}>
              <SkeletonBlock width={PENDING_VALUE_WIDTH} />
            </Skeleton>
          )}
        </DetailRow>
      ))}
      {fields.map((field) => (
        <FieldRow
          key={field.id}
          field={field}
          text={formatFieldValue(field, attributes[field.id])}
        />
      ))}
      <DetailRow label="Coordinates">
        <Touchable
          aria-label={`Copy coordinates, ${positionText}`}
          onPress={() => copyCoordinates(position)}
          style={styles.coordinates}
        >
          <Text variant="bodyStrong" style={[styles.coordinatesText, { textAlign }]}>
            {positionText}
          </Text>
          <Icon icon={Copy} size={18} />
        </Touchable>
      </DetailRow>
      {heightM !== undefined && (
        <DetailRow label="Elevation" value={joinQuantity(formatter.formatHeight(heightM))} />
      )}
      {accuracyM !== null && (
        <DetailRow label="Accuracy" value={formatter.formatAccuracy(accuracyM)} />
      )}
      {headingDeg !== null && <DetailRow label="Heading" value={formatBearing(headingDeg)} />}
      {map ? (
        <DetailRow label="From the map" value={map.name} isLast />
      ) : (
        <HistoryRows key={feature.id} feature={feature} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACE.xs, paddingVertical: SPACE.md },
  coordinates: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  coordinatesText: { flexShrink: 1 },
});
