import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import { MapPin, Pentagon, Spline, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export const GEOMETRY_ICONS: Record<GeometryType, LucideIcon> = {
  point: MapPin,
  line: Spline,
  polygon: Pentagon,
};

interface TileProps {
  icon: LucideIcon;
  tone?: 'warning' | 'danger' | 'success' | 'busy';
  /** A layer's own colour. */
  color?: string;
}

/** The icon at the start of a row. */
export function Tile({ icon: Icon, tone, color }: TileProps): ReactNode {
  const style = color ? { background: color, color: 'var(--onToolbar)' } : undefined;
  return (
    <span className={`tile ${tone ?? ''}`} style={style}>
      <Icon size={20} />
    </span>
  );
}
