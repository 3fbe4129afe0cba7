import { createEntityStore } from '@offline-mapper/core/storage/entity-store.ts';
import { createStoreSnapshot } from './store-snapshot.ts';

function createSnapshot() {
  const store = createEntityStore().setValue('pole', { name: 'Pole 1' });
  const snapshot = createStoreSnapshot(
    store,
    () => store.getValue('pole'),
    (listener) => store.addValueListener('pole', listener),
  );
  return { store, snapshot };
}

test('keeps the identity of a value that has not changed', () => {
  const { snapshot } = createSnapshot();
  const firstValue = snapshot.getValue();

  snapshot.subscribe(jest.fn());

  expect(snapshot.getValue()).toBe(firstValue);
});

test('has the new value when it reports a change', () => {
  const { store, snapshot } = createSnapshot();
  const reportedValues = [];
  snapshot.subscribe(() => reportedValues.push(snapshot.getValue()));

  store.setValue('pole', { name: 'Pole 2' });

  expect(reportedValues).toEqual([{ name: 'Pole 2' }]);
});

test('picks up a change that was made before the subscription', () => {
  const { store, snapshot } = createSnapshot();
  store.setValue('pole', { name: 'Pole 2' });

  snapshot.subscribe(jest.fn());

  expect(snapshot.getValue()).toEqual({ name: 'Pole 2' });
});
