import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { ListRow, type ListRowProps } from './ListRow.tsx';

/** A row that opens a screen or a sheet. */
export function LinkRow(
  props: Omit<ListRowProps, 'trailing'> & { onPress: () => void },
): ReactNode {
  return <ListRow {...props} trailing={<Icon icon={ChevronRight} color="textSecondary" />} />;
}
