import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import {
  closeImportFile,
  inspectImportFile,
  openImportFile,
  type ImportFile,
} from '@offline-mapper/core/import-export/import-file.ts';
import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { createStore, type StoreApi } from 'zustand';
import type { Diagnostics } from '../../diagnostics/create-diagnostics.ts';
import type { Services } from '../../services/services.ts';

export interface AnsweredQuestion {
  question: ReadQuestion;
  /** Holds only the member that `question` asks for. */
  answer: ReadAnswers;
}

export type ImportStep =
  | { kind: 'copying' | 'reading'; fraction: number }
  /** `isRepeated` is true when the reader could not use the last answer to this question. */
  | { kind: 'question'; question: ReadQuestion; previousAnswer: ReadAnswers; isRepeated: boolean }
  | { kind: 'dataset'; dataset: ReadDataset }
  /** Without a copy the file must be picked again. */
  | { kind: 'failure'; error: unknown; hasCopy: boolean };

export interface ImportSessionState {
  step: ImportStep;
  /** In the order in which they were asked. */
  answered: readonly AnsweredQuestion[];
  /** Copies the file if it has no copy yet, and reads it with the answers so far. */
  readFile: () => void;
  answerQuestion: (answered: AnsweredQuestion) => void;
  /** Stops any reading and asks again. Later answers may depend on this one, so they are dropped. */
  reopenQuestion: (index: number) => void;
  /** Stops any reading and deletes the copy. */
  close: () => Promise<void>;
}

export type ImportSession = StoreApi<ImportSessionState>;

/** Takes one file from the picker, through its questions, to a dataset. It changes no project. */
export function createImportSession(
  services: Services,
  diagnostics: Diagnostics,
  file: ExternalFile,
): ImportSession {
  let copy: ImportFile | null = null;
  let controller = new AbortController();
  let pendingWork = Promise.resolve();

  return createStore<ImportSessionState>((set, get) => {
    async function findNextStep(signal: AbortSignal): Promise<ImportStep> {
      const createOptions = (kind: 'copying' | 'reading'): Required<TaskOptions> => ({
        signal,
        onProgress(fraction: number): void {
          if (!signal.aborted) set({ step: { kind, fraction: Math.floor(fraction * 100) / 100 } });
        },
      });
      const releaseScreen = services.device.keepScreenAwake();
      try {
        copy ??= await openImportFile(services, file, createOptions('copying'));
        const readOptions = createOptions('reading');
        readOptions.onProgress(0);
        const answers: ReadAnswers = Object.assign(
          {},
          ...get().answered.map(({ answer }) => answer),
        );
        const result = await inspectImportFile(services, copy, answers, readOptions);
        if (result.kind === 'dataset') return result;
        return { ...result, previousAnswer: {}, isRepeated: result.question.kind in answers };
      } catch (error) {
        if (!signal.aborted) diagnostics.recordError(error);
        return { kind: 'failure', error, hasCopy: copy !== null };
      } finally {
        releaseScreen();
      }
    }

    return {
      step: { kind: 'copying', fraction: 0 },
      answered: [],
      readFile() {
        controller.abort();
        controller = new AbortController();
        const { signal } = controller;
        set({ step: { kind: copy ? 'reading' : 'copying', fraction: 0 } });
        pendingWork = pendingWork.then(async () => {
          const step = await findNextStep(signal);
          if (!signal.aborted) set({ step });
        });
      },
      answerQuestion(latest) {
        const { answered, readFile } = get();
        const others = answered.filter(({ question }) => question.kind !== latest.question.kind);
        set({ answered: [...others, latest] });
        readFile();
      },
      reopenQuestion(index) {
        const { answered } = get();
        const entry = answered[index];
        if (entry === undefined) throw new RangeError(`no answered question at index ${index}`);
        controller.abort();
        const { question, answer } = entry;
        set({
          answered: answered.slice(0, index),
          step: { kind: 'question', question, previousAnswer: answer, isRepeated: false },
        });
      },
      async close() {
        controller.abort();
        // A reader that is still stopping has files open in the copy's directory.
        await pendingWork;
        if (copy) await closeImportFile(services, copy);
      },
    };
  });
}
