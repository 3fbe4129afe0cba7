import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import { unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { AmbiguousInputError } from '../errors.ts';
import type { GeodataRequest } from '../geodata/read-geodata.ts';
import { ImageryError } from '../imagery/errors.ts';
import { openImagery, type Imagery } from '../imagery/open-imagery.ts';
import { parseCrs } from '../imagery/sources/crs.ts';
import { readInput, type Input } from '../package/read-input.ts';
import type { InputProgress } from './protocol.ts';

export interface Examination {
  progress: InputProgress;
  content?: { input: Input; imagery: Imagery | null };
  /** True for imagery without a usable coordinate system of its own. */
  needsImageryCrs?: boolean;
}

function isCrsError(error: unknown): error is ImageryError {
  return (
    error instanceof ImageryError &&
    (error.code === 'missingCrs' || error.code === 'unsupportedCrs')
  );
}

function describeContent(input: Input, imagery: Imagery | null, hasAnswers: boolean): Examination {
  const { dataset, notices } = input;
  const bounds = unionBounds([imagery?.bounds, dataset?.bounds].filter((box) => box != null));
  if (bounds === null) throw new Error(`input must have imagery or features: ${input.path}`);
  const layers = [
    ...(dataset?.layers ?? []).map(({ geometryType, featureCount }) => ({
      geometryType,
      featureCount,
    })),
    ...(dataset?.tracks.length
      ? [{ geometryType: 'line' as const, featureCount: dataset.tracks.length }]
      : []),
  ];
  const description = { bounds, imagery: imagery?.inputs[0] ?? null, layers, notices, hasAnswers };
  return { progress: { status: 'ready', ...description }, content: { input, imagery } };
}

async function examineImagery(
  input: Input,
  sourceCrs: string | undefined,
  hasAnswers: boolean,
): Promise<Examination> {
  let reason: 'missing' | 'unknownCrs';
  try {
    return describeContent(input, await openImagery([input.path]), hasAnswers);
  } catch (error) {
    if (!isCrsError(error)) throw error;
    reason = error.code === 'missingCrs' ? 'missing' : 'unknownCrs';
  }
  try {
    const imagery = await openImagery([input.path], { sourceCrs });
    return { ...describeContent(input, imagery, true), needsImageryCrs: true };
  } catch (error) {
    const isMisplaced = error instanceof ImageryError && error.code === 'outOfBounds';
    if (!isCrsError(error) && !isMisplaced) throw error;
    const question: ReadQuestion = {
      kind: 'sourceCrs',
      reason: sourceCrs === undefined ? reason : 'unknownCrs',
      crsName: sourceCrs === undefined ? null : parseCrs(sourceCrs).name,
      fitsWgs84: false,
      sampleCoordinates: [],
    };
    return {
      progress: { status: 'question', question, isForImagery: true },
      needsImageryCrs: true,
    };
  }
}

/** Reads a chosen file as far as the build's settings need it. Throws for one that cannot be used. */
export async function examineInput(
  request: GeodataRequest,
  imageryCrs: string | undefined,
  options: TaskOptions,
): Promise<Examination> {
  try {
    const input = await readInput(request, options);
    const hasAnswers = Object.keys(request.answers).length > 0;
    if (!input.hasImagery) return describeContent(input, null, hasAnswers);
    return await examineImagery(input, imageryCrs, hasAnswers);
  } catch (error) {
    if (error instanceof AmbiguousInputError) {
      return { progress: { status: 'question', question: error.question, isForImagery: false } };
    }
    throw error;
  }
}
