import { drawFieldScene } from './field-scene.ts';

export const VIDEO_DURATION_S = 2;

const JPEG_QUALITY = 0.85;
const VIDEO_FRAME_RATE = 15;

function createCanvas(width: number, height: number): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // The first call fixes the options. This one draws on the CPU, which beats an emulated GPU.
  canvas.getContext('2d', { willReadFrequently: true });
  return canvas;
}

function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (jpeg) => (jpeg === null ? reject(new Error('canvas is empty')) : resolve(jpeg)),
      'image/jpeg',
      JPEG_QUALITY,
    );
  });
}

export async function createScenePhoto(sceneIndex: number): Promise<File> {
  const canvas = createCanvas(1200, 900);
  drawFieldScene(canvas, sceneIndex);
  return new File([await encodeJpeg(canvas)], `IMG_${1001 + sceneIndex}.jpg`, {
    type: 'image/jpeg',
  });
}

/** Records in real time, so it takes `VIDEO_DURATION_S`. */
export async function createSceneVideo(sceneIndex: number): Promise<File> {
  const canvas = createCanvas(640, 480);
  const startMs = performance.now();
  const drawFrame = (): void =>
    drawFieldScene(canvas, sceneIndex, (performance.now() - startMs) / 1000);
  drawFrame();
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const intervalId = setInterval(drawFrame, 1000 / VIDEO_FRAME_RATE);
  const video = await new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
    recorder.onstart = () => setTimeout(() => recorder.stop(), VIDEO_DURATION_S * 1000);
    recorder.start();
  });
  clearInterval(intervalId);
  return new File([video], `VID_${1001 + sceneIndex}.webm`, { type: 'video/webm' });
}

/** Calls `readVideo` once the first frame is decoded. Rejects when `file` is not a video. */
export async function decodeVideo<Result>(
  file: Blob,
  readVideo: (video: HTMLVideoElement) => Result,
): Promise<Awaited<Result>> {
  // Playing in a loop, because the callback can miss the single frame of a paused video.
  const video = Object.assign(document.createElement('video'), { muted: true, loop: true });
  try {
    await new Promise((resolve, reject) => {
      video.requestVideoFrameCallback(resolve);
      video.onloadeddata = () => {
        if (video.videoWidth === 0) reject(new Error('Cannot decode video: it has no frames'));
        else video.play().catch(reject);
      };
      video.onerror = () => reject(new Error(`Cannot decode video: ${video.error?.message}`));
      video.src = URL.createObjectURL(file);
    });
    return await readVideo(video);
  } finally {
    video.pause();
    URL.revokeObjectURL(video.src);
  }
}

export function createThumbnailJpeg(image: ImageBitmap, widthPx: number): Promise<Blob> {
  const canvas = createCanvas(widthPx, Math.ceil((widthPx * image.height) / image.width));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return encodeJpeg(canvas);
}
