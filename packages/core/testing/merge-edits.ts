import { writeFileSync } from 'node:fs';
import { commitDraft } from '../src/collection/drafts.ts';
import { storeAttachment } from '../src/collection/store-attachment.ts';
import { addDraftAttachment, removeDraftAttachment } from '../src/model/draft.ts';
import { instantiateField } from '../src/model/layer-template.ts';
import { createFeature, setFeatureDeleted } from '../src/storage/features.ts';
import { deleteField, reorderFields, saveField } from '../src/storage/fields.ts';
import { createLayer, setLayerDeleted, updateLayer } from '../src/storage/layer-edits.ts';
import { createMark, setMarkDeleted, updateMark } from '../src/storage/marks.ts';
import { purgeDeletedItems } from '../src/storage/purge.ts';
import { renameTrack, setTrackDeleted } from '../src/storage/tracks.ts';
import { continueTrack, startTrack, stopTrack } from '../src/tracking/track-recorder.ts';
import { createAttachmentSource, getLayer, startFormDraft } from './collection.ts';
import { createFeatureContent, createPoint } from './factories.ts';
import { createTextMark } from './marks.ts';
import { POLE_FIELDS, setValue } from './merge.ts';
import { queryRows } from './storage.ts';
import { recordPoints } from './tracks.ts';
import { updateFeature } from './update-feature.ts';

export function pickItem(items, index) {
  return items[index % items.length];
}

function listFields(storage, layerId, type) {
  return getLayer(storage, layerId).fields.filter((field) => field.type === type);
}

function createRestoration(table, setDeleted) {
  return async ({ storage, choice }) => {
    const statement = `SELECT id FROM ${table} WHERE deleted_at_ms IS NOT NULL`;
    const row = pickItem(await queryRows(storage, statement), choice);
    if (row) await setDeleted(storage, row.id, false);
  };
}

async function addPhoto(storage, featureId, name) {
  const source = createAttachmentSource({ name, sizeBytes: name.length });
  writeFileSync(source.uri, name);
  const draft = await startFormDraft(storage, featureId);
  await commitDraft(storage, addDraftAttachment(draft, await storeAttachment(storage, source)));
}

async function finishRecording(storage, choice) {
  await recordPoints(storage, 3 + (choice % 3), [10 + choice / 1000, 47.5]);
  await stopTrack(storage);
}

/**
 * What a user does on one device, by the table of the visible `row` that it needs. `token` is a
 * text that occurs nowhere else, and `choice` is a random byte.
 */
export const EDITS_BY_TABLE = {
  projects: {
    addLayer: ({ storage, row, token }) =>
      createLayer(storage, row.id, {
        name: token,
        geometryType: 'point',
        color: '#1C8FE0',
        fields: POLE_FIELDS,
      }),
    addMark: ({ storage, row, token }) =>
      createMark(storage, row.id, createTextMark({ text: token })),
    async addTrack({ storage, row, token, choice }) {
      await startTrack(storage, row.id, token);
      await finishRecording(storage, choice);
    },
    restoreFeature: createRestoration('features', setFeatureDeleted),
    restoreLayer: createRestoration('layers', setLayerDeleted),
    restoreTrack: createRestoration('tracks', setTrackDeleted),
    purge: ({ storage, row }) => purgeDeletedItems(storage, row.id),
  },
  layers: {
    async addFeature({ storage, row, token }) {
      const [field] = listFields(storage, row.id, 'text');
      if (!field) return;
      const content = createFeatureContent({ attributes: { [field.id]: token } });
      await createFeature(storage, row.id, content);
    },
    renameLayer: ({ storage, row, token }) => updateLayer(storage, row.id, { name: token }),
    deleteLayer: ({ storage, row }) => setLayerDeleted(storage, row.id, true),
    addField: ({ storage, row, token }) =>
      saveField(storage, row.id, instantiateField({ label: token, type: 'text' }, storage.crypto)),
    async addChoice({ storage, row, token }) {
      const [field] = listFields(storage, row.id, 'choice');
      if (!field) return;
      const choices = [...field.choices, { id: token, label: token }];
      await saveField(storage, row.id, { ...field, choices });
    },
    reverseFields: ({ storage, row }) =>
      reorderFields(storage, row.id, [...row.values.fieldOrder].reverse()),
    async deleteField({ storage, row, choice }) {
      const fieldIds = row.values.fieldOrder;
      if (fieldIds.length > 1) await deleteField(storage, row.id, pickItem(fieldIds, choice));
    },
  },
  features: {
    async setText({ storage, row, token, choice }) {
      const field = pickItem(listFields(storage, row.parentId, 'text'), choice);
      if (field) await setValue(storage, row.id, field, token);
    },
    async setSharedNumber({ storage, row, choice }) {
      const [field] = listFields(storage, row.parentId, 'number');
      if (field) await setValue(storage, row.id, field, choice % 2);
    },
    moveFeature: ({ storage, row, choice }) =>
      updateFeature(storage, row.id, { geometry: createPoint(choice % 3, 47) }),
    deleteFeature: ({ storage, row }) => setFeatureDeleted(storage, row.id, true),
    addPhoto: ({ storage, row, token }) => addPhoto(storage, row.id, token),
    addSharedPhoto: ({ storage, row }) => addPhoto(storage, row.id, 'shared'),
  },
  attachments: {
    removePhoto: async ({ storage, row }) =>
      commitDraft(
        storage,
        removeDraftAttachment(await startFormDraft(storage, row.parentId), row.id),
      ),
  },
  marks: {
    setMarkText: ({ storage, row, token }) => updateMark(storage, row.id, { text: token }),
    deleteMark: ({ storage, row }) => setMarkDeleted(storage, row.id, true),
  },
  tracks: {
    renameTrack: ({ storage, row, token }) => renameTrack(storage, row.id, token),
    async continueTrack({ storage, row, choice }) {
      await continueTrack(storage, row.id);
      await finishRecording(storage, choice);
    },
    deleteTrack: ({ storage, row }) => setTrackDeleted(storage, row.id, true),
  },
};
