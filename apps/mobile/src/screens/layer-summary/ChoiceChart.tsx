import {
  summarizeChoices,
  type ChoiceTotals,
} from '@offline-mapper/core/analysis/layer-summary.ts';
import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { getFeatureColor, type Layer } from '@offline-mapper/core/model/layer.ts';
import type { Settings } from '@offline-mapper/core/model/settings.ts';
import type { ValueCondition } from '@offline-mapper/core/storage/feature-list.ts';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { createFormatter, joinQuantity, type Formatter } from '../../text/quantities.ts';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { ChoiceBar, ChoiceBarsSkeleton } from './ChoiceBar.tsx';
import { SummaryCard } from './SummaryCard.tsx';

type Metric = 'featureCount' | 'lengthM' | 'areaM2';

const METRIC_LABELS: Record<Metric, string> = {
  featureCount: 'Count',
  lengthM: 'Length',
  areaM2: 'Area',
};

const DEFAULT_METRICS: Record<GeometryType, Metric> = {
  point: 'featureCount',
  line: 'lengthM',
  polygon: 'areaM2',
};

/** Areas that would be shown in different units are all shown in hectares or acres. */
function createChartFormatter(settings: Settings, rows: readonly ChoiceTotals[]): Formatter {
  const formatter = createFormatter(settings);
  const units = new Set(rows.map(({ areaM2 }) => formatter.formatArea(areaM2).unit));
  return units.size > 1 ? createFormatter({ ...settings, isAreaUnitFixed: true }) : formatter;
}

function formatAmount(amount: number, metric: Metric, formatter: Formatter): string {
  if (metric === 'featureCount') return formatNumber(amount);
  return joinQuantity(
    metric === 'areaM2' ? formatter.formatArea(amount) : formatter.formatDistance(amount),
  );
}

interface ChoiceChartProps {
  layer: Layer;
  /** Called with the condition that selects the features of a pressed bar. */
  onSelect: (condition: ValueCondition) => void;
}

function ChoiceBars({
  layer,
  field,
  metric,
  onSelect,
}: ChoiceChartProps & { field: Field; metric: Metric }): ReactNode {
  const storage = useStorage();
  const settings = useSettings();
  const {
    value: rows,
    error,
    reload,
  } = useAsyncValue(
    useCallback(() => summarizeChoices(storage, layer.id, field), [storage, layer, field]),
  );
  if (error !== null) {
    return <LoadFailure title="The chart didn’t load." error={error} onRetry={reload} />;
  }
  if (rows === undefined) return <ChoiceBarsSkeleton barCount={field.choices.length} />;

  const formatter = createChartFormatter(settings, rows);
  const total = rows.reduce((sum, row) => sum + row[metric], 0);
  // Largest first, and the features without a choice last.
  const sortedRows = [...rows].sort(
    (first, second) =>
      Number(first.choice === null) - Number(second.choice === null) ||
      second[metric] - first[metric],
  );
  return (
    <View>
      {sortedRows.map(({ choice, [metric]: amount }) => (
        <ChoiceBar
          key={choice?.id ?? ''}
          label={choice?.label ?? 'No value'}
          valueText={formatAmount(amount, metric, formatter)}
          color={getFeatureColor({ ...layer, colorFieldId: field.id }, choice?.id)}
          share={total > 0 ? amount / total : 0}
          onPress={() => onSelect({ kind: 'equals', fieldId: field.id, value: choice?.id ?? null })}
        />
      ))}
    </View>
  );
}

/** A bar chart of the layer's count, length or area by one of its choice fields. */
export function ChoiceChart({ layer, onSelect }: ChoiceChartProps): ReactNode {
  const defaultMetric = DEFAULT_METRICS[layer.geometryType];
  const [metric, setMetric] = useState(defaultMetric);
  const [fieldId, setFieldId] = useState(layer.colorFieldId);
  const choiceFields = layer.fields.filter(({ type }) => type === 'choice');
  const field = choiceFields.find(({ id }) => id === fieldId) ?? choiceFields[0];

  if (field === undefined) {
    return (
      <Notice
        tone="neutral"
        title="No chart for this layer"
        detail="Add a choice field, such as a crop or a condition, to compare totals by it."
      />
    );
  }
  return (
    <SummaryCard
      title={`${METRIC_LABELS[metric]} by ${field.label}`}
      subtitle="Tap a bar to list its features."
    >
      {choiceFields.length > 1 && (
        <OptionButtons
          label="Field"
          options={choiceFields.map(({ id, label }) => ({ value: id, label }))}
          selectedValue={field.id}
          onSelect={setFieldId}
        />
      )}
      {defaultMetric !== 'featureCount' && (
        <OptionButtons
          label="Total"
          options={[defaultMetric, 'featureCount' as const].map((value) => ({
            value,
            label: METRIC_LABELS[value],
          }))}
          selectedValue={metric}
          onSelect={setMetric}
        />
      )}
      <ChoiceBars key={field.id} layer={layer} field={field} metric={metric} onSelect={onSelect} />
    </SummaryCard>
  );
}
