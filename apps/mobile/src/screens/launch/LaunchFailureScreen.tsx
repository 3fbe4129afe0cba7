import { getFailure } from '@offline-mapper/core/model/errors.ts';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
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

/** Shown when an undamaged database cannot be opened. It offers no reset, which would lose the data. */
export function LaunchFailureScreen({ error, onRetry }: LaunchFailureScreenProps): ReactNode {
  const { title, detail } = describeError(error);
  const needsUpdate = getFailure(error)?.code === 'databaseTooNew';
  return (
    <PageFrame footer={<Button label="Try again" variant="primary" onPress={onRetry} />}>
      <EmptyState
        isFailure={!needsUpdate}
        icon={needsUpdate ? CircleArrowUp : DatabaseX}
        title={title}
        message={detail}
      />
    </PageFrame>
  );
}
