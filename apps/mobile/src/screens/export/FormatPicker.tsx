import type { ExportNotice } from '@offline-mapper/core/import-export/export-plan.ts';
import type { ExportFormat } from '@offline-mapper/core/import-export/export-project.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labeled } from '../../ui/Labeled.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { describeNotice, FORMAT_TEXTS } from './export-text.ts';

const FORMATS = Object.keys(FORMAT_TEXTS) as ExportFormat[];

interface FormatPickerProps {
  selectedFormat: ExportFormat;
  /** What the selected format leaves out. */
  notices: readonly ExportNotice[];
  onSelect: (format: ExportFormat) => void;
}

/** The notices open under the row that was just chosen, where they cannot be missed. */
export function FormatPicker({ selectedFormat, notices, onSelect }: FormatPickerProps): ReactNode {
  return (
    <Labeled label="Format">
      <RowGroup role="radiogroup" aria-label="Format">
        {FORMATS.map((format) => (
          <View key={format}>
            <RadioRow
              title={FORMAT_TEXTS[format].name}
              subtitle={FORMAT_TEXTS[format].purpose}
              isSelected={format === selectedFormat}
              onPress={() => onSelect(format)}
            />
            {format === selectedFormat && notices.length > 0 && (
              <View style={styles.notices}>
                {notices.map((notice) => (
                  <Notice key={notice.code} tone="warning" {...describeNotice(notice, format)} />
                ))}
              </View>
            )}
          </View>
        ))}
      </RowGroup>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
