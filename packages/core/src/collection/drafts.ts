import { precomputeGeometryColumns } from '../geo/geometry-columns.ts';
import { convertToGeometry } from '../geo/sketch.ts';
import type { Geometry } from '../geo/types.ts';
import { findGeometryProblemAsync } from '../geo/validity.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { listAttachmentPaths } from '../model/attachment.ts';
import { applyForm, listDraftAttachments, type Draft } from '../model/draft.ts';
import { AppError } from '../model/errors.ts';
import type { Feature, FeatureContent } from '../model/feature.ts';
import { formatForm } from '../model/form.ts';
import { advanceLastValues, getPrefills } from '../model/prefill.ts';
import { deleteFiles } from '../storage/attachment-files.ts';
import { insertAttachment, removeAttachments, selectAttachments } from '../storage/attachments.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { deleteDraft, replaceDraft, selectDraft } from '../storage/drafts.ts';
import {
  applyFeatureChanges,
  assertValidGeometry,
  insertFeature,
  selectFeature,
} from '../storage/features.ts';
import { selectLayerRow, toLayer } from '../storage/layer-rows.ts';
import { publishOpenFeatures } from '../storage/open-features.ts';
import { selectLastValues, writeLastValues } from '../storage/prefill-values.ts';
import { beginEdit, updateVersionedRow } from '../storage/revisions.ts';

type Description = Pick<FeatureContent, 'attributes' | 'isFormSaved'>;

const NO_DESCRIPTION: Description = { attributes: {}, isFormSaved: false };

/** A new feature in a layer, or an edit of a stored feature. */
export type DraftTarget = { layerId: string } | { featureId: string };

/** Starts at the geometry step. Throws `draftExists` while `loadDraft` has work to offer. */
export function startDraft(storage: Storage, target: DraftTarget): Promise<Draft> {
  return storage.database.write(async (transaction) => {
    const { layerId } =
      'featureId' in target ? await selectFeature(transaction, target.featureId) : target;
    const { project_id: projectId } = await selectLayerRow(transaction, layerId);
    if ((await selectDraft(transaction, projectId)) !== null) {
      throw new AppError({ code: 'draftExists' }, `project ${projectId} has an unsaved draft`);
    }
    const draft: Draft = {
      id: storage.crypto.createUuid(),
      projectId,
      layerId,
      featureId: 'featureId' in target ? target.featureId : null,
      step: 'geometry',
      sketch: null,
      accuracyM: null,
      form: null,
      addedAttachments: [],
      removedAttachmentIds: [],
    };
    await replaceDraft(transaction, draft);
    return draft;
  });
}

async function selectDraftFeature(sql: SqlExecutor, { featureId }: Draft): Promise<Feature | null> {
  return featureId === null ? null : selectFeature(sql, featureId);
}

/**
 * Returns the draft at the form step, for the caller to save. The first time, the form gets the
 * stored values, and prefills too if the feature's form was never saved.
 */
export async function openDraftForm(storage: Storage, draft: Draft): Promise<Draft> {
  if (draft.form !== null) return { ...draft, step: 'form' };
  const texts = await storage.database.read(async (sql) => {
    const { fields } = toLayer(await selectLayerRow(sql, draft.layerId));
    const { attributes, isFormSaved } = (await selectDraftFeature(sql, draft)) ?? NO_DESCRIPTION;
    if (isFormSaved) return formatForm(fields, attributes);
    const lastValues = await selectLastValues(sql, draft.layerId);
    const prefills = getPrefills(fields, lastValues.attributes, storage.clock.now());
    return formatForm(fields, { ...prefills, ...attributes });
  });
  return { ...draft, step: 'form', form: { initialTexts: texts, texts } };
}

