import { discardDraft } from '@offline-mapper/core/collection/drafts.ts';
import { countVertices, listDisplayGeometries } from '@offline-mapper/core/geo/sketch.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { listDraftAttachments, type Draft } from '@offline-mapper/core/model/draft.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheetAction } from '../../../hooks/use-action.ts';
import { MapThumbnail } from '../../../map/thumbnail/MapThumbnail.tsx';
import { useStorage } from '../../../state/app-context.ts';
import { GEOMETRY_LABELS } from '../../../text/features.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { MAP_COLORS, RADIUS } from '../../../ui/tokens.ts';

/** Returns "4 corners · Form started · 1 attachment". */
function summarizeDraft(draft: Draft, { geometryType }: Layer): string {
  const { sketch, form } = draft;
  const attachmentCount = listDraftAttachments(draft, []).length;
  const vertexName = geometryType === 'polygon' ? 'corner' : 'point';
  const facts = [
    sketch && formatCount(countVertices(sketch), vertexName),
    form && 'Form started',
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ];
  return facts.filter(Boolean).join(' · ');
}

interface DraftRecoverySheetProps {
  draft: Draft;
  layer: Layer;
  map: BaseMap | undefined;
  onContinue: (draft: Draft) => Promise<void>;
  /** Leaves the project, keeping the draft. */
  onLeave: () => void;
}

export function DraftRecoverySheet({
  draft,
  layer,
  map,
  onContinue,
  onLeave,
}: DraftRecoverySheetProps): ReactNode {
  const storage = useStorage();
  const shapes = useMemo(
    () =>
      (draft.sketch ? listDisplayGeometries(draft.sketch) : []).map((geometry) => ({
        geometry,
        color: MAP_COLORS.selection,
        outlineColor: MAP_COLORS.ink,
        radius: 7,
      })),
    [draft],
  );
  const resolveDraft = useSheetAction(async (resolve: (stored: Draft) => Promise<void>) => {
    // A photo from an interrupted camera can join the stored draft while this sheet is open.
    const storedDraft = await loadDraft(storage, draft.projectId);
    if (storedDraft) await resolve(storedDraft);
  });
  const typeName = GEOMETRY_LABELS[layer.geometryType].toLowerCase();

  return (
    <Sheet
      title="Continue your unsaved work?"
      subtitle="It was kept just as you left it."
      // Without a way out, a full device could not be cleared of other maps and projects.
      onClose={resolveDraft.error === null ? null : onLeave}
      footer={
        <ButtonRow>
          <Button
            label="Discard"
            variant="danger"
            onPress={() => resolveDraft.run((stored) => discardDraft(storage, stored))}
          />
          <Button label="Continue" variant="primary" onPress={() => resolveDraft.run(onContinue)} />
        </ButtonRow>
      }
    >
      {shapes.length > 0 && <MapThumbnail map={map} shapes={shapes} style={styles.thumbnail} />}
      <ListRow
        isFlush
        title={`${draft.featureId === null ? 'New' : 'Changes to a'} ${typeName} in ${layer.name}`}
        subtitle={summarizeDraft(draft, layer)}
        leading={<LayerTile layer={layer} />}
      />
      <ErrorNotice error={resolveDraft.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { height: 148, borderRadius: RADIUS.card } });
