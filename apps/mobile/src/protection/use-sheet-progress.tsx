import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { useServices } from '../services/context.ts';
import { ProgressSheet } from '../ui/ProgressSheet.tsx';

interface SheetProgress {
  /** From the task's first progress until its end, the sheet renders this instead of its form. */
  progressSheet: ReactNode;
  runTask: (task: (options: TaskOptions) => Promise<void>) => Promise<void>;
}

/**
 * Runs a form's long task, screen awake, and cancels it when the sheet closes. Unlike
 * `useProgressTask`, it keeps the caller mounted, so the typed text outlives a failure.
 */
export function useSheetProgress(title: string, subtitle: string): SheetProgress {
  const { device } = useServices();
  const [progressStore] = useState(() => createStore<number>(() => 0));
  const [hasProgress, setHasProgress] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: (options: TaskOptions) => Promise<void>): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const releaseScreen = device.keepScreenAwake();
    try {
      await task({
        signal: controller.signal,
        onProgress(fraction) {
          progressStore.setState(fraction);
          setHasProgress(true);
        },
      });
    } catch (error) {
      setHasProgress(false);
      throw error;
    } finally {
      releaseScreen();
    }
  }

  const progressSheet = hasProgress ? (
    <ProgressSheet
      title={title}
      subtitle={subtitle}
      progressStore={progressStore}
      onCancel={() => controllerRef.current?.abort()}
    />
  ) : null;
  return { progressSheet, runTask };
}
