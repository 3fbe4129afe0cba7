import type { Draft } from '@offline-mapper/core/model/draft.ts';
import { loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useAppContext, useDraft, useSheets, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { DraftRecoverySheet } from './DraftRecoverySheet.tsx';

/** Keeps the open draft to this project's map, and offers a stored draft that is not open. */
export function DraftRecovery(): null {
  const { storage, draftStore, sheetStore } = useAppContext();
  const { projectId, map } = useOpenProject();
  const { continueDraft } = useFeatureEditor();
  const navigation = useNavigation();
  const { showSheet, hideSheet } = useSheets();
  const { showError } = useToasts();
  const isFocused = useIsFocused();
  const hasOpenDraft = useDraft((state) => state.draft !== null);
  const hasSheet = useStore(sheetStore, (state) => state.sheet !== null);
  // The offer waits for another sheet, and returns after one has replaced it.
  const canOffer = isFocused && !hasOpenDraft && !hasSheet;

  useEffect(() => {
    const { draft, closeDraft } = draftStore.getState();
    // A draft can finish opening after its own map has closed.
    if (draft?.projectId !== projectId) closeDraft();
    return () => {
      if (draftStore.getState().draft?.projectId === projectId) closeDraft();
    };
  }, [draftStore, projectId]);

  function leaveProject(): void {
    navigation.goBack();
    hideSheet();
  }

  const offerDraft = useEffectEvent((draft: Draft) => {
    const layer = getEntity(storage.store, 'layers', draft.layerId);
    if (layer === undefined || sheetStore.getState().sheet !== null) return;
    showSheet(
      <DraftRecoverySheet
        draft={draft}
        layer={layer}
        map={map}
        onContinue={continueDraft}
        onLeave={leaveProject}
      />,
    );
  });

  useEffect(() => {
    if (!canOffer) return undefined;
    let isCurrent = true;
    loadDraft(storage, projectId).then((draft) => {
      if (isCurrent && draft) offerDraft(draft);
    }, showError);
    return () => {
      isCurrent = false;
    };
  }, [canOffer, storage, projectId, showError]);

  return null;
}
