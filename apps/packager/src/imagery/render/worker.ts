import sharp from 'sharp';
import { ImageryError, type ImageryErrorCode } from '../errors.ts';
import { renderMetatile } from './metatile.ts';
import { stageRows } from './stage-rows.ts';

/** An error loses its class and code on its way to the main thread, so it travels as a value. */
export type Outcome<T> = { value: T } | { failure: { code: ImageryErrorCode; message: string } };

// The workers already use every core, and no image is decoded twice.
sharp.concurrency(1);
sharp.cache(false);

function createHandler<Task, Result>(
  run: (task: Task) => Promise<Result>,
): (task: Task) => Promise<Outcome<Result>> {
  return async (task) => {
    try {
      return { value: await run(task) };
    } catch (error) {
      if (!(error instanceof ImageryError)) throw error;
      return { failure: { code: error.code, message: error.message } };
    }
  };
}

export const handleRenderMetatile = createHandler(renderMetatile);
export const handleStageRows = createHandler(stageRows);