/** Returns the id of the feature that was created or updated. */
async function writeFeature(
  storage: Storage,
  transaction: Transaction,
  {
    draft,
    stored,
    description,
  }: { draft: Draft; stored: Feature | null; description: Description },
): Promise<string> {
  const { sketch, accuracyM } = draft;
  const geometry: Geometry | null =
    sketch === null ? (stored?.geometry ?? null) : convertToGeometry(sketch);
  // A stored geometry is validated only if it has changed.
  if (stored !== null && geometry !== null) {
    await applyFeatureChanges(storage, transaction, stored, {
      ...description,
      geometry,
      accuracyM,
    });
    return stored.id;
  }
  assertValidGeometry(geometry);
  const content = { ...description, geometry, accuracyM, headingDeg: null };
  return insertFeature(storage, transaction, draft.layerId, content);
}

async function writeContent(
  storage: Storage,
  transaction: Transaction,
  draft: Draft,
): Promise<string> {
  const { layerId, form } = draft;
  const stored = await selectDraftFeature(transaction, draft);
  const previous = stored ?? NO_DESCRIPTION;
  if (form === null) {
    return writeFeature(storage, transaction, { draft, stored, description: previous });
  }

  const { fields } = toLayer(await selectLayerRow(transaction, layerId));
  const lastValues = await selectLastValues(transaction, layerId);
  const description = { attributes: applyForm(form, fields, previous), isFormSaved: true };
  const featureId = await writeFeature(storage, transaction, { draft, stored, description });
  // Correcting the latest feature corrects the series. Editing an older one leaves it alone.
  if (!previous.isFormSaved || lastValues.featureId === featureId) {
    const attributes = advanceLastValues(fields, lastValues.attributes, description.attributes);
    await writeLastValues(transaction, layerId, { featureId, attributes });
  }
  return featureId;
}

/** Returns the files of the stored attachments that were removed. */
async function writeAttachments(
  storage: Storage,
  transaction: Transaction,
  draft: Draft,
  featureId: string,
): Promise<string[]> {
  const added = listDraftAttachments(draft, []);
  const removed = (await selectAttachments(transaction, [featureId])).filter(({ id }) =>
    draft.removedAttachmentIds.includes(id),
  );
  if (added.length + removed.length === 0) return [];
  const edit = await beginEdit(storage, transaction, draft.projectId);
  for (const attachment of added) await insertAttachment(edit, featureId, attachment);
  // Moves only `updatedAtMs`, which tells an open card to read its attachments again.
  await updateVersionedRow(edit, {
    table: 'features',
    id: featureId,
    columns: {},
    changedFields: [],
  });
  await publishOpenFeatures(storage, transaction);
  return removeAttachments(edit, removed);
}

/**
 * Checks and measures the shape, and caches the results. A large shape takes seconds, which the
 * transaction of `commitDraft` must not wait for.
 */
export async function prepareSketch(sketch: Draft['sketch']): Promise<void> {
  const geometry = sketch && convertToGeometry(sketch);
  if (geometry && (await findGeometryProblemAsync(geometry)) === null) {
    await precomputeGeometryColumns(geometry);
  }
}

/**
 * Stores the draft as a feature in one transaction, and returns the feature's id. After a failure
 * the draft remains. Committing it a second time throws `notFound`.
 */
export async function commitDraft(storage: Storage, draft: Draft): Promise<string> {
  await prepareSketch(draft.sketch);
  const { featureId, removedPaths } = await storage.database.write(async (transaction) => {
    if (!(await deleteDraft(transaction, draft.id))) {
      throw new AppError({ code: 'notFound' }, `draft ${draft.id} has ended`);
    }
    const id = await writeContent(storage, transaction, draft);
    return { featureId: id, removedPaths: await writeAttachments(storage, transaction, draft, id) };
  });
  const unusedPaths = draft.addedAttachments
    .filter(({ id }) => draft.removedAttachmentIds.includes(id))
    .flatMap(listAttachmentPaths);
  await deleteFiles(storage, [...removedPaths, ...unusedPaths]);
  return featureId;
}

/** Deletes the draft and the files that it added. It has no effect on a draft that has ended. */
export async function discardDraft(storage: Storage, draft: Draft): Promise<void> {
  const isDeleted = await storage.database.write((transaction) =>
    deleteDraft(transaction, draft.id),
  );
  if (isDeleted) await deleteFiles(storage, draft.addedAttachments.flatMap(listAttachmentPaths));
}
