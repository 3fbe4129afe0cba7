// Free of Jest globals, because the Playwright tests import it too.
import { applyFeatureChanges, selectFeature } from '../src/storage/features.ts';

/** Stores what saving a form or a shape would, without a draft. */
export function updateFeature(storage, featureId, changes) {
  return storage.database.write(async (transaction) =>
    applyFeatureChanges(storage, transaction, await selectFeature(transaction, featureId), changes),
  );
}
