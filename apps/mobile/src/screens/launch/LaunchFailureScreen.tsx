import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactNode } from 'react';
import { describeError } from '../../text/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PageFrame } from '../../ui/PageFrame.tsx';

interface LaunchFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown when the database cannot be opened. It offers no reset, which would lose the data. */
export function LaunchFailureScreen({ error, onRetry }: LaunchFailureScreenProps): ReactNode {
  const { title, detail } = describeError(error);
  return (
    <PageFrame footer={<Button label="Try again" variant="primary" onPress={onRetry} />}>
      <EmptyState isFailure icon={DatabaseX} title={title} message={detail} />
    </PageFrame>
  );
}
