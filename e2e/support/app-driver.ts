import type { Locator, Page } from '@playwright/test';
import type { DeviceState } from '../../apps/preview/src/device/device-state.ts';
import type { DeviceDriver } from './device-driver.ts';
import type { MapDriver } from './map-driver.ts';

/** Uses the app as a person does, by what its screens say. */
export class AppDriver {
  private readonly page: Page;
  private readonly device: DeviceDriver;
  private readonly map: MapDriver;

  constructor(page: Page, device: DeviceDriver, map: MapDriver) {
    this.page = page;
    this.device = device;
    this.map = map;
  }

  /** A string must equal the button's whole name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the covered screens of the stack. A string must equal the element's whole text. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTextField(label: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses each button in turn. */
  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  /** Fills in the open "New project" form, and waits for the map. */
  async submitNewProject(name: string): Promise<void> {
    await this.getTextField('Name').fill(name);
    await this.press('Create project');
    await this.map.waitUntilIdle();
  }

  /** Installs the app and opens a new project without a base map, with location allowed. */
  async startEmptyProject(state: Partial<DeviceState> = {}): Promise<void> {
    await this.device.openApp({ locationAccess: 'granted', ...state });
    await this.press('Start without a map');
    await this.submitNewProject('Survey');
  }

  /** Installs the app and opens the sample project, with location allowed. */
  async startSampleProject(state: Partial<DeviceState> = {}): Promise<void> {
    await this.device.openApp({ locationAccess: 'granted', ...state });
    await this.device.loadSampleProject();
    await this.openProject('Line 4 inspection');
  }

  /** Opens a project from the catalog. */
  async openProject(name: string): Promise<void> {
    await this.press(/^All projects/, new RegExp(`^${name}`));
    await this.map.waitUntilIdle();
  }
}
