import { formatCount, formatFileSize } from '@offline-mapper/mobile/text/numbers.ts';
import { Check, Download, Image, Lock, Smartphone } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { BuiltMap } from '../../window/protocol.ts';
import { formatExtent } from '../text.ts';
import { Panel } from '../ui/Panel.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { GEOMETRY_ICONS, Tile } from '../ui/Tile.tsx';

interface ResultPanelProps {
  map: BuiltMap;
  /** The map's own id stands for its imagery. */
  hiddenLayerIds: string[];
  onHiddenLayerIdsChange: (ids: string[]) => void;
  onBack: () => void;
  onStartOver: () => void;
}

function listLayerRows(
  map: BuiltMap,
): { id: string; tile: ReactNode; title: string; caption: string }[] {
  const rows = map.layers.map(({ id, name, geometryType, color, statistics }) => ({
    id,
    tile: <Tile icon={GEOMETRY_ICONS[geometryType]} color={color} />,
    title: name,
    caption: formatCount(statistics.featureCount, geometryType),
  }));
  if (map.tiles === null) return rows;
  const { tileCount, minZoom, maxZoom } = map.tiles;
  const caption = `${formatCount(tileCount, 'tile')} · zoom ${minZoom}–${maxZoom}`;
  return [...rows, { id: map.id, tile: <Tile icon={Image} />, title: 'Imagery', caption }];
}

export function ResultPanel(props: ResultPanelProps): ReactNode {
  const { map, hiddenLayerIds, onHiddenLayerIdsChange, onBack, onStartOver } = props;
  const [isSaved, setIsSaved] = useState(false);

  const footer = (
    <>
      {isSaved && (
        <div role="status" className="notice row">
          <Tile icon={Smartphone} tone="success" />
          <span className="row-text">
            <strong>{map.fileName}</strong>
            <span className="caption">
              When the download has finished, copy it to the phone and tap Import in Offline Mapper.
            </span>
          </span>
        </div>
      )}
      <div className="button-row">
        <button type="button" className="button" onClick={onBack}>
          Change
        </button>
        <a
          className={isSaved ? 'button' : 'button primary'}
          href={`api/maps/${map.id}/file`}
          download={map.fileName}
          onClick={() => setIsSaved(true)}
        >
          <Download size={22} />
          {isSaved ? 'Save again' : 'Save map'}
        </a>
      </div>
      {isSaved && (
        <button type="button" className="button primary" onClick={onStartOver}>
          Make another map
        </button>
      )}
    </>
  );

  return (
    <Panel footer={footer}>
      <section className="stack">
        <div className="inline">
          <span className="badge success">
            <Check size={16} /> Ready
          </span>
          {map.isProtected && (
            <span className="badge">
              <Lock size={16} /> Protected
            </span>
          )}
        </div>
        <h2 className="large-title">{map.name}</h2>
        <dl className="card padded figures">
          <div>
            <dt className="caption">Size</dt>
            <dd className="figure">{formatFileSize(map.sizeBytes)}</dd>
          </div>
          <div>
            <dt className="caption">Extent</dt>
            <dd className="figure">{formatExtent(map.bounds)}</dd>
          </div>
        </dl>
      </section>
      <section className="stack">
        <div>
          <h3>Check the map</h3>
          <p className="caption">The switches change only this preview.</p>
        </div>
        <div className="card">
          {listLayerRows(map).map(({ id, ...row }) => (
            <SwitchRow
              key={id}
              {...row}
              isOn={!hiddenLayerIds.includes(id)}
              onChange={(isOn) =>
                onHiddenLayerIdsChange(
                  isOn ? hiddenLayerIds.filter((other) => other !== id) : [...hiddenLayerIds, id],
                )
              }
            />
          ))}
        </div>
      </section>
    </Panel>
  );
}
