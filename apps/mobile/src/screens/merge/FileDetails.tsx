import { listMergeChanges } from '@offline-mapper/core/merge/review.ts';
import type { MergeReview, ProjectFileSummary } from '@offline-mapper/core/model/merge.ts';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import User from 'lucide-react-native/icons/user';
import { useCallback, type ReactNode } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { describeSending, formatItemTitle } from './merge-text.ts';

/** More names than the row can show. */
const MAX_LAYER_NAME_COUNT = 30;

export function LayersRow({ review }: { review: MergeReview }): ReactNode {
  const storage = useStorage();
  const { value: names } = useAsyncValue(
    useCallback(async () => {
      // Layers are listed before every other item.
      const page = { type: 'new', limit: MAX_LAYER_NAME_COUNT } as const;
      const changes = await listMergeChanges(storage, review, page);
      return changes.filter(({ table }) => table === 'layers').map(formatItemTitle);
    }, [storage, review]),
  );
  return (
    <ListRow
      title={review.file.isTemplate ? 'Layers and forms, without data' : 'Layers, forms and data'}
      subtitle={names && (names.join(' · ') || 'No layers')}
      leading={<IconDisc icon={Layers} />}
    />
  );
}

export function SenderRow({ file }: { file: ProjectFileSummary }): ReactNode {
  return (
    <ListRow
      title={file.sentBy ?? 'Sender not named'}
      subtitle={describeSending(file)}
      leading={<IconDisc icon={User} />}
    />
  );
}

export function BaseMapRow({
  file: { baseMapName, mapId },
}: {
  file: ProjectFileSummary;
}): ReactNode {
  if (baseMapName === null) {
    return (
      <ListRow
        title="No base map"
        subtitle="You can choose one in the project."
        leading={<IconDisc icon={MapIcon} />}
      />
    );
  }
  if (mapId === null) {
    return (
      <ListRow
        title={baseMapName}
        subtitle="You don’t have this base map. Ask for its file and import it."
        leading={<IconDisc icon={MapIcon} color="warning" background="warningSurface" />}
      />
    );
  }
  return (
    <ListRow
      title={baseMapName}
      subtitle="You have this base map."
      leading={<IconDisc icon={MapIcon} color="success" background="successSurface" />}
    />
  );
}
