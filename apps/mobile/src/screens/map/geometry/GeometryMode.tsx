import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useOpenFeature } from '../../../hooks/use-open-feature.ts';
import { useDraft } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { GeometryEditor } from './GeometryEditor.tsx';

/** The geometry step of the Feature Editor. The mode ends when the open draft does. */
export function GeometryMode(): ReactNode {
  const { projectId } = useOpenProject();
  const draft = useDraft((state) => (state.draft?.projectId === projectId ? state.draft : null));
  const layer = useEntity('layers', draft?.layerId ?? null);
  const storedFeature = useOpenFeature(draft?.featureId ?? null);
  const leaveGeometry = useEffectEvent(useFeatureEditor().leaveGeometry);
  const hasEnded = draft === null || layer === undefined;

  useEffect(() => {
    if (hasEnded) leaveGeometry();
  }, [hasEnded]);

  if (hasEnded || storedFeature === undefined) return null;
  return (
    <GeometryEditor key={draft.id} draft={draft} layer={layer} storedFeature={storedFeature} />
  );
}
