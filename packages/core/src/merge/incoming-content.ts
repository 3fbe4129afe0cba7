import type { Checkpoint } from '../formats/checkpoint.ts';
import { readAttachment } from '../formats/geopackage/attachment-reader.ts';
import { BYTES_PER_WORK_UNIT } from '../formats/observe-dataset.ts';
import {
  readTrackDistances,
  readTrackPoints,
  type TrackSource,
} from '../formats/project-file/track-points.ts';
import { storeDataAttachment, type AttachmentImport } from '../import-export/import-attachment.ts';
import type { ImportFile } from '../import-export/import-file.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { AttachmentContent } from '../model/attachment.ts';
import { createCorruptFileError } from '../model/errors.ts';
import type { TrackPointsValue } from '../model/row-values.ts';
import type { SharedRow } from '../model/shared-row.ts';
import { STAGED_BY_MERGE } from '../storage/shared-tables.ts';
import { updateRow, type Columns } from '../storage/sql.ts';
import { storeLastChunk } from '../storage/track-chunks.ts';
import { appendImportedPoints, insertStagedTrack } from '../storage/track-import.ts';
import { selectTrackRow } from '../storage/track-rows.ts';
import { iterateFromFile, readFromFile, toSource } from './project-file.ts';

/* Attachments and track points are too large to stage as values. They are copied before the commit. */

export interface ContentImport extends AttachmentImport {
  file: ImportFile;
  fileSql: SqlExecutor;
  projectId: string;
  checkpoint: Checkpoint;
}

/** Stores the attachment's file, and returns the columns that describe it. */
export async function storeAttachmentFile(
  context: ContentImport,
  row: SharedRow,
  sourceKey: string,
): Promise<Columns> {
  const { storage, file, checkpoint } = context;
  const { kind, name, mime, sizeBytes, sha256 } = row.values as unknown as AttachmentContent;
  async function* readBytes(): AsyncGenerator<Uint8Array> {
    for await (const bytes of iterateFromFile(readAttachment(toSource(storage, file), sourceKey))) {
      yield bytes;
      await checkpoint(bytes.length / BYTES_PER_WORK_UNIT);
    }
  }
  const content = await storeDataAttachment(context, { name, mime, sizeBytes, readBytes }, kind);
  if (sha256 && content.sha256 !== sha256) {
    throw createCorruptFileError(`attachment ${row.id} does not have the SHA-256 ${sha256}`);
  }
  return {
    file_path: content.filePath,
    thumbnail_path: content.thumbnailPath,
    size_bytes: content.sizeBytes,
    sha256: content.sha256,
  };
}

/** Stores the track's points in a hidden spare track, and returns its id. */
export async function storeSpareTrack(
  { storage, fileSql, projectId, checkpoint }: ContentImport,
  row: SharedRow,
  source: TrackSource,
): Promise<string> {
  const { database } = storage;
  const { altitudeReference, totals } = row.values.points as TrackPointsValue;
  const id = await database.write(async (sql) => {
    const name = String(row.values.name);
    const spareId = await insertStagedTrack(storage, sql, { projectId, name, altitudeReference });
    await updateRow(sql, 'tracks', spareId, { is_staged: STAGED_BY_MERGE });
    return spareId;
  });
  const distancesM = await readFromFile(() =>
    readTrackDistances(fileSql, source.distanceTrackId ?? ''),
  );
  let index = 0;
  for await (const batch of iterateFromFile(readTrackPoints(fileSql, source))) {
    const points = batch.map((point) => ({ ...point, distanceM: distancesM[index++] }));
    await database.write((sql) => appendImportedPoints(sql, id, points));
    await checkpoint();
  }
  await database.write(async (sql) => {
    await storeLastChunk(sql, await selectTrackRow(sql, id));
    if (totals === null) return;
    await updateRow(sql, 'tracks', id, {
      started_at_ms: totals.startedAtMs,
      ended_at_ms: totals.endedAtMs,
      recorded_ms: totals.recordedMs,
      distance_m: totals.distanceM,
    });
  });
  return id;
}
