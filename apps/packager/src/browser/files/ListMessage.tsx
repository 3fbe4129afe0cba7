import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Tile } from '../ui/Tile.tsx';

/** Fills a dialog's list while it has no entries. */
export function ListMessage({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <p role="status" className="entries-message">
      <Tile icon={icon} />
      {text}
    </p>
  );
}
