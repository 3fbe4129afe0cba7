import { getCrsName, resolveCrs, type CrsProblem } from '../../geo/crs/crs.ts';
import { serializeGeometryInSteps } from '../../geo/geometry-json.ts';
import { getGeometryType } from '../../geo/geometry.ts';
import { runStepsAsync, type Steps } from '../../geo/steps.ts';
import type { Geometry, GeometryType, Position } from '../../geo/types.ts';
import type { TaskOptions } from '../../io/task.ts';
import { MAX_ATTACHMENT_SIZE_BYTES } from '../../model/attachment.ts';
import { createCheckpoint, type Checkpoint } from '../checkpoint.ts';
import type { DataTrackPoint } from '../dataset.ts';
import { SourceColumns } from './columns.ts';
import { GeometryConverter, isLongitudeLatitude } from './geometry.ts';
import { assertWithinLimit } from './limits.ts';
import { Overview, Sampler } from './overview.ts';
import { createTrackRestorer, type TrackRestorer } from './own-tracks.ts';
import { QuestionError, type ReadAnswers } from './questions.ts';
import type {
  RecordSink,
  SkipReason,
  SourceAttachment,
  SourceRecord,
  SourceTable,
  SourceTrack,
  TableOptions,
} from './source.ts';
import type { Sequence, Spool } from './spool.ts';

/** In the spool's unit of weight. Storing a vertex takes a geodesic distance and area. */
const VERTEX_WEIGHT = 4;
const VALUE_WEIGHT = 0.25;
const CHARACTER_WEIGHT = 0.01;

/** A point is its position. Any other shape is its JSON, which storing it can use as it is. */
export type SpooledRecord = [Position | string, SourceRecord['values'], SourceAttachment[]?];

export interface CollectedLayer {
  table: SourceTable;
  geometryType: GeometryType;
  hasMultiGeometry: boolean;
  firstRecord: [Geometry, SourceRecord['values']];
  records: Sequence<SpooledRecord>;
  sampler: Sampler<Geometry>;
}

export interface CollectedTrack extends SourceTrack {
  points: Sequence<DataTrackPoint>;
  sampler: Sampler<Position>;
}

interface TableState {
  table: SourceTable;
  converter: GeometryConverter;
  /** The system in use, and why it cannot place the coordinates. */
  crs: string | null;
  crsProblem: CrsProblem | 'missing' | null;
  layers: Partial<Record<GeometryType, CollectedLayer>>;
  recordCount: number;
  outOfRangeCount: number;
  restoreTrack: TrackRestorer | null;
}

/** Validates and reprojects what a reader finds, sorts it into layers and spools it. */
export class Collector implements RecordSink {
  readonly layers: CollectedLayer[] = [];
  readonly tracks: CollectedTrack[] = [];
  readonly skippedCounts: Partial<Record<SkipReason, number>> = {};
  readonly overview = new Overview();
  attachmentCount = 0;
  attachmentSizeBytes = 0;

  private readonly states = new Map<SourceTable, TableState>();
  private readonly queuedRecords: { state: TableState; record: SourceRecord }[] = [];
  private readonly spool: Spool;
  private readonly answers: ReadAnswers;
  private readonly checkpoint: Checkpoint;
  private readonly signal: AbortSignal | undefined;
  private completedFraction = 0;

  constructor(spool: Spool, answers: ReadAnswers, options: TaskOptions) {
    this.spool = spool;
    this.answers = answers;
    this.checkpoint = createCheckpoint(1, options);
    this.signal = options.signal;
  }

  createTable(options: TableOptions): SourceTable {
    const columns = new SourceColumns();
    return { ...options, columns, color: null, titleColumnIndex: null, hasSharedColumns: false };
  }

  addRecord(table: SourceTable, record: SourceRecord): void {
    const state = this.states.get(table) ?? this.createState(table);
    this.queuedRecords.push({ state, record });
  }

  createTrack(name: string): SourceTrack {
    const track: CollectedTrack = {
      name,
      points: this.spool.createSequence(),
      sampler: new Sampler(),
      addPoint: (point) => {
        const [x = NaN, y = NaN, z = NaN] = point.position;
        if (!isLongitudeLatitude(x, y)) return this.skipRecords('invalidTrackPoint');
        const position: Position = Number.isFinite(z) ? [x, y, z] : [x, y];
        track.points.append({ ...point, position }, VERTEX_WEIGHT);
        this.overview.addTrackPoint(track.sampler, position);
      },
    };
    assertWithinLimit('trackCount', this.tracks.push(track));
    return track;
  }

  skipRecords(reason: SkipReason, count = 1): void {
    this.skippedCounts[reason] = (this.skippedCounts[reason] ?? 0) + count;
  }

