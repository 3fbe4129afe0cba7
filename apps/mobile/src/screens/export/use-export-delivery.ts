import type { FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import type { ExportResult } from '@offline-mapper/core/import-export/export-project.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext, useToasts } from '../../state/app-context.ts';
import { formatFileSize } from '../../text/numbers.ts';
import { FORMAT_TEXTS } from './export-text.ts';

export type ExportDestination = 'share' | 'device';

/** Resolves to false when the user dismisses the system's dialog, and to null if that is unknown. */
type DeliverExport = (
  file: ExportResult,
  format: FileFormat,
  destination: ExportDestination,
) => Promise<boolean | null>;

/** Returns a function that records an export in diagnostics, then shares or saves its file. */
export function useExportDelivery(): DeliverExport {
  const { diagnostics } = useAppContext();
  const { sharing } = useServices();
  const { showToast } = useToasts();
  return async (file, format, destination) => {
    diagnostics.recordExport({ format, featureCount: file.featureCount });
    if (destination === 'share') return sharing.shareFile(file);
    if (!(await sharing.saveFile(file))) return false;
    showToast({
      tone: 'success',
      title: 'Saved to your device',
      detail: `${FORMAT_TEXTS[format].name} · ${formatFileSize(file.sizeBytes)}`,
    });
    return true;
  };
}
