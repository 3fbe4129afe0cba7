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
import { discardMerge } from '@offline-mapper/core/merge/discard-merge.ts';
import { inspectProjectFile } from '@offline-mapper/core/merge/inspect-project-file.ts';
import { stageMerge } from '@offline-mapper/core/merge/stage-merge.ts';
import type { MergeReview, ProjectFileSummary } from '@offline-mapper/core/model/merge.ts';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../../services/services.ts';
import type { AppContextValue } from '../../state/app-context.ts';

export interface AnsweredQuestion {
  question: ReadQuestion;
  /** Holds only the member that `question` asks for. */
  answer: ReadAnswers;
}

/** What to do with a project file. `data` reads it as an ordinary GeoPackage. */
export type ProjectFileMode = 'merge' | 'copy' | 'data';

type ProgressKind = 'copying' | 'reading' | 'comparing';

export type ImportStep =
  | { kind: ProgressKind; fraction: number }
  | { kind: 'knownProject'; summary: ProjectFileSummary }
  | { kind: 'stagedMerge'; file: ImportFile; review: MergeReview }
  /** `isRepeated` is true when the reader could not use the last answer to this question. */
  | { kind: 'question'; question: ReadQuestion; previousAnswer: ReadAnswers; isRepeated: boolean }
  | { kind: 'dataset'; dataset: ReadDataset }
  /** Without a copy the file must be picked again. */
  | { kind: 'failure'; error: unknown; hasCopy: boolean };

export interface ImportSessionState {
  step: ImportStep;
  /** Null until the user chooses, and for a file that is not a project file. */
  mode: ProjectFileMode | null;
  /** In the order in which they were asked. */
  answered: readonly AnsweredQuestion[];
  /** Copies the file if it has no copy yet, and reads it with the answers so far. */
  readFile: () => void;
  /** Reads a project file again in `mode`. Null returns to its first step. */
  chooseMode: (mode: ProjectFileMode | null) => void;
  answerQuestion: (answered: AnsweredQuestion) => void;
  /** Stops any reading and asks again. Later answers may depend on this one, so they are dropped. */
  reopenQuestion: (index: number) => void;
  /** Stops any reading and deletes the copy and any staged merge. */
  close: () => Promise<void>;
}

export type ImportSession = StoreApi<ImportSessionState>;

/**
 * Takes one file from the picker to a dataset, through its questions, or to a staged merge if it is
 * a project file. It changes no project.
 */
export function createImportSession(
  services: Services,
  { storage, diagnostics }: AppContextValue,
  file: ExternalFile,
): ImportSession {
  let copy: ImportFile | null = null;
  let review: MergeReview | null = null;
  let controller = new AbortController();
  let pendingWork = Promise.resolve();

  async function discardReview(): Promise<void> {
    if (review) await discardMerge(storage, review);
    review = null;
  }

  return createStore<ImportSessionState>((set, get) => {
    function startProgress(kind: ProgressKind, signal: AbortSignal): Required<TaskOptions> {
      function onProgress(fraction: number): void {
        if (!signal.aborted) set({ step: { kind, fraction: Math.floor(fraction * 100) / 100 } });
      }
      onProgress(0);
      return { signal, onProgress };
    }

    /** Returns null when `input` is to be read as data. */
    async function readProject(input: ImportFile, signal: AbortSignal): Promise<ImportStep | null> {
      const { mode } = get();
      const summary = mode === 'data' ? null : await inspectProjectFile(storage, input);
      if (summary === null) return null;
      if (summary.isKnownProject && mode === null) return { kind: 'knownProject', summary };
      const options = startProgress(mode === 'merge' ? 'comparing' : 'reading', signal);
      review = await stageMerge(storage, input, { ...options, isCopy: mode === 'copy' });
      return { kind: 'stagedMerge', file: input, review };
    }

    async function readData(input: ImportFile, signal: AbortSignal): Promise<ImportStep> {
      const answers: ReadAnswers = Object.assign({}, ...get().answered.map(({ answer }) => answer));
      const options = startProgress('reading', signal);
      const result = await inspectImportFile(services, input, answers, options);
      if (result.kind === 'dataset') return result;
      return { ...result, previousAnswer: {}, isRepeated: result.question.kind in answers };
    }

    async function findNextStep(signal: AbortSignal): Promise<ImportStep> {
      const releaseScreen = services.device.keepScreenAwake();
      try {
        await discardReview();
        copy ??= await openImportFile(services, file, startProgress('copying', signal));
        return (await readProject(copy, signal)) ?? (await readData(copy, signal));
      } catch (error) {
        if (!signal.aborted) diagnostics.recordError(error);
        return { kind: 'failure', error, hasCopy: copy !== null };
      } finally {
        releaseScreen();
      }
    }

    return {
      step: { kind: 'copying', fraction: 0 },
      mode: null,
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
      chooseMode(mode) {
        set({ mode, answered: [] });
        get().readFile();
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
        await discardReview();
        if (copy) await closeImportFile(services, copy);
      },
    };
  });
}
