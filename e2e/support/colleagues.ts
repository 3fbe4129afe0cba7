import { createExternalFile } from '@offline-mapper/core/testing/mbtiles.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { test } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openColleagueStorage } from '../../apps/mobile/testing/project-files.ts';
import type { SharedFile } from './system-driver.ts';

/** Imports a sent project on a device that is core alone, in Node, and returns its storage. */
export function openColleagueDevice({ name, bytes }: SharedFile, authorName: string) {
  const directory = test.info().outputPath(authorName);
  mkdirSync(directory, { recursive: true });
  const path = join(directory, name);
  writeFileSync(path, bytes);
  return openColleagueStorage(createNodePlatform(directory), createExternalFile(path), authorName);
}
