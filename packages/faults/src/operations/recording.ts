import {
  pauseTrack,
  recordFixes,
  resumeTrack,
  startTrack,
  stopTrack,
} from '@offline-mapper/core/tracking/track-recorder.ts';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import { createFixes, createSurvey, openSurvey } from './survey.ts';

/** The system delivers a batch once. A retry is the next delivery, here an empty one. */
function createBatchStep(device: Device, firstIndex: number, fixCount: number): Step {
  let isDelivered = false;
  return {
    name: `record ${fixCount} fixes`,
    async run() {
      const fixes = isDelivered ? [] : createFixes(device, firstIndex, fixCount);
      isDelivered = true;
      await recordFixes(await device.getStorage(), fixes);
    },
  };
}

function createSteps(device: Device): Step[] {
  return [
    {
      name: 'start a track',
      async run() {
        const { storage, projectId } = await openSurvey(device);
        await startTrack(storage, projectId, 'Morning');
      },
    },
    createBatchStep(device, 0, 5),
    createBatchStep(device, 5, 1),
    // Backlogs, as Android delivers them. Together they fill a chunk of the drawn line.
    createBatchStep(device, 6, 270),
    { name: 'pause', run: async () => pauseTrack(await device.getStorage()) },
    { name: 'resume', run: async () => resumeTrack(await device.getStorage()) },
    createBatchStep(device, 276, 270),
    { name: 'stop', run: async () => stopTrack(await device.getStorage()) },
  ];
}

export const RECORDING: Operation = {
  name: 'recording',
  prepare: createSurvey,
  createSteps,
  expectedCounts: { tracks: 1, trackPoints: 546 },
};
