import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { DiagnosticEvent } from '@offline-mapper/core/model/diagnostic-event.ts';
import type { Fix } from '@offline-mapper/core/model/fix.ts';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
} from '../../apps/preview/src/device/device-state.ts';
import type { DeviceEvent, DeviceState } from '../../apps/preview/src/device/device-state.ts';

const LAUNCH_TIMEOUT_MS = 60_000;

const LAYOUTS = {
  phone: { width: 390, height: 844, fontScale: 1 },
  small: { width: 320, height: 568, fontScale: 1 },
  landscape: { width: 844, height: 390, fontScale: 1 },
  tablet: { width: 820, height: 1180, fontScale: 1 },
  largeText: { width: 390, height: 844, fontScale: 2 },
};

export type Layout = keyof typeof LAYOUTS;

/** Controls the simulated phone: its state, its sensors and the app's process. */
export class DeviceDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Force-closes the app if it runs, applies `state`, and launches the app. */
  async openApp(state: Partial<DeviceState> = {}): Promise<void> {
    await this.forceClose();
    await this.setState(state);
    await this.page.goto('/?app');
    await expect(this.page.locator('body[data-ready]')).toBeAttached({
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  /** Ends the process without warning it. Files and device state remain. */
  async forceClose(): Promise<void> {
    await this.page.goto('/closed.html');
  }

  /** Works while the app runs and after `forceClose`. */
  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      ({ key, changes }) => {
        const state = { ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes };
        localStorage.setItem(key, JSON.stringify(state));
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_STATE_KEY, changes },
    );
  }

  /** Sets the screen's size and the system's text size. Tests start with `phone`. */
  async setLayout(layout: Layout): Promise<void> {
    const { width, height, fontScale } = LAYOUTS[layout];
    await this.page.setViewportSize({ width, height });
    await this.setState({ fontScale });
  }

  async getState(): Promise<DeviceState> {
    const json = await this.page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
    return { ...DEFAULT_DEVICE_STATE, ...JSON.parse(json ?? '{}') };
  }

  /** Returns the details of the logged events of one kind, oldest first. */
  async getEvents(kind: DeviceEvent['kind']): Promise<string[]> {
    const { events } = await this.getState();
    return events.filter((event) => event.kind === kind).map((event) => event.detail);
  }

  /** Returns what the monitoring agent has received. The app sends only while `isOnline` is set. */
  async getDiagnosticEvents(): Promise<DiagnosticEvent[]> {
    return (await this.getEvents('diagnostics')).map((detail) => JSON.parse(detail));
  }

  /** Returns the scheme that the app has set for the system's dialogs, or null before it has. */
  getColorScheme(): Promise<string | null> {
    return this.page.locator('body').getAttribute('data-color-scheme');
  }

  /** Returns the time on the device's clock. */
  async getTimeMs(): Promise<number> {
    return Date.now() + (await this.getState()).clockOffsetMs;
  }

  /** Moves the clock that the app reads. Timers keep running in real time. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.setState({ clockOffsetMs: (await this.getState()).clockOffsetMs + durationMs });
  }

  /**
   * Delivers one batch of fixes, and resolves once the location task has handled it. Missing members
   * come from the device's state and clock. Set `hasSignal: false` to stop the automatic fixes.
   */
  async emitFixes(fixes: Partial<Fix>[]): Promise<void> {
    await this.page.evaluate(
      (fixes) => window.previewControl.services.locationReceiver.emitFixes(fixes),
      fixes,
    );
  }

  /**
   * Advances the clock by `intervalS` and emits a fix, for each position in turn. The automatic
   * fixes stop until `hasSignal` is set again.
   */
  async followRoute(route: readonly Position[], intervalS: number): Promise<void> {
    let { clockOffsetMs } = await this.getState();
    for (const position of route) {
      clockOffsetMs += intervalS * 1000;
      await this.setState({ position, clockOffsetMs, hasSignal: false, speedMps: null });
      await this.emitFixes([{}]);
    }
  }

  /** Presses Android's back button. Resolves to false when that would leave the app. */
  pressBack(): Promise<boolean> {
    return this.page.evaluate(() => window.previewControl.services.device.pressBackButton());
  }

  async emitFatalError(): Promise<void> {
    await this.page.evaluate(() => window.previewControl.services.device.emitFatalError());
  }

  async receiveCall(): Promise<void> {
    await this.page.evaluate(() => window.previewControl.services.audio.interruptRecording());
  }

  /** Takes the picture in the open camera while Android kills the app, then launches the app. */
  async killBehindCamera(): Promise<void> {
    await expect(this.page.getByRole('dialog', { name: 'System camera' })).toBeVisible();
    await this.page.evaluate(() => window.previewControl.services.camera.capturePendingResult());
    await this.openApp();
  }

  /** Adds the sample map and project to the running app, then relaunches it. */
  async loadSampleProject(): Promise<void> {
    await this.page.evaluate(() => window.previewControl.loadSampleProject());
    await this.openApp();
  }
}
