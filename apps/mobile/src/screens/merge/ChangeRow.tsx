import { getGeometryType } from '@offline-mapper/core/geo/geometry.ts';
import type { MergeChange, MergeReview } from '@offline-mapper/core/model/merge.ts';
import type { SharedTable } from '@offline-mapper/core/model/shared-row.ts';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ColorTile, GEOMETRY_ICONS } from '../../ui/LayerTile.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { describeChange, formatItemTitle } from './merge-text.ts';

const TABLE_ICONS: Record<SharedTable, IconComponent> = {
  projects: FolderOpen,
  layers: Layers,
  features: MapPin,
  attachments: Paperclip,
  tracks: Route,
  marks: PenLine,
  bookmarks: Bookmark,
};

function ChangeTile({ change }: { change: MergeChange }): ReactNode {
  const { table, color, geometry } = change;
  const icon =
    table === 'features' && geometry
      ? GEOMETRY_ICONS[getGeometryType(geometry)]
      : TABLE_ICONS[table];
  // A mark can be white, which would hide the tile's white icon.
  if (color === null || table === 'marks') return <IconDisc icon={icon} />;
  return <ColorTile icon={icon} color={color} />;
}

interface ChangeRowProps {
  review: MergeReview;
  change: MergeChange;
}

/** A change with a geometry opens on the map. */
export function ChangeRow({ review, change }: ChangeRowProps): ReactNode {
  const navigation = useNavigation();
  const rowProps = {
    title: formatItemTitle(change),
    subtitle: describeChange(change),
    leading: <ChangeTile change={change} />,
  };
  if (change.geometry === null) return <ListRow {...rowProps} />;
  return (
    <LinkRow {...rowProps} onPress={() => navigation.navigate('MergeMap', { review, change })} />
  );
}
