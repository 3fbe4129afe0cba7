import { hasDraftWork } from '@offline-mapper/core/model/draft.ts';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useAction } from '../../hooks/use-action.ts';
import { useFeatureEditor } from '../../hooks/use-feature-editor.ts';
import { useAppContext, useSheets } from '../../state/app-context.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { useFormContext } from './form-context.ts';

/**
 * Ends the draft when the form closes without saving, and asks first if that loses work. Returns
 * true while it waits for an attachment to be stored.
 */
export function useFormGuard(isSaving: boolean): boolean {
  const navigation = useNavigation();
  const { draftStore } = useAppContext();
  const { layer, mediaStore } = useFormContext();
  const { leaveGeometry } = useFeatureEditor();
  const { showSheet } = useSheets();

  function leaveForm(action: NavigationAction): void {
    leaveGeometry();
    navigation.dispatch(action);
  }

  async function discardDraft(action: NavigationAction): Promise<void> {
    await mediaStore.getState().discardFailedFiles();
    await draftStore.getState().discardOpenDraft();
    leaveForm(action);
  }

  const close = useAction(async (action: NavigationAction) => {
    const isStored = await mediaStore.getState().finishActivity();
    const { draft } = draftStore.getState();
    if (draft === null) return;
    if (isStored && !hasDraftWork(draft)) {
      // A full disk must not hold the user in a form that has nothing to lose.
      const { discardOpenDraft, closeDraft } = draftStore.getState();
      await discardOpenDraft().catch(closeDraft);
      leaveForm(action);
      return;
    }
    const isNew = draft.featureId === null;
    showSheet(
      <ConfirmSheet
        title={isNew ? `Discard this ${layer.geometryType}?` : 'Discard changes?'}
        message={
          isNew
            ? 'It hasn’t been saved. Its values and attachments will be lost too.'
            : `The ${layer.geometryType} will stay as it was last saved.`
        }
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => discardDraft(action)}
      />,
    );
  });

  usePreventRemove(true, ({ data: { action } }) => {
    // Saving has ended the draft, or the geometry step is taking it over.
    if (draftStore.getState().draft?.step !== 'form') navigation.dispatch(action);
    else if (!isSaving) close.run(action);
  });

  return close.isRunning;
}
