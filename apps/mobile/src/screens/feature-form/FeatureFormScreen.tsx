import type { Draft } from '@offline-mapper/core/model/draft.ts';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { createDraftMediaStore } from '../../attachments/draft-media-store.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext } from '../../state/app-context.ts';
import { Page } from '../../ui/Page.tsx';
import { FormContext, useFormContext, useFormState, type FormState } from './form-context.ts';
import { getDraftTitle } from './form-values.ts';
import { FormFooter } from './FormFooter.tsx';
import { FormList, type FormListHandle } from './FormList.tsx';

/** Alone subscribes to the title, so that typing it does not re-render the other fields. */
function FormPage({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { layer } = useFormContext();
  const title = useFormState(
    ({ draft }) =>
      getDraftTitle(draft, layer) ??
      `${draft.featureId === null ? 'New' : 'Edit'} ${layer.geometryType}`,
  );
  return (
    <Page kind="form" title={title} footer={footer}>
      {children}
    </Page>
  );
}

function FeatureForm({ initialDraft }: { initialDraft: Draft }): ReactNode {
  const services = useServices();
  const appContext = useAppContext();
  const layer = useEntity('layers', initialDraft.layerId);
  const listRef = useRef<FormListHandle>(null);
  const [stores] = useState(() => ({
    formStore: createStore<FormState>(() => ({ draft: initialDraft, typingFieldId: null })),
    mediaStore: createDraftMediaStore(services, appContext, initialDraft.id),
  }));
  const context = useMemo(() => layer && { ...stores, layer }, [stores, layer]);

  useEffect(
    () =>
      appContext.draftStore.subscribe(({ draft }) => {
        if (draft?.id === initialDraft.id) stores.formStore.setState({ draft });
      }),
    [appContext, stores, initialDraft],
  );

  if (context === undefined) return null;
  return (
    <FormContext value={context}>
      <FormPage footer={<FormFooter onProblem={(field) => listRef.current?.revealField(field)} />}>
        <FormList ref={listRef} />
      </FormPage>
    </FormContext>
  );
}

/** The form step of the Feature Editor, on the draft that is open when the screen mounts. */
export function FeatureFormScreen(): ReactNode {
  const { draftStore } = useAppContext();
  const [initialDraft] = useState(() => draftStore.getState().draft);
  return initialDraft && <FeatureForm initialDraft={initialDraft} />;
}
