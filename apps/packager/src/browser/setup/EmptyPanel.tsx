import { FolderOpen, Image, Map as MapIcon, Shapes } from 'lucide-react';
import type { ReactNode } from 'react';
import { Panel, PanelMessage } from '../ui/Panel.tsx';
import { Tile } from '../ui/Tile.tsx';

const FILE_GROUPS = [
  {
    icon: Image,
    title: 'Imagery',
    formats: 'GeoTIFF, JPEG or PNG with a world file, KMZ, GeoPackage, MBTiles',
  },
  {
    icon: Shapes,
    title: 'Layers',
    formats: 'Shapefile, GeoPackage, KML, GPX, GeoJSON, CSV, DXF, MapInfo, FileGDB, GML',
  },
];

export function EmptyPanel({ onChooseFiles }: { onChooseFiles: () => void }): ReactNode {
  const footer = (
    <button type="button" className="button primary" onClick={onChooseFiles}>
      <FolderOpen size={22} />
      Choose files
    </button>
  );
  return (
    <Panel footer={footer}>
      <PanelMessage icon={MapIcon} tone="accent" title="Make a map for the field">
        Turn aerial photos and your office’s layers into one file that works offline. Nothing leaves
        this computer.
      </PanelMessage>
      <ul className="card">
        {FILE_GROUPS.map(({ icon, title, formats }) => (
          <li key={title} className="row">
            <Tile icon={icon} />
            <span className="row-text">
              <strong>{title}</strong>
              <span className="caption">{formats}</span>
            </span>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
