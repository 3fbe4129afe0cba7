import type { Position } from '@offline-mapper/core/geo/types.ts';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useServices } from '../services/context.ts';
import { useToasts } from '../state/app-context.ts';

/** Returns a function that copies a position as the app shows it, and says so. */
export function useCopyCoordinates(): (position: Position) => void {
  const { sharing } = useServices();
  const formatter = useFormatter();
  const { showToast, showError } = useToasts();
  return (position) => {
    sharing
      .copyText(formatter.formatPosition(position))
      .then(() => showToast({ tone: 'success', title: 'Coordinates copied' }), showError);
  };
}
