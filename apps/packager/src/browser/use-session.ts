import type { ReadAnswers } from '@offline-mapper/core/formats/reading/questions.ts';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { BuildSettings, WindowState } from '../window/protocol.ts';
import { ApiError, callApi } from './api.ts';

const BUSY_POLL_INTERVAL_MS = 250;
/** While nothing runs, polling only notices that the server has quit. */
const IDLE_POLL_INTERVAL_MS = 3000;

export interface SessionActions {
  addInputs(paths: string[]): void;
  removeInput(id: string): void;
  /** Null forgets the earlier answers. */
  answerQuestion(id: string, answers: ReadAnswers | null): void;
  startBuild(settings: BuildSettings): void;
  /** Cancels a running build, or discards its result. */
  discardBuild(): void;
  clearSession(): void;
}

interface Session {
  /** Null until the first response. */
  state: WindowState | null;
  isConnected: boolean;
  /** Why the server refused the latest action. */
  refusal: string | null;
  actions: SessionActions;
}

function isBusy({ inputs, build }: WindowState): boolean {
  return build.status === 'building' || inputs.some(({ status }) => status === 'reading');
}

export function useSession(): Session {
  const [state, setState] = useState<WindowState | null>(null);
  const [isConnected, setIsConnected] = useState(true);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [settledCount, setSettledCount] = useState(0);
  const queue = useRef(Promise.resolve());

  // One request at a time, so that an older state never replaces a newer one.
  const sendRequest = useCallback((...request: Parameters<typeof callApi>): void => {
    const isAction = request[0] !== 'GET';
    queue.current = queue.current.then(async () => {
      try {
        setState(await callApi<WindowState>(...request));
        setIsConnected(true);
        if (isAction) setRefusal(null);
      } catch (error) {
        if (isAction && error instanceof ApiError) setRefusal(error.message);
        else setIsConnected(false);
      }
      setSettledCount((count) => count + 1);
    });
  }, []);

  // Polling goes on after a failure, which can be as brief as the computer waking up.
  const intervalMs =
    isConnected && state && isBusy(state) ? BUSY_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  useEffect(() => {
    const timer = setTimeout(
      () => sendRequest('GET', 'state'),
      settledCount === 0 ? 0 : intervalMs,
    );
    return () => clearTimeout(timer);
  }, [settledCount, intervalMs, sendRequest]);

  const actions: SessionActions = {
    addInputs: (paths) => sendRequest('POST', 'inputs', paths),
    removeInput: (id) => sendRequest('DELETE', `inputs/${id}`),
    answerQuestion: (id, answers) => sendRequest('POST', `inputs/${id}/answers`, answers),
    startBuild: (settings) => sendRequest('POST', 'build', settings),
    discardBuild: () => sendRequest('DELETE', 'build'),
    clearSession: () => sendRequest('DELETE', 'state'),
  };
  return { state, isConnected, refusal, actions };
}
