// Android also runs this file without a UI, to deliver locations. Anything that opens, cleans up or
// recovers data belongs in `App`; here it could end a track that is being recorded.

import { recordFixes } from '@offline-mapper/core/tracking/track-recorder.ts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { defineLocationTask } from './src/adapters/location-task.ts';
import { createNativeServices } from './src/adapters/native-services.ts';
import { NativeRoot } from './src/adapters/NativeRoot.tsx';

const services = createNativeServices();

defineLocationTask(async (fixes) => recordFixes(await services.getStorage(), fixes));

registerRootComponent(() => createElement(NativeRoot, { services }));
