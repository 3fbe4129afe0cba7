import { startBuildJob, type BuildJob, type BuildJobRequest } from './build-job.ts';
import type { BuiltPackage } from './built-package.ts';
import { InputList } from './input-list.ts';
import type { WindowState } from './protocol.ts';

/** The files and the build. They live in the server, so reloading the page resets only the form. */
export class Session {
  readonly inputs: InputList;
  private readonly temporaryDirectory: string;
  private job: BuildJob | null = null;
  private discarding: Promise<unknown> = Promise.resolve();

  constructor(temporaryDirectory: string) {
    this.temporaryDirectory = temporaryDirectory;
    this.inputs = new InputList(temporaryDirectory);
  }

  getState(): WindowState {
    return { ...this.inputs.getState(), build: this.job?.getState() ?? { status: 'idle' } };
  }

  getResult(): BuiltPackage | null {
    return this.job?.getResult() ?? null;
  }

  startBuild(settings: Omit<BuildJobRequest, 'inputs' | 'sourceCrs'>): void {
    const request = { ...settings, ...this.inputs.getBuildInputs() };
    this.discardBuild();
    this.job = startBuildJob(request, this.temporaryDirectory);
  }

  /** The job's files are deleted in the background. */
  discardBuild(): void {
    this.discarding = Promise.all([this.discarding, this.job?.discard()]);
    this.job = null;
  }

  /** Returns to the empty state, and waits until all work has stopped. */
  async clear(): Promise<void> {
    this.discardBuild();
    await Promise.all([this.discarding, this.inputs.clear()]);
  }
}
