import { beginCapture, completeCapture } from '@offline-mapper/core/collection/capture.ts';
import { commitDraft, openDraftForm } from '@offline-mapper/core/collection/drafts.ts';
import type { AttachmentOptions } from '@offline-mapper/core/collection/store-attachment.ts';
import type { AttachmentSource } from '@offline-mapper/core/model/attachment.ts';
import { setDraftText, type Draft } from '@offline-mapper/core/model/draft.ts';
import type { Fix } from '@offline-mapper/core/model/fix.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import type { Device } from '../device.ts';

/** With fixes 11 m apart, each one becomes a point under the default settings. */
const FIX_INTERVAL_MS = 3000;

export interface Survey {
  storage: Storage;
  projectId: string;
  layer: Layer;
  /** The layer's text field. */
  fieldId: string;
}

/** Returns a fix that lies about `index` × 11 m north of the first. */
export function createFix(device: Device, index: number): Fix {
  return {
    longitude: 10,
    latitude: 47.5 + index / 10_000,
    accuracyM: 4,
    altitude: null,
    speedMps: null,
    courseDeg: null,
    timestampMs: device.platform.clock.now(),
  };
}

/** Returns the fixes of a walk to the north, and advances the clock to the last. */
export function createFixes(device: Device, firstIndex: number, count: number): Fix[] {
  return Array.from({ length: count }, (_, offset) => {
    device.advanceClock(FIX_INTERVAL_MS);
    return createFix(device, firstIndex + offset);
  });
}

/** Creates a project with one point layer. */
export async function createSurvey(device: Device): Promise<void> {
  await createProject(await device.getStorage(), {
    name: 'Line 4',
    description: '',
    mapId: null,
    layers: [
      {
        name: 'Poles',
        geometryType: 'point',
        color: '#7C4DFF',
        fields: [{ label: 'Name', type: 'text' }],
      },
    ],
  });
}

export async function openSurvey(device: Device): Promise<Survey> {
  const storage = await device.getStorage();
  const layer = listEntities(storage.store, 'layers').find(({ name }) => name === 'Poles');
  assert.ok(layer?.fields[0], 'createSurvey must run first');
  return { storage, projectId: layer.projectId, layer, fieldId: layer.fields[0].id };
}

/** Opens the form of `draft`, types `name` and saves it. */
export async function saveName(device: Device, draft: Draft, name: string): Promise<void> {
  const { storage, fieldId } = await openSurvey(device);
  await commitDraft(storage, setDraftText(await openDraftForm(storage, draft), fieldId, name));
}

/** Returns a file that exists only as the system's temporary copy, as the camera's does. */
export async function takePhoto(
  device: Device,
  name: string,
  sizeBytes = 2000,
): Promise<AttachmentSource> {
  writeFileSync(device.getInputPath(name), Buffer.alloc(sizeBytes, name));
  return { ...(await device.pickFile(name, 'image/jpeg')), kind: 'photo' };
}

/** Writes thumbnails through the device's file system, so that faults reach them too. */
export function createAttachmentOptions({ platform }: Device): AttachmentOptions {
  return {
    async createThumbnail({ outputPath }) {
      const writer = await platform.fileSystem.openWriter(outputPath);
      await writer.write(Buffer.from('thumbnail')).finally(() => writer.close());
    },
  };
}

export async function beginCameraPoint(device: Device, index: number): Promise<void> {
  const { storage, layer } = await openSurvey(device);
  const fix = createFix(device, index);
  await beginCapture(storage, { kind: 'cameraPoint', layerId: layer.id, fix, headingDeg: 90 });
}

/** Stores a point with a photo, and returns its id. */
export async function addCameraPoint(device: Device, index: number): Promise<string> {
  await beginCameraPoint(device, index);
  const source = await takePhoto(device, `pole-${index}.jpg`);
  const options = createAttachmentOptions(device);
  const result = await completeCapture(await device.getStorage(), source, options);
  assert.ok(result.kind === 'cameraPoint');
  return result.featureId;
}

/** Returns a function that runs `action` until it has succeeded once, and keeps that result. */
export function memoize<Result>(action: () => Promise<Result>): () => Promise<Result> {
  let outcome: { result: Result } | undefined;
  return async () => (outcome ??= { result: await action() }).result;
}
