import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../text/errors.ts';
import { Button } from '../ui/Button.tsx';
import { ButtonRow } from '../ui/ButtonRow.tsx';
import { Notice } from '../ui/Notice.tsx';
import { createStylesHook } from '../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../ui/tokens.ts';
import { ATTACHMENT_LABELS } from './attachment-text.ts';
import type { MediaActivity } from './draft-media-store.ts';

interface FailedCopyNoticeProps {
  activity: Extract<MediaActivity, { name: 'failed' }>;
  onDiscard: () => void;
  onRetry: () => void;
}

/** Encloses its buttons, which would otherwise read as two more of the form's own. */
export function FailedCopyNotice({
  activity,
  onDiscard,
  onRetry,
}: FailedCopyNoticeProps): ReactNode {
  const styles = useStyles();
  const [file, ...otherFiles] = activity.files;
  const subject = file && otherFiles.length === 0 ? ATTACHMENT_LABELS[file.source.kind] : 'Files';
  const { title, detail } = describeError(activity.error);
  return (
    <View style={styles.card}>
      <Notice tone="danger" title={`${subject} not added yet`} detail={`${title} ${detail}`} />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            label={`Discard ${subject.toLowerCase()}`}
            style={styles.button}
            onPress={onDiscard}
          />
          <Button label="Try again" style={styles.button} onPress={onRetry} />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { borderRadius: RADIUS.button, backgroundColor: colors.dangerSurface },
    buttons: { padding: SPACE.sm, paddingTop: 0 },
    button: {
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACE.sm,
      borderRadius: RADIUS.button - SPACE.xs,
      backgroundColor: colors.surface,
    },
  }),
);
