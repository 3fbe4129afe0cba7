import { RETENTION_DAYS, type DeletedItem } from '@offline-mapper/core/model/deleted-item.ts';
import {
  purgeDeletedItems,
  purgeDeletedProjects,
  purgeItem,
  type PurgeOptions,
} from '@offline-mapper/core/storage/purge.ts';
import { countDeletedItems, restoreItem } from '@offline-mapper/core/storage/recently-deleted.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/use-action.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { describeError } from '../../text/errors.ts';
import { formatCount } from '../../text/numbers.ts';
import { quoteName } from '../../text/phrases.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page } from '../../ui/Page.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { describePurge, formatItemName } from './deleted-item-text.ts';
import { DeletedItemCard } from './DeletedItemCard.tsx';
import { NextPageLoader } from './NextPageLoader.tsx';
import { PurgeSheet } from './PurgeSheet.tsx';
import { useDeletedItems } from './use-deleted-items.ts';

export function RecentlyDeletedScreen({ route }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const { projectId } = route.params;
  const storage = useStorage();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();
  const project = useEntity('projects', projectId ?? null);
  const { value: list, error, reloadItems, loadNextPage } = useDeletedItems(projectId);
  const items = list?.items;
  const contents = project ? 'features, layers and tracks' : 'projects';
  const retentionNote = `Deleted ${contents} stay here for ${RETENTION_DAYS} days.`;

  async function restoreWithToast(item: DeletedItem): Promise<void> {
    await restoreItem(storage, item);
    showToast({ tone: 'success', title: `${formatItemName(item)} restored` });
  }

  function confirmPurge(
    title: string,
    message: string,
    purge: (options: PurgeOptions) => Promise<void>,
  ): void {
    showSheet(
      <PurgeSheet
        title={title}
        message={message}
        purge={(options) => purge(options).finally(reloadItems)}
      />,
    );
  }

  function confirmItemPurge(item: DeletedItem): void {
    const title = `Delete ${quoteName(formatItemName(item))} for good?`;
    confirmPurge(title, describePurge(item), (options) => purgeItem(storage, item, options));
  }

  async function confirmListPurge(loadedCount: number): Promise<void> {
    const itemCount = projectId ? await countDeletedItems(storage, projectId) : loadedCount;
    confirmPurge(
      `Delete ${formatCount(itemCount, project ? 'item' : 'project')} for good?`,
      'Everything in this list will be removed from this device, with its attachments. This can’t be undone.',
      (options) =>
        projectId
          ? purgeDeletedItems(storage, projectId, options)
          : purgeDeletedProjects(storage, options),
    );
  }

  const listPurge = useAction((loadedCount: number) =>
    confirmListPurge(loadedCount).catch(showError),
  );

  function renderContent(): ReactNode {
    if (error !== null) {
      const { title, detail } = describeError(error);
      return <EmptyState isFailure icon={CircleAlert} title={title} message={detail} />;
    }
    if (items === undefined) {
      return (
        <Card style={styles.skeleton}>
          <SkeletonRows label="Loading" rowCount={3} />
        </Card>
      );
    }
    if (items.length === 0) {
      return <EmptyState icon={Trash} title="Nothing deleted." message={retentionNote} />;
    }
    return (
      <CardList
        items={items}
        renderItem={(item) => (
          <>
            <DeletedItemCard
              item={item}
              onRestore={() => void restoreWithToast(item).catch(showError)}
              onPurge={() => confirmItemPurge(item)}
            />
            {list?.hasNextPage && item === items.at(-1) && (
              <NextPageLoader key={item.id} onLoad={loadNextPage} />
            )}
          </>
        )}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (error !== null) return <Button label="Try again" variant="primary" onPress={reloadItems} />;
    if (items === undefined || items.length === 0) return null;
    return (
      <Button
        label="Empty the list"
        icon={Trash}
        variant="danger"
        isBusy={listPurge.isRunning}
        onPress={() => listPurge.run(items.length)}
      />
    );
  }

  return (
    <Page
      kind="section"
      title="Recently deleted"
      subtitle={project?.name ?? 'Projects'}
      footer={renderFooter()}
    >
      {renderContent()}
    </Page>
  );
}

const styles = StyleSheet.create({ skeleton: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm } });
