import { AppError } from '../../model/errors.ts';

export function createCorruptFileError(message: string, options?: ErrorOptions): AppError {
  return new AppError({ code: 'corruptFile' }, message, options);
}
