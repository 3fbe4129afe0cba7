import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { formatPercent } from '../text/numbers.ts';
import { Button } from './Button.tsx';
import { Measurement } from './Measurement.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Sheet } from './Sheet.tsx';

interface ProgressSheetProps {
  title: string;
  subtitle?: string;
  /** Holds the completed fraction. */
  progressStore: StoreApi<number>;
  onCancel: () => void;
}

export function ProgressSheet({
  title,
  subtitle,
  progressStore,
  onCancel,
}: ProgressSheetProps): ReactNode {
  const fraction = useStore(progressStore, (value) => Math.floor(value * 100) / 100);
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={null}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <Measurement size="medium" quantity={{ value: formatPercent(fraction), unit: '' }} />
      <ProgressBar label={title} fraction={fraction} />
    </Sheet>
  );
}
