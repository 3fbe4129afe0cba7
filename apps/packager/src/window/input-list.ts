import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { ReadAnswers } from '@offline-mapper/core/formats/reading/questions.ts';
import { InputError } from '../errors.ts';
import { describeErrorBriefly } from '../messages.ts';
import type { BuildRequest } from '../package/build-package.ts';
import { listDetailLevels } from './detail-levels.ts';
import { examineInput, type Examination } from './examine-input.ts';
import type { WindowState } from './protocol.ts';

interface Entry {
  id: string;
  path: string;
  answers: ReadAnswers;
  examination: Examination;
  abortController: AbortController;
}

/** The row shows the file's name already. */
function describeFailure(path: string, error: unknown): string {
  const name = basename(path);
  const message = describeErrorBriefly(error);
  if (message.startsWith(`${name}: `)) return message.slice(`${name}: `.length);
  return message.startsWith(`${name} `) ? `This file${message.slice(name.length)}` : message;
}

function mayUseImageryCrs({ examination }: Entry): boolean {
  return examination.needsImageryCrs === true || examination.progress.status === 'reading';
}

/** The files that the user chose. They are read in place, one at a time, in the background. */
export class InputList {
  private readonly temporaryDirectory: string;
  private readonly entriesById = new Map<string, Entry>();
  /** As with `--source-crs`, one answer serves every image that has no coordinate system. */
  private imageryCrs: string | undefined;
  private queue = Promise.resolve();

  constructor(temporaryDirectory: string) {
    this.temporaryDirectory = temporaryDirectory;
  }

  add(path: string): void {
    if (this.listEntries().some((entry) => entry.path === path)) return;
    this.startReading({ id: randomUUID(), path, answers: {} });
  }

  remove(id: string): void {
    this.entriesById.get(id)?.abortController.abort();
    this.entriesById.delete(id);
    if (!this.listEntries().some(mayUseImageryCrs)) this.imageryCrs = undefined;
  }

  /** Adds `answers` to the earlier ones. Null forgets those, so that the questions return. */
  answer(id: string, answers: ReadAnswers | null): void {
    const entry = this.entriesById.get(id);
    if (entry === undefined) return;
    if (!entry.examination.needsImageryCrs) {
      this.startReading({ ...entry, answers: answers ? { ...entry.answers, ...answers } : {} });
      return;
    }
    this.imageryCrs = answers?.sourceCrs;
    for (const other of this.listEntries().filter(mayUseImageryCrs)) this.startReading(other);
  }

  getState(): Pick<WindowState, 'inputs' | 'detailLevels'> {
    const entries = this.listEntries();
    const contents = entries.flatMap(({ examination }) => examination.content ?? []);
    return {
      inputs: entries.map(({ id, path, examination }) => ({
        id,
        name: basename(path),
        ...examination.progress,
      })),
      detailLevels: listDetailLevels(
        contents.flatMap(({ imagery }) => imagery ?? []),
        contents.flatMap(({ input }) => input.dataset ?? []),
      ),
    };
  }

  /** Throws unless every file is ready, so that a map never silently lacks one. */
  getBuildInputs(): Pick<BuildRequest, 'inputs' | 'sourceCrs'> {
    const inputs = this.listEntries().flatMap(
      ({ examination }) => examination.content?.input ?? [],
    );
    if (inputs.length === 0 || inputs.length < this.entriesById.size) {
      throw new InputError('Every file must be ready before the map can be built.');
    }
    return { inputs, sourceCrs: this.imageryCrs };
  }

  /** Removes every file, and waits until none is being read. */
  async clear(): Promise<void> {
    for (const { id } of this.listEntries()) this.remove(id);
    await this.queue;
  }

  private listEntries(): Entry[] {
    return [...this.entriesById.values()];
  }

  private startReading({ id, path, answers }: Pick<Entry, 'id' | 'path' | 'answers'>): void {
    this.entriesById.get(id)?.abortController.abort();
    const entry: Entry = {
      id,
      path,
      answers,
      examination: { progress: { status: 'reading', fraction: 0 } },
      abortController: new AbortController(),
    };
    this.entriesById.set(id, entry);
    this.queue = this.queue
      .then(() => this.read(entry))
      .catch((error: unknown) => {
        entry.examination = {
          progress: { status: 'failed', message: describeFailure(path, error) },
        };
      });
  }

  private async read(entry: Entry): Promise<void> {
    const { id, path, answers, abortController } = entry;
    const { signal } = abortController;
    if (signal.aborted) return;
    const temporaryDirectory = join(this.temporaryDirectory, id);
    await rm(temporaryDirectory, { recursive: true, force: true });
    await mkdir(temporaryDirectory);
    entry.examination = await examineInput({ path, answers, temporaryDirectory }, this.imageryCrs, {
      signal,
      onProgress(fraction) {
        entry.examination = { progress: { status: 'reading', fraction } };
      },
    });
  }
}
