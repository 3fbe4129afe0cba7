import { planExport } from '@offline-mapper/core/import-export/export-plan.ts';
import { exportProject } from '@offline-mapper/core/import-export/export-project.ts';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useLayers } from '../../hooks/use-entities.ts';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { useStorage } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page, PageScrollView } from '../../ui/Page.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { describeNotice, FORMAT_TEXTS, summarizePlan } from './export-text.ts';

const FORMAT = 'gpx';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { projectId } = route.params;
  const storage = useStorage();
  const { sharing } = useServices();
  const runWithProgress = useProgressTask();
  const layers = useLayers(projectId);
  const selection = useMemo(
    () => ({ projectId, layerIds: layers.map(({ id }) => id), trackIds: [] }),
    [projectId, layers],
  );
  const { value: plan, error: planError } = useAsyncValue(
    useCallback(() => planExport(storage, selection, FORMAT), [storage, selection]),
  );
  const summary = plan && summarizePlan(plan, FORMAT);

  const share = useAction(async () => {
    const file = await runWithProgress({ title: 'Exporting' }, (options) =>
      exportProject(storage, selection, FORMAT, options),
    );
    await sharing.shareFile(file);
  });

  return (
    <Page
      kind="detail"
      title="Export"
      footer={
        <>
          <ErrorNotice error={share.error ?? planError} />
          <Text variant="caption" color="textSecondary" isCentered>
            {summary === null ? 'Nothing to export yet.' : summary}
          </Text>
          <Button
            label="Export and share"
            icon={Share}
            variant="primary"
            isDisabled={!summary}
            isBusy={share.isRunning}
            onPress={() => share.run()}
          />
        </>
      }
    >
      <PageScrollView>
        <Labeled label="Format">
          <RowGroup>
            <ListRow title={FORMAT_TEXTS[FORMAT].name} subtitle={FORMAT_TEXTS[FORMAT].purpose} />
          </RowGroup>
        </Labeled>
        {plan?.notices.map((notice) => (
          <Notice key={notice.code} tone="warning" {...describeNotice(notice, FORMAT)} />
        ))}
      </PageScrollView>
    </Page>
  );
}
