import { saveLastCamera } from '@offline-mapper/core/storage/projects.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  getMapProps,
  openProject,
  press,
} from '../../testing/render-app.tsx';

const NEXT_FIX = { longitude: 10.001, accuracyM: 7 };

/** Opens a map with one feature and a position. `listSensors` names those that are running. */
async function openMap() {
  const phone = await createPhoneWithProject();
  const { services, storage, projectId, layers, device } = phone;
  let compassWatchCount = 0;
  services.heading.watchHeading = async () => {
    compassWatchCount++;
    return () => compassWatchCount--;
  };
  await createFeatures(storage, layers[0].id, [createPoint(10, 47.5)]);
  await saveLastCamera(storage, projectId, { center: [10, 47.5], zoom: 15 });
  await openProject(phone);
  await waitFor(() => expect(getMapFeatures('features')).toHaveLength(1));
  await emitFix(phone, { accuracyM: 4 });
  const listSensors = () => [
    ...(device.isWatchingFixes() ? ['GPS'] : []),
    ...(compassWatchCount > 0 ? ['compass'] : []),
  ];
  return { ...phone, listSensors };
}

/** A host element gets a new props object whenever its component renders. */
function listButtonProps() {
  return screen.getAllByRole('button').map(({ props }) => props);
}

describe('a fix', () => {
  test('re-renders no button but the accuracy chip', async () => {
    const phone = await openMap();
    const previousProps = listButtonProps();

    await emitFix(phone, NEXT_FIX);

    const renderedProps = listButtonProps().filter((props) => !previousProps.includes(props));
    expect(renderedProps).toEqual([screen.getByRole('button', { name: /7 m/ }).props]);
  });

  test('sends the map no group but those of the position', async () => {
    const phone = await openMap();
    const previousGroups = getMapProps().groups;

    await emitFix(phone, NEXT_FIX);

    const changedGroups = getMapProps().groups.filter((group) => !previousGroups.includes(group));
    expect(changedGroups.map(({ id }) => id)).toEqual(['location', 'heading']);
  });
});

describe('sensors', () => {
  test('run on the map', async () => {
    const { listSensors } = await openMap();

    expect(listSensors()).toEqual(['GPS', 'compass']);
  });

  test('stop while a page covers the map', async () => {
    const { listSensors } = await openMap();

    await press('Project menu', 'Settings');

    await waitFor(() => expect(listSensors()).toEqual([]));
  });

  test('are only the GPS while a track records behind a page', async () => {
    const { listSensors } = await openMap();
    await press('Track');
    await screen.findByRole('button', { name: /^Recording, / });

    await press('Project menu', 'Settings');

    await waitFor(() => expect(listSensors()).toEqual(['GPS']));
  });
});