  async flush(completedFraction: number): Promise<void> {
    await this.checkpoint(completedFraction - this.completedFraction);
    this.completedFraction = completedFraction;
    await runStepsAsync(this.collectQueuedRecords(), this.signal);
    await this.spool.flush();
  }

  /** Asks for the CRS if any table's coordinates could not be placed. */
  assertAllPlaced(): void {
    for (const state of this.states.values()) this.assertPlaced(state);
  }

  private *collectQueuedRecords(): Steps<void> {
    for (const { state, record } of this.queuedRecords.splice(0)) {
      const { geometry: source, values } = record;
      const { converter } = state;
      const geometries =
        converter.convertPoint(source) ??
        (yield* converter.convertInSteps(typeof source === 'function' ? yield* source() : source));
      state.recordCount++;
      if (typeof geometries === 'string') {
        this.skipRecord(state, geometries);
        continue;
      }
      if (state.crsProblem !== null || state.restoreTrack?.(geometries, values)) continue;
      const textLength = state.table.columns.observe(values);
      const weight =
        VERTEX_WEIGHT * converter.vertexCount +
        VALUE_WEIGHT * values.length +
        CHARACTER_WEIGHT * textLength;
      for (const geometry of geometries) {
        const layer = this.getOrCreateLayer(state, geometry, values);
        this.overview.addGeometry(layer.sampler, geometry);
        layer.hasMultiGeometry ||= geometry.type.startsWith('Multi');
        const shape =
          geometry.type === 'Point'
            ? geometry.coordinates
            : yield* serializeGeometryInSteps(geometry);
        const spooled: SpooledRecord = [shape, values];
        if (record.attachments) spooled.push(this.acceptAttachments(record.attachments));
        layer.records.append(spooled, weight);
      }
    }
  }

  private skipRecord(state: TableState, reason: SkipReason): void {
    this.skipRecords(reason);
    if (reason !== 'coordinatesOutOfRange') return;
    state.outOfRangeCount++;
    // Nothing more can be learned from a table that needs an answer and cannot be WGS84.
    if (state.crsProblem !== null) this.assertPlaced(state);
  }

  private assertPlaced(state: TableState): void {
    const { firstCoordinates, outOfRangeCoordinates } = state.converter;
    const isContradicted =
      state.table.isCrsAssumed && state.outOfRangeCount > state.recordCount / 2;
    const reason = state.crsProblem ?? (isContradicted ? 'missing' : null);
    if (reason === null || firstCoordinates === null) return;
    throw new QuestionError({
      kind: 'sourceCrs',
      reason,
      crsName: state.crs === null || reason === 'missing' ? null : getCrsName(state.crs),
      fitsWgs84: outOfRangeCoordinates === null,
      sampleCoordinates: outOfRangeCoordinates ?? firstCoordinates,
    });
  }

  private createState(table: SourceTable): TableState {
    const hasOwnCrs =
      table.crs !== null && !table.isCrsAssumed && 'toWgs84' in resolveCrs(table.crs);
    const crs = hasOwnCrs ? table.crs : (this.answers.sourceCrs ?? table.crs);
    const resolved = crs === null ? ({ problem: 'missing' } as const) : resolveCrs(crs);
    const toWgs84 = 'toWgs84' in resolved ? resolved.toWgs84 : null;
    const state = {
      table,
      // A reprojected shape has its longitudes wrapped, which only the shortest edges undo.
      converter: new GeometryConverter(toWgs84, table.hasShortestEdges ?? toWgs84 !== null),
      crs,
      crsProblem: 'problem' in resolved ? resolved.problem : null,
      layers: {},
      recordCount: 0,
      outOfRangeCount: 0,
      restoreTrack: createTrackRestorer(table, this),
    };
    this.states.set(table, state);
    return state;
  }

  private getOrCreateLayer(
    state: TableState,
    geometry: Geometry,
    values: SourceRecord['values'],
  ): CollectedLayer {
    const geometryType = getGeometryType(geometry);
    const existingLayer = state.layers[geometryType];
    if (existingLayer) return existingLayer;
    const layer: CollectedLayer = {
      table: state.table,
      geometryType,
      hasMultiGeometry: false,
      firstRecord: [geometry, values],
      records: this.spool.createSequence(),
      sampler: new Sampler(),
    };
    assertWithinLimit('layerCount', this.layers.push(layer));
    state.layers[geometryType] = layer;
    return layer;
  }

  private acceptAttachments(attachments: readonly SourceAttachment[]): SourceAttachment[] {
    const accepted = attachments.filter(({ sizeBytes }) => sizeBytes <= MAX_ATTACHMENT_SIZE_BYTES);
    this.skipRecords('attachmentTooLarge', attachments.length - accepted.length);
    this.attachmentCount += accepted.length;
    for (const { sizeBytes } of accepted) this.attachmentSizeBytes += sizeBytes;
    return accepted;
  }
}
