import type { Settings } from '@offline-mapper/core/model/settings.ts';
import { SETTINGS_VALUE } from '@offline-mapper/core/storage/settings.ts';
import { useValue } from 'tinybase/ui-react';
import { useStorage } from '../state/app-context.ts';

export function useSettings(): Settings {
  return useValue(SETTINGS_VALUE, useStorage().store) as Settings;
}
