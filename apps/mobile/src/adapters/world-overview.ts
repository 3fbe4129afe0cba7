import type { WorldOverview } from '../services/world-overview.ts';

/** Metro keeps a dynamically imported module in the bundle, but evaluates it only on first use. */
export async function loadWorldOverview(): Promise<WorldOverview> {
  const overviewModule = await import('../../assets/world-overview.json');
  return overviewModule.default as WorldOverview;
}
