import type { Locator, Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import type { SampleFileName } from '../../apps/preview/src/device/samples.ts';

/** A path on this machine, or contents with a name. */
type InputFiles = Parameters<Locator['setInputFiles']>[0];

export interface SharedFile {
  name: string;
  mime: string;
  bytes: Buffer;
  text: string;
}

/** Answers the simulated system's dialogs. Each method waits for its dialog to open. */
export class SystemDriver {
  /** The topmost system dialog. */
  readonly dialog: Locator;
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
    this.dialog = page.locator('.system-dialog').last();
  }

  async answerPermission(answer: 'Allow' | 'Approximate only' | 'Don’t allow'): Promise<void> {
    await this.pressButton(answer);
  }

  /** Answers the file picker or the photo library. */
  async pickFile(files: InputFiles): Promise<void> {
    await this.dialog.getByLabel('Browse this computer').setInputFiles(files);
  }

  /** Opens a file with the running app, as another app's "Open with" does. */
  async openWith(file: InputFiles): Promise<void> {
    await this.page.evaluate(
      () => void window.previewControl.services.incomingFiles.openFromOtherApp(),
    );
    await this.page.getByRole('dialog', { name: 'Open with Offline Mapper' }).waitFor();
    await this.pickFile(file);
  }

  async pickSample(name: SampleFileName): Promise<void> {
    await this.dialog.getByRole('button', { name }).click();
  }

  /** `date` is `YYYY-MM-DD`. */
  async pickDate(date: string): Promise<void> {
    await this.dialog.getByLabel('Date').fill(date);
    await this.pressButton('OK');
  }

  async pressShutter(): Promise<void> {
    await this.pressButton('Shutter');
    await this.dialog.getByLabel('Shutter').waitFor({ state: 'detached' });
  }

  /** Accepts the share sheet, or the viewer, of a file. */
  async receiveSharedFile(): Promise<SharedFile> {
    const mime = await this.dialog.getByLabel('File type').innerText();
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton('Download'),
    ]);
    const bytes = await buffer(await download.createReadStream());
    return { name: download.suggestedFilename(), mime, bytes, text: bytes.toString() };
  }

  /** Accepts the dialog of "Save to device". */
  async receiveSavedFile(): Promise<SharedFile> {
    await this.page.locator('.system-dialog', { hasText: 'Save to device' }).waitFor();
    return this.receiveSharedFile();
  }

  async receiveSharedText(): Promise<string> {
    const text = await this.dialog.getByLabel('Shared text').innerText();
    await this.pressButton('Send');
    return text;
  }

  async leaveSettings(): Promise<void> {
    await this.pressButton('Back to Offline Mapper');
  }

  async cancelDialog(): Promise<void> {
    await this.pressButton('Cancel');
  }

  private async pressButton(name: string): Promise<void> {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }
}
