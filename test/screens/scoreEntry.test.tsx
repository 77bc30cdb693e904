import { fireEvent, screen } from 'expo-router/testing-library';

import { getLoadedEvent } from '../support/memoryDatabase';
import { doublePressElement, pressElement, renderApp } from '../support/renderApp';
import { createLive } from '../support/tournaments';

/** Opens score entry for the only match of a two-player knockout: Amara Okafor v Tom Reid. */
async function openScoreSheet(options = {}) {
  const event = createLive(2, options);
  const app = await renderApp({ event });
  await pressElement('button', /^Enter score for/);
  const getEvent = () => getLoadedEvent(app.club, event.id);
  return { ...app, getEvent, getRecord: () => getEvent().matches['main-R1-1'] };
}

async function tapOptions(...names) {
  for (const name of names) await pressElement('radio', name);
}

test('6–4 6–3 takes four taps', async () => {
  const { getRecord } = await openScoreSheet();
  await tapOptions('Tom Reid won', '6–4', '6–3');
  await pressElement('button', 'Save');
  expect(getRecord()).toMatchObject({
    status: 'done',
    winner: 'b',
    sets: [
      { a: 4, b: 6 },
      { a: 3, b: 6 },
    ],
  });
});

test('the deciding set appears only when the first two are split', async () => {
  await openScoreSheet({ matchFormat: 'bo3_mtb' });
  await tapOptions('Amara Okafor won', '6–4');
  expect(screen.queryByLabelText('Match tiebreak, Tom Reid')).toBeNull();
  await tapOptions('3–6');
  expect(screen.getByLabelText('Match tiebreak, Tom Reid')).toBeOnTheScreen();
});

test('the tiebreak points of a 7–6 set are saved', async () => {
  const { getRecord } = await openScoreSheet({ matchFormat: 'one_set' });
  await tapOptions('Amara Okafor won', '7–6');
  fireEvent.changeText(screen.getByLabelText('Set 1 tiebreak, loser’s points'), '5');
  await pressElement('button', 'Save');
  expect(getRecord().sets).toEqual([{ a: 7, b: 6, tb: 5 }]);
});

test('a walkover withdraws the absent side by default', async () => {
  const { getEvent, getRecord } = await openScoreSheet();
  await tapOptions('Walkover', 'Amara Okafor won');
  await pressElement('button', 'Save');
  expect(getEvent().entries[getRecord().entryBIds[0]].withdrawn).toBe(true);
});

test('a retirement keeps the unfinished score and leaves that side in the event', async () => {
  const { getEvent, getRecord } = await openScoreSheet();
  await tapOptions('Retired', 'Amara Okafor won');
  fireEvent.changeText(screen.getByLabelText('Set 1, Amara Okafor'), '2');
  fireEvent.changeText(screen.getByLabelText('Set 1, Tom Reid'), ' 4');
  await pressElement('button', 'Save');
  expect(getRecord()).toMatchObject({ status: 'retired', winner: 'a', sets: [{ a: 2, b: 4 }] });
  expect(getEvent().entries[getRecord().entryBIds[0]].withdrawn).toBe(false);
});

test('a failed write shows a toast and keeps the score on screen', async () => {
  const { connection, getRecord } = await openScoreSheet();
  await tapOptions('Amara Okafor won', '6–4', '6–3');
  connection.failNextWrite();
  await pressElement('button', 'Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 2, Tom Reid')).toHaveDisplayValue('3');
  expect(getRecord().status).toBe('playing');
});

test('a double tap on Save runs one command', async () => {
  const { club } = await openScoreSheet();
  const runCommand = jest.spyOn(club.events, 'runCommand');
  await tapOptions('Amara Okafor won', '6–4', '6–3');
  await doublePressElement('button', 'Save');
  expect(runCommand).toHaveBeenCalledTimes(1);
});

test('closing the sheet asks before discarding a score', async () => {
  await openScoreSheet();
  await tapOptions('Amara Okafor won', '6–4');
  await pressElement('button', 'Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a typed score that contradicts the tapped winner is refused', async () => {
  await openScoreSheet({ matchFormat: 'one_set' });
  await tapOptions('Tom Reid won');
  fireEvent.changeText(screen.getByLabelText('Set 1, Amara Okafor'), '6');
  fireEvent.changeText(screen.getByLabelText('Set 1, Tom Reid'), '2');
  await pressElement('button', 'Save');
  expect(
    screen.getByText(/^You tapped Tom Reid, but this score is a win for Amara/),
  ).toBeOnTheScreen();
});

test('a double tap on a match opens one sheet', async () => {
  await renderApp({ event: createLive(2) });
  await doublePressElement('button', /^Final · Since/);
  expect(screen.getAllByText('Enter the score', { includeHiddenElements: true })).toHaveLength(1);
});
