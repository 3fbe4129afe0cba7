import type { Field } from '@offline-mapper/core/model/field.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MediaActivityRow } from '../../attachments/MediaActivityRow.tsx';
import { IncompleteHint } from '../../fields/IncompleteHint.tsx';
import { useAction } from '../../hooks/use-action.ts';
import { useFeatureEditor } from '../../hooks/use-feature-editor.ts';
import { useServices } from '../../services/context.ts';
import { useDraft, useToasts } from '../../state/app-context.ts';
import { describeError } from '../../text/errors.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { formatCount } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { useFormContext, useFormState } from './form-context.ts';
import { findFieldProblem, getDraftTitle, listMissingFields } from './form-values.ts';
import { useFormGuard } from './use-form-guard.tsx';
import { useIsKeyboardVisible } from './use-is-keyboard-visible.ts';

/** In a lower window, as in landscape, the footer and the keyboard leave no room for a field. */
const MIN_HEIGHT_WITH_KEYBOARD = 500;

function MissingFieldsHint(): ReactNode {
  const { layer } = useFormContext();
  const missingCount = useFormState(({ draft }) => listMissingFields(draft, layer).length);
  if (missingCount === 0) return null;
  const subject = formatCount(missingCount, 'required field is', 'required fields are');
  return <IncompleteHint text={`${subject} empty. You can finish later.`} />;
}

/** `commitError` is that of Save. Without one, it reports a failure to store the draft. */
function WriteFailureNotice({ commitError }: { commitError: unknown }): ReactNode {
  const saveError = useDraft((state) => state.saveError);
  const error = commitError ?? saveError;
  if (error === null) return null;
  const { title, detail } = describeError(error);
  return (
    <Notice
      tone="danger"
      title={commitError === null ? 'Keep the app open until you’ve saved' : 'Not saved'}
      detail={`${title} ${detail}`}
    />
  );
}

interface FormFooterProps {
  /** Called with the first field whose problem prevents saving. */
  onProblem: (field: Field) => void;
}

export function FormFooter({ onProblem }: FormFooterProps): ReactNode {
  const navigation = useNavigation();
  const { device } = useServices();
  const { layer, formStore, mediaStore } = useFormContext();
  const { leaveGeometry } = useFeatureEditor();
  const { showToast } = useToasts();
  const commitOpenDraft = useDraft((state) => state.commitOpenDraft);
  const isOpen = useDraft((state) => state.draft !== null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();

  const save = useAction(async () => {
    Keyboard.dismiss();
    formStore.setState({ typingFieldId: null });
    const areAttachmentsStored = await mediaStore.getState().finishActivity();
    const { draft } = formStore.getState();
    const invalidField = layer.fields.find((field) => findFieldProblem(draft, field) !== null);
    if (invalidField) onProblem(invalidField);
    if (invalidField || !areAttachmentsStored) {
      device.playHaptic('warning');
      return;
    }
    await commitOpenDraft();
    leaveGeometry();
    navigation.goBack();
    device.playHaptic('success');
    showToast({
      tone: 'success',
      title: `${getDraftTitle(draft, layer) ?? GEOMETRY_LABELS[layer.geometryType]} saved`,
      detail:
        listMissingFields(draft, layer).length > 0 ? 'It still needs a description.' : undefined,
    });
  });
  const isClosing = useFormGuard(save.isRunning);

  if (isKeyboardVisible && height < MIN_HEIGHT_WITH_KEYBOARD) return null;
  return (
    // Once the draft has ended, the screen is only animating out.
    <View style={[styles.footer, !isOpen && styles.inert]}>
      <MediaActivityRow mediaStore={mediaStore} />
      <WriteFailureNotice commitError={save.error} />
      {!isKeyboardVisible && <MissingFieldsHint />}
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          isBusy={isClosing}
          style={styles.cancelButton}
          onPress={navigation.goBack}
        />
        <Button
          label="Save"
          variant="primary"
          isBusy={save.isRunning}
          isDisabled={isClosing}
          style={styles.saveButton}
          onPress={() => save.run()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
  inert: { pointerEvents: 'none' },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  cancelButton: { minWidth: 112 },
  saveButton: { flex: 1 },
});
