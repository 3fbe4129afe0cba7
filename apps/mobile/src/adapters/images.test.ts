import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { images, VIDEO_LOAD_TIMEOUT_MS } from './images.ts';

jest.mock('./device-support.ts', () => ({ getDeviceSupport: () => ({ flushToDisk() {} }) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const REQUEST = {
  sourcePath: '/mock/document/a b',
  outputPath: '/mock/document/thumbnail.jpg',
  widthPx: 240,
};

function mockManipulator() {
  const image = {
    release: jest.fn(),
    async saveAsync({ format }) {
      const file = new File('file:///mock/cache/saved');
      await file.write(format);
      return { uri: file.uri };
    },
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function mockVideoPlayer() {
  const frame = { release: jest.fn() };
  const player = {
    status: 'loading',
    addListener: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => [frame]),
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return { player, frame, emitStatus: (event) => player.addListener.mock.lastCall[1](event) };
}

afterEach(() => jest.useRealTimers());

test('displays a file by its encoded URI', async () => {
  expect(await images.getDisplayUri('/files/a b.jpg')).toBe('file:///files/a%20b.jpg');
});

test('downsamples a photo while decoding it', async () => {
  const { context } = mockManipulator();

  await images.createThumbnail({ ...REQUEST, kind: 'photo' });

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///mock/document/a%20b', {
    maxWidth: 240,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 240 });
});

test('moves the JPEG to outputPath', async () => {
  mockManipulator();

  await images.createThumbnail({ ...REQUEST, kind: 'photo' });

  expect(await new File('file:///mock/document/thumbnail.jpg').text()).toBe('jpeg');
});

test('releases the context of a photo that cannot be decoded', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('corrupt'));

  await expect(images.createThumbnail({ ...REQUEST, kind: 'photo' })).rejects.toThrow('corrupt');
  expect(context.release).toHaveBeenCalled();
});

test("takes a video's first frame only once it has loaded", async () => {
  mockManipulator();
  const { player, frame, emitStatus } = mockVideoPlayer();

  const thumbnail = images.createThumbnail({ ...REQUEST, kind: 'video' });
  await Promise.resolve();
  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
  emitStatus({ status: 'readyToPlay' });
  await thumbnail;

  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0], { maxWidth: 240 });
  expect(ImageManipulator.manipulate.mock.lastCall[0]).toBe(frame);
});

test('releases the player of a video that fails to load', async () => {
  const { player, emitStatus } = mockVideoPlayer();

  const thumbnail = images.createThumbnail({ ...REQUEST, kind: 'video' });
  emitStatus({ status: 'error', error: { message: 'unknown codec' } });

  await expect(thumbnail).rejects.toThrow('unknown codec');
  expect(player.release).toHaveBeenCalled();
});

test('times out on a video that never loads', async () => {
  jest.useFakeTimers();
  mockVideoPlayer();

  const thumbnail = images.createThumbnail({ ...REQUEST, kind: 'video' });
  jest.advanceTimersByTime(VIDEO_LOAD_TIMEOUT_MS);

  await expect(thumbnail).rejects.toThrow('did not load');
});
