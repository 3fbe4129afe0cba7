import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { formatCount } from '../../text/numbers.ts';
import { joinQuantity } from '../../text/quantities.ts';
import { CheckboxRow } from '../../ui/CheckboxRow.tsx';
import { ColorTile, LayerTile } from '../../ui/LayerTile.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { MAP_COLORS } from '../../ui/tokens.ts';
import type { ExportSelectionState } from './use-export-selection.ts';

const SCOPE_OPTIONS = [
  { value: 'project', label: 'Whole project' },
  { value: 'layers', label: 'Layers' },
  { value: 'tracks', label: 'Tracks' },
] as const;

export function ScopePicker({
  scope,
  setScope,
  layers,
  tracks,
  excludedIds,
  setIncluded,
}: ExportSelectionState): ReactNode {
  const formatter = useFormatter();
  const rowsByScope = {
    project: [],
    layers: layers.map((layer) => ({
      id: layer.id,
      title: layer.name,
      subtitle: formatCount(layer.statistics.featureCount, layer.geometryType),
      leading: <LayerTile layer={layer} />,
    })),
    tracks: tracks.map((track) => ({
      id: track.id,
      title: track.name,
      subtitle: joinQuantity(formatter.formatDistance(track.distanceM)),
      leading: <ColorTile icon={Route} color={MAP_COLORS.track} />,
    })),
  };
  const rows = rowsByScope[scope];
  return (
    <>
      <OptionButtons
        label="What to export"
        options={SCOPE_OPTIONS}
        selectedValue={scope}
        onSelect={setScope}
      />
      {scope !== 'project' && rows.length === 0 && (
        <Notice tone="neutral" title={`This project has no ${scope} yet`} />
      )}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id, ...row }) => (
            <CheckboxRow
              key={id}
              {...row}
              isChecked={!excludedIds.has(id)}
              onChange={(isChecked) => setIncluded(id, isChecked)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
