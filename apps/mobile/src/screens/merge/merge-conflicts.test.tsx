import { setDraftText } from '@offline-mapper/core/model/draft.ts';
import { createDraftSaver } from '@offline-mapper/core/storage/drafts.ts';
import { startFormDraft } from '@offline-mapper/core/testing/collection.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { queryRows } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTeam,
  openReview,
  selectAndWait,
  finishMerge,
  readNotes,
} from '../../../testing/merge-review.ts';
import { readFeatures, setGeometry, setValues } from '../../../testing/project-files.ts';
import { getMapFeatures, press } from '../../../testing/render-app.tsx';

/** Both sides change the notes of every point. */
async function createTeamInConflict(pointCount = 2) {
  const team = await createTeam(pointCount);
  for (let number = 1; number <= pointCount; number++) {
    await setValues(team.storage, `Pole ${number}`, { Notes: `Leaning ${number}` });
    await setValues(team.colleague, `Pole ${number}`, { Notes: `Broken ${number}` });
  }
  return team;
}

describe('conflicts', () => {
  test('start undecided, and block the merge', async () => {
    await openReview(await createTeamInConflict());

    expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Merge 2 changes' })).toBeDisabled();
  });

  test('are decided one by one', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await selectAndWait('Mine: Leaning 1');
    await selectAndWait('Crew B: Broken 2');
    await finishMerge();

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Leaning 1', 'Pole 2': 'Broken 2' });
  });

  test('are decided all at once', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await press('Keep all theirs');
    await finishMerge();

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Broken 1', 'Pole 2': 'Broken 2' });
  });

  test('ask before one decision for all replaces earlier ones', async () => {
    await openReview(await createTeamInConflict());
    await selectAndWait('Mine: Leaning 1');
    await screen.findByText('1 conflict left to decide');

    await press('Keep all theirs');

    expect(await screen.findByText(/^This replaces the 1 decision/)).toBeOnTheScreen();
  });

  test('show both shapes of a geometry', async () => {
    const team = await createTeam();
    await setGeometry(team.storage, 'Pole 1', createPoint(10.001, 47.5));
    await setGeometry(team.colleague, 'Pole 1', createPoint(10.002, 47.5));
    await openReview(team);

    await press('Compare both shapes of Pole 1');

    await screen.findByTestId('map-view');
    expect(getMapFeatures('merge').map(({ geometry }) => geometry)).toEqual([
      createPoint(10.001, 47.5),
      createPoint(10.002, 47.5),
    ]);
  });

  test('keep their decisions through a failed write', async () => {
    const team = await createTeamInConflict(1);
    await openReview(team);
    await selectAndWait('Crew B: Broken 1');
    await screen.findByText('You can undo this merge afterwards.');
    team.platform.faults.isDiskFull = true;
    await press('Merge 1 change');
    await screen.findByText('Your device is full.');
    team.platform.faults.isDiskFull = false;

    await finishMerge('Try again');

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Broken 1' });
  });

  test('keep their decisions when the review is closed and opened again', async () => {
    await openReview(await createTeamInConflict());
    await selectAndWait('Crew B: Broken 1');

    await press('Close', 'Import', 'Review changes');

    expect(await screen.findByRole('radio', { name: 'Crew B: Broken 1' })).toBeChecked();
  });

  test('keep their decisions when the project changed under the review', async () => {
    const team = await createTeamInConflict();
    await openReview(team);
    await press('Keep all theirs');
    await screen.findByText('You can undo this merge afterwards.');
    await act(() => setValues(team.storage, 'Pole 2', { Notes: 'Fallen' }));

    await press('Merge 2 changes');

    await screen.findByRole('radio', { name: 'Mine: Fallen' });
    const checked = screen.getByRole('radio', { checked: true });
    expect(checked).toHaveAccessibleName('Crew B: Broken 1');
  });

  test('say before any decision that unsaved work is in the way, and lead to it', async () => {
    const team = await createTeamInConflict();
    const { id, layer } = (await readFeatures(team.storage))['Pole 1'];
    const draft = await startFormDraft(team.storage, id);
    await createDraftSaver(team.storage)(setDraftText(draft, layer.fields[0].id, 'Pole 1a'));
    await openReview(team);

    await press('Go to unsaved work');

    expect(await screen.findByText('Continue your unsaved work?')).toBeOnTheScreen();
  });

  test('leave no staged merge after Close', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await press('Close');

    await waitFor(async () =>
      expect(await queryRows(team.storage, 'SELECT * FROM merges')).toEqual([]),
    );
  });
});
