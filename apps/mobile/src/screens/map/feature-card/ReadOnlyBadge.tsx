import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/Badge.tsx';

/** Marks what belongs to a map package. */
export function ReadOnlyBadge(): ReactNode {
  return <Badge icon={PencilOff} label="Read-only" />;
}
