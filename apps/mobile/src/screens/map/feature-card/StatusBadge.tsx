import type { FeatureStatus } from '@offline-mapper/core/model/feature.ts';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/Badge.tsx';

export function StatusBadge({ status }: { status: FeatureStatus }): ReactNode {
  return status === 'complete' ? (
    <Badge tone="success" icon={Check} label="Complete" />
  ) : (
    <Badge tone="warning" icon={CircleDashed} label="Needs description" />
  );
}
