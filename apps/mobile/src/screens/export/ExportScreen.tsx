import type { FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import { planExport } from '@offline-mapper/core/import-export/export-plan.ts';
import { exportProject } from '@offline-mapper/core/import-export/export-project.ts';
import { useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAction } from '../../hooks/use-action.ts';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page, PAGE_CONTENT_STYLE } from '../../ui/Page.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { describeNotice, explainEmptyExport, FORMAT_TEXTS, summarizePlan } from './export-text.ts';
import { ExportFooter } from './ExportFooter.tsx';
import { FormatPicker } from './FormatPicker.tsx';
import { ScopePicker } from './ScopePicker.tsx';
import { useExportDelivery, type ExportDestination } from './use-export-delivery.ts';
import { useExportSelection } from './use-export-selection.ts';
import { useSendProject } from './use-send-project.ts';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const storage = useStorage();
  const deliverExport = useExportDelivery();
  const sendProject = useSendProject();
  const runWithProgress = useProgressTask();
  const selectionState = useExportSelection(route.params);
  const { scope, selection } = selectionState;
  const project = useEntity('projects', selection.projectId);
  const [format, setFormat] = useState<FileFormat>(
    route.params.trackId === undefined ? 'geopackage' : 'gpx',
  );
  const isProjectFile =
    format === 'geopackage' && scope === 'project' && route.params.features === undefined;

  const {
    value: planned,
    error: planError,
    reload: reloadPlan,
  } = useAsyncValue(
    useCallback(
      async () => ({ format, selection, plan: await planExport(storage, selection, format) }),
      [storage, selection, format],
    ),
  );
  // Nothing can be written until the notices for the current choice are on screen.
  const plan =
    planned?.format === format && planned.selection === selection ? planned.plan : undefined;
  const summary =
    plan && (summarizePlan(plan, format) ?? (isProjectFile ? 'Layers and forms only' : null));

  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealedFormatRef = useRef<FileFormat | null>(null);
  const animated = !useReducedMotion();

  /** Scrolls once for each format, so that it does not interrupt checking layers above. */
  function revealNotices(): void {
    if (revealedFormatRef.current !== format) scrollRef.current?.scrollToEnd({ animated });
    revealedFormatRef.current = format;
  }

  const exportFile = useAction(async (destination: ExportDestination) => {
    if (isProjectFile) {
      await sendProject({ projectId: selection.projectId, isTemplate: false, destination });
      return;
    }
    const texts = { title: 'Exporting', subtitle: FORMAT_TEXTS[format].name };
    const file = await runWithProgress(texts, (options) =>
      exportProject(storage, selection, format, options),
    );
    await deliverExport(file, format, destination);
  });

  return (
    <Page
      kind="detail"
      title={route.params.features ? 'Export selection' : 'Export'}
      subtitle={project?.name}
      footer={
        planError === null ? (
          <ExportFooter
            summary={summary}
            emptyText={explainEmptyExport(selectionState)}
            isProjectFile={isProjectFile}
            canUndoMerge={project?.canUndoMerge ?? false}
            action={exportFile}
          />
        ) : (
          <LoadFailure title="The export wasn’t prepared." error={planError} onRetry={reloadPlan} />
        )
      }
    >
      <ScrollView ref={scrollRef} contentContainerStyle={PAGE_CONTENT_STYLE}>
        {route.params.features === undefined && <ScopePicker {...selectionState} />}
        <FormatPicker selectedFormat={format} onSelect={setFormat} />
        {plan && plan.notices.length > 0 && (
          <View style={styles.notices} onLayout={revealNotices}>
            {plan.notices.map((notice) => (
              <Notice key={notice.code} tone="warning" {...describeNotice(notice, format)} />
            ))}
          </View>
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.sm } });
