import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { listLayerAuthors } from '@offline-mapper/core/storage/feature-authors.ts';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { describeAuthor } from './query-text.ts';

interface AuthorSheetProps {
  layer: Layer;
  onSelect: (author: string | null) => void;
}

/** Offers the people who added or last changed a feature of the layer. */
export function AuthorSheet({ layer, onSelect }: AuthorSheetProps): ReactNode {
  const storage = useStorage();
  const {
    value: authorCounts,
    error,
    reload,
  } = useAsyncValue(useCallback(() => listLayerAuthors(storage, layer.id), [storage, layer.id]));

  function renderContent(): ReactNode {
    if (error !== null) {
      return <LoadFailure title="The names didn’t load." error={error} onRetry={reload} />;
    }
    if (authorCounts === undefined) {
      return <SkeletonRows isFlush label="Loading people" rowCount={2} />;
    }
    if (authorCounts.every(({ author }) => author === null)) {
      return (
        <Notice
          tone="neutral"
          title="No names in this layer yet."
          detail="Once you or a colleague add a name in Settings, new changes carry it."
        />
      );
    }
    return (
      <View>
        {authorCounts.map(({ author, featureCount }) => (
          <ListRow
            key={author ?? ''}
            isFlush
            title={describeAuthor(author)}
            subtitle={formatFeatureCount(layer, featureCount)}
            leading={<IconDisc icon={author === null ? CircleQuestionMark : UserRound} />}
            onPress={() => onSelect(author)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet title="Added or last changed by" subtitle={layer.name}>
      {renderContent()}
    </Sheet>
  );
}
