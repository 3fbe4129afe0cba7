import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Text } from '../../ui/Text.tsx';
import { UNDO_ENDS_TEXT } from './export-text.ts';
import type { ExportDestination } from './use-export-delivery.ts';

/** The footer does not scroll, so larger captions would leave no room for the formats. */
const MAX_CAPTION_SCALE = 1.4;

interface ExportFooterProps {
  /** What the file will hold. Undefined while that is checked, and null when it is nothing. */
  summary: string | null | undefined;
  /** Says why the file would hold nothing. */
  emptyText: string;
  isProjectFile: boolean;
  canUndoMerge: boolean;
  action: Action<[ExportDestination]>;
}

export function ExportFooter({
  summary,
  emptyText,
  isProjectFile,
  canUndoMerge,
  action,
}: ExportFooterProps): ReactNode {
  const captionProps = { isCentered: true, maxFontSizeMultiplier: MAX_CAPTION_SCALE };
  return (
    <>
      <ErrorNotice error={action.error} />
      <View style={styles.captions}>
        {isProjectFile && (
          <Text
            variant="captionStrong"
            color={canUndoMerge ? 'warning' : 'textSecondary'}
            {...captionProps}
          >
            {canUndoMerge ? UNDO_ENDS_TEXT : 'A full backup, except for the base map.'}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" {...captionProps}>
          {summary === undefined ? 'Checking…' : (summary ?? emptyText)}
        </Text>
      </View>
      <ButtonRow>
        <Button label="Save to device" isDisabled={!summary} onPress={() => action.run('device')} />
        <Button
          label="Export and share"
          icon={Share}
          variant="primary"
          isDisabled={!summary}
          isBusy={action.isRunning}
          onPress={() => action.run('share')}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ captions: { gap: 2 } });
