import { expect, test } from './support/fixtures.ts';

test.beforeEach(({ device }) =>
  device.openApp({ cameraPermission: 'granted', microphonePermission: 'granted' }),
);

for (const kind of ['photo', 'video'] as const) {
  test(`the camera yields a ${kind} that decodes to a thumbnail`, async ({ page, system }) => {
    const thumbnailSize = page.evaluate(async (kind) => {
      const { camera, images } = window.previewControl.services;
      const sourcePath = (await camera.capture(kind))?.uri.replace('file://', '') ?? '';
      const outputPath = '/cache/thumbnail.jpg';
      await images.createThumbnail({ kind, sourcePath, outputPath, widthPx: 200 });
      const image = Object.assign(new Image(), { src: await images.getDisplayUri(outputPath) });
      await image.decode();
      return [image.width, image.height];
    }, kind);

    await system.pressShutter();

    expect(await thumbnailSize).toEqual([200, 150]);
  });
}

test('a voice recording stops at its limit and plays for that long', async ({ page }) => {
  const endPositionS = await page.evaluate(async () => {
    const { audio } = window.previewControl.services;
    const recorder = await audio.startRecording({ maxDurationS: 0.5, onProgress() {} });
    const path = (await recorder.result).uri.replace('file://', '');
    const { promise, resolve } = Promise.withResolvers<number>();
    const player = await audio.createPlayer(path, ({ isPlaying, positionS }) => {
      if (!isPlaying) resolve(positionS);
    });
    player.play();
    return promise;
  });

  expect(endPositionS).toBeCloseTo(0.5);
});
