import type { Camera, Position, ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { MapLayerGroup } from '@offline-mapper/mobile/services/map-view.ts';
import type { Page } from '@playwright/test';
import type { Feature } from 'geojson';
import sharp from 'sharp';

const LONG_PRESS_DURATION_MS = 700;

/** `[red, green, blue]`, each from 0 to 255. */
export type Color = number[];

/** Reads and moves the topmost visible map. */
export class MapDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Waits until a map is visible, its camera rests, and its tiles and queries have finished. */
  async waitUntilIdle(): Promise<void> {
    await this.page.waitForFunction(() => window.previewControl.hasMap());
    await this.page.evaluate(() => window.previewControl.waitUntilIdle());
  }

  getCamera(): Promise<Camera> {
    return this.page.evaluate(() => window.previewControl.getCamera());
  }

  /** The app sees the jump as the user's gesture, so it ends follow mode. */
  async jumpCamera(camera: Camera): Promise<void> {
    await this.waitUntilIdle();
    await this.page.evaluate((camera) => window.previewControl.jumpCamera(camera), camera);
    await this.waitUntilIdle();
  }

  /** Returns the page coordinates of `position`, as `page.mouse` takes them. */
  projectPosition(position: Position): Promise<ScreenPoint> {
    return this.page.evaluate(
      (position) => window.previewControl.projectPosition(position),
      position,
    );
  }

  async pressAt(position: Position): Promise<void> {
    await this.holdAt(position, 0);
  }

  async longPressAt(position: Position): Promise<void> {
    await this.holdAt(position, LONG_PRESS_DURATION_MS);
  }

  getGroups(): Promise<readonly MapLayerGroup[]> {
    return this.page.evaluate(() => window.previewControl.getGroups());
  }

  /** Returns the GeoJSON features of a group, or none when the map has no such group. */
  async getFeatures(groupId: string): Promise<Feature[]> {
    const source = (await this.getGroups()).find(({ id }) => id === groupId)?.source;
    if (source?.type !== 'geojson') return [];
    const geoJson = JSON.parse(source.data);
    return geoJson.type === 'FeatureCollection' ? geoJson.features : [geoJson];
  }

  /** Returns the colour that the screen shows at `position`, including anything above the map. */
  async getColorAt(position: Position): Promise<Color> {
    await this.waitUntilIdle();
    const { x, y } = await this.projectPosition(position);
    const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
    const png = await this.page.screenshot({ clip, scale: 'css' });
    return [...(await sharp(png).removeAlpha().raw().toBuffer())];
  }

  private async holdAt(position: Position, durationMs: number): Promise<void> {
    const { x, y } = await this.projectPosition(position);
    await this.page.mouse.click(x, y, { delay: durationMs });
    await this.waitUntilIdle();
  }
}
