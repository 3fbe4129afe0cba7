import {
  listAttachmentPaths,
  type AttachmentContent,
  type AttachmentSource,
} from '../model/attachment.ts';
import type { CaptureTarget } from '../model/capture.ts';
import { isStorageFailure } from '../model/errors.ts';
import { deleteFiles } from '../storage/attachment-files.ts';
import { insertAttachment } from '../storage/attachments.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { appendDraftAttachment } from '../storage/drafts.ts';
import { insertFeature } from '../storage/features.ts';
import { selectLayerRow } from '../storage/layer-rows.ts';
import {
  deletePendingCapture,
  selectPendingCapture,
  takeCaptureTarget,
  writeCaptureSource,
  writeCaptureTarget,
} from '../storage/pending-capture.ts';
import { beginEdit } from '../storage/revisions.ts';
import { buildFixContent } from './quick-point.ts';
import { copyAttachment, releaseSource, type AttachmentOptions } from './store-attachment.ts';

/*
 * Android may kill the app while the camera is open. The target is therefore stored first, and is
 * deleted by the transaction that delivers the result, which so arrives exactly once.
 */

export type CaptureResult = { projectId: string; attachment: AttachmentContent } & (
  | { kind: 'cameraPoint'; featureId: string }
  /** The stored draft has the attachment. An open editor adds it to its own copy. */
  | { kind: 'draftAttachment' }
);

/** Await this before the camera opens. */
export function beginCapture(storage: Storage, target: CaptureTarget): Promise<void> {
  return storage.database.write((transaction) => writeCaptureTarget(transaction, target));
}

export function cancelCapture(storage: Storage): Promise<void> {
  return storage.database.write(deletePendingCapture);
}

async function deliverAttachment(
  storage: Storage,
  transaction: Transaction,
  attachment: AttachmentContent,
): Promise<CaptureResult> {
  const target = await takeCaptureTarget(transaction);
  if (target.kind === 'draftAttachment') {
    const projectId = await appendDraftAttachment(transaction, target.draftId, attachment);
    return { kind: target.kind, projectId, attachment };
  }
  const { project_id: projectId } = await selectLayerRow(transaction, target.layerId);
  const content = buildFixContent(target.fix, target.headingDeg);
  const featureId = await insertFeature(storage, transaction, target.layerId, content);
  await insertAttachment(await beginEdit(storage, transaction, projectId), featureId, attachment);
  return { kind: target.kind, projectId, attachment, featureId };
}

/**
 * Delivers the camera's result to the pending target. After a storage failure the capture stays
 * pending, and can be completed again. Any other failure ends it.
 */
export async function completeCapture(
  storage: Storage,
  source: AttachmentSource,
  options: AttachmentOptions = {},
): Promise<CaptureResult> {
  // The system hands a result over only once, and the app can also be killed during the copy.
  await storage.database.write((transaction) => writeCaptureSource(transaction, source));
  let copiedPaths: string[] = [];
  try {
    const attachment = await copyAttachment(storage, source, options);
    copiedPaths = listAttachmentPaths(attachment);
    const result = await storage.database.write((transaction) =>
      deliverAttachment(storage, transaction, attachment),
    );
    await releaseSource(storage, source);
    return result;
  } catch (error) {
    await deleteFiles(storage, copiedPaths);
    if (!isStorageFailure(error)) {
      await cancelCapture(storage);
      await releaseSource(storage, source);
    }
    throw error;
  }
}

/** Returns the target of a pending capture whose result never reached the app, or null. */
export async function findUnansweredTarget(storage: Storage): Promise<CaptureTarget | null> {
  const pending = await storage.database.read(selectPendingCapture);
  return pending?.source === null ? pending.target : null;
}

/**
 * Completes, at launch, a capture that was interrupted. `recoveredSource` is the result that the
 * system kept, if any. Returns null when nothing was pending or the user had cancelled.
 */
export async function recoverCapture(
  storage: Storage,
  recoveredSource: AttachmentSource | null,
  options: AttachmentOptions = {},
): Promise<CaptureResult | null> {
  const pending = await storage.database.read(selectPendingCapture);
  if (pending === null) return null;
  const source = pending.source ?? recoveredSource;
  if (source !== null) return completeCapture(storage, source, options);
  await cancelCapture(storage);
  return null;
}
