import type { ReactNode } from 'react';
import { describeError } from '../text/errors.ts';
import { Notice } from './Notice.tsx';

/** Explains `error` in the user's words. Renders nothing for null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error === null ? null : <Notice tone="danger" {...describeError(error)} />;
}
