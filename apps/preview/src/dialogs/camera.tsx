import type { VisualMedia, VisualMediaKind } from '@offline-mapper/mobile/services/media.ts';
import { useTransition } from 'react';
import type { ReactElement } from 'react';
import { drawFieldScene } from '../media/field-scene.ts';
import { showDialog } from './dialog-store.ts';

interface ShutterProps {
  kind: VisualMediaKind;
  onPress: () => Promise<void>;
}

function Shutter({ kind, onPress }: ShutterProps): ReactElement {
  const [isCapturing, startCapture] = useTransition();
  return (
    <button
      className={`shutter ${kind}`}
      aria-label="Shutter"
      disabled={isCapturing}
      onClick={() => startCapture(onPress)}
    />
  );
}

/** Resolves to the result of `capture`, or to null when the user cancels. */
export function showCamera(
  kind: VisualMediaKind,
  sceneIndex: number,
  capture: () => Promise<VisualMedia>,
): Promise<VisualMedia | null> {
  const drawViewfinder = (canvas: HTMLCanvasElement | null): void => {
    if (canvas !== null) drawFieldScene(canvas, sceneIndex);
  };
  return showDialog<VisualMedia>({ title: 'System camera', variant: 'camera' }, (close) => (
    <>
      <canvas ref={drawViewfinder} width={800} height={600} />
      <footer>
        <button onClick={() => close(null)}>Cancel</button>
        <Shutter kind={kind} onPress={() => capture().then(close)} />
      </footer>
    </>
  ));
}
