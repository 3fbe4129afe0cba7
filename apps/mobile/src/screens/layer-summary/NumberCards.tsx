import { summarizeLayer, type NumberSummary } from '@offline-mapper/core/analysis/layer-summary.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useCallback, type ReactNode } from 'react';
import { formatFieldValue } from '../../fields/field-text.ts';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import type { Quantity } from '../../text/quantities.ts';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Measurement } from '../../ui/Measurement.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { FigureRow, SummaryCard } from './SummaryCard.tsx';

/** Keeps two decimals, or three significant digits of a mean below 1. */
function roundMean(mean: number): number {
  return Number(Math.abs(mean) < 1 ? mean.toPrecision(3) : mean.toFixed(2));
}

function NumberCard({ layer, summary }: { layer: Layer; summary: NumberSummary }): ReactNode {
  const { field, valueCount, min, mean, max } = summary;
  const toQuantity = (value: number): Quantity => ({
    value: formatFieldValue(field, value),
    unit: '',
  });
  const hasValues = min !== null && mean !== null && max !== null;
  const countText = formatFeatureCount(layer, layer.statistics.featureCount);
  return (
    <SummaryCard
      title={field.label}
      subtitle={
        hasValues ? `Filled in on ${formatNumber(valueCount)} of ${countText}` : 'No values yet'
      }
    >
      {hasValues && (
        <FigureRow>
          <Measurement quantity={toQuantity(min)} label="Minimum" />
          <Measurement quantity={toQuantity(roundMean(mean))} label="Mean" />
          <Measurement quantity={toQuantity(max)} label="Maximum" />
        </FigureRow>
      )}
    </SummaryCard>
  );
}

function LoadingNumberCard({ title }: { title: string }): ReactNode {
  return (
    <SummaryCard title={title} subtitle="Calculating…">
      <Skeleton label={`Loading ${title}`}>
        <FigureRow>
          <SkeletonBlock width={64} height={48} />
          <SkeletonBlock width={64} height={48} />
          <SkeletonBlock width={64} height={48} />
        </FigureRow>
      </Skeleton>
    </SummaryCard>
  );
}

/** The minimum, mean and maximum of each number field. */
export function NumberCards({ layer }: { layer: Layer }): ReactNode {
  const storage = useStorage();
  const { value, error, reload } = useAsyncValue(
    useCallback(() => summarizeLayer(storage, layer.id), [storage, layer]),
  );
  const fields = layer.fields.filter(({ type }) => type === 'number');
  if (fields.length === 0) return null;
  if (error !== null) {
    return (
      <SummaryCard title="Number fields">
        <LoadFailure title="The figures didn’t load." error={error} onRetry={reload} />
      </SummaryCard>
    );
  }
  if (value === undefined) {
    return fields.map(({ id, label }) => <LoadingNumberCard key={id} title={label} />);
  }
  return value.numbers.map((summary) => (
    <NumberCard key={summary.field.id} layer={layer} summary={summary} />
  ));
}
