import type { Content } from './content.ts';
import type { Device } from './device.ts';

/** One action that the app acknowledges when it resolves. It applies completely or not at all. */
export interface Step {
  name: string;
  /** Called again after a failure, as "Try again" does, with what the screen would still hold. */
  run(): Promise<unknown>;
  /** True when the next launch may finish a failed attempt. */
  isFinishedAtLaunch?: boolean;
}

/** What a user does, defined once for the kills and for the failed writes. */
export interface Operation {
  name: string;
  /** The app's migrations from the first step on, where they differ from the real ones. */
  migrations?: readonly string[];
  /** Creates the device's starting state, without faults. */
  prepare(device: Device): Promise<void>;
  createSteps(device: Device): Step[];
  /** How many rows of each kind the last step leaves. Other kinds are not compared. */
  expectedCounts: Partial<Record<keyof Content, number>>;
}
