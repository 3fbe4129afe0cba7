import { resolveDocumentPath } from '@offline-mapper/core/storage/context.ts';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/context.ts';
import type { AudioPlayer, PlaybackStatus } from '../services/media.ts';
import { useToasts } from '../state/app-context.ts';

interface Playback extends PlaybackStatus {
  /** Resumes, unless `positionS` is given. */
  play: (positionS?: number) => void;
  pause: () => void;
}

/** Plays a stored recording. The native player exists only from `play` until `isActive` ends. */
export function useAudioPlayer(relativePath: string, isActive: boolean): Playback {
  const services = useServices();
  const { showError } = useToasts();
  const [status, setStatus] = useState<PlaybackStatus>({ isPlaying: false, positionS: 0 });
  const playerRef = useRef<Promise<AudioPlayer> | null>(null);

  useEffect(() => {
    if (!isActive) return undefined;
    return () => {
      // `play` has reported a player that failed to open.
      playerRef.current?.then((player) => player.release()).catch(() => undefined);
      playerRef.current = null;
      setStatus({ isPlaying: false, positionS: 0 });
    };
  }, [isActive]);

  function controlPlayer(control: (player: AudioPlayer) => void): void {
    const path = resolveDocumentPath(services, relativePath);
    playerRef.current ??= services.audio.createPlayer(path, setStatus);
    playerRef.current.then(control).catch((error: unknown) => {
      playerRef.current = null;
      showError(error);
    });
  }

  return {
    ...status,
    play: (positionS) =>
      controlPlayer((player) => {
        if (positionS !== undefined) player.seek(positionS);
        player.play();
      }),
    pause: () => controlPlayer((player) => player.pause()),
  };
}
