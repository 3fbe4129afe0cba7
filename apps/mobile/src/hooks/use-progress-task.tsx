import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { createStore } from 'zustand';
import { useServices } from '../services/context.ts';
import { useSheets } from '../state/app-context.ts';
import { ProgressSheet } from '../ui/ProgressSheet.tsx';

type RunWithProgress = <Result>(
  texts: { title: string; subtitle?: string },
  task: (options: Required<TaskOptions>) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs long work under a progress sheet with Cancel, screen awake. */
export function useProgressTask(): RunWithProgress {
  const { device } = useServices();
  const { showSheet, hideSheet } = useSheets();
  return async (texts, task) => {
    const controller = new AbortController();
    const progressStore = createStore<number>(() => 0);
    const releaseScreen = device.keepScreenAwake();
    showSheet(
      <ProgressSheet
        {...texts}
        progressStore={progressStore}
        onCancel={() => controller.abort()}
      />,
    );
    try {
      return await task({
        signal: controller.signal,
        onProgress: (fraction) => progressStore.setState(fraction),
      });
    } finally {
      releaseScreen();
      hideSheet();
    }
  };
}
