import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactNode } from 'react';
import { formatPercent } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { ImportPage } from './ImportPage.tsx';

const TITLES = {
  copying: 'Copying the file',
  reading: 'Reading the file',
  comparing: 'Comparing with your project',
};

interface ProgressStepProps {
  fileName: string;
  step: { kind: keyof typeof TITLES; fraction: number };
  onCancel: () => void;
}

export function ProgressStep({ fileName, step, onCancel }: ProgressStepProps): ReactNode {
  return (
    <ImportPage
      onBack={onCancel}
      footer={
        <>
          <Text variant="title" isCentered>
            {formatPercent(step.fraction)}
          </Text>
          <ProgressBar label={TITLES[step.kind]} fraction={step.fraction} />
          <Button label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <EmptyState icon={FileInput} title={TITLES[step.kind]} message={fileName} />
    </ImportPage>
  );
}
