import { closeEvent, editDetails, startPlay } from '../../../src/rules';
import {
  createContext,
  createDraft,
  createLive,
  listPlayingMatches,
  playAll,
} from '../../support/tournaments';

test('starting play fills every court', () => {
  expect(listPlayingMatches(createLive(16, { courtCount: 5 }))).toHaveLength(5);
});

test('starting play on another day asks, then moves the event to that day', () => {
  const { event, warning } = startPlay(
    createDraft(4),
    undefined,
    createContext(Date.parse('2027-01-02T10:00:00Z')),
  );
  expect(warning.title).toBe('Start play today?');
  expect(event.date).toBe('2027-01-02');
});

test('an overnight event keeps its date when play starts after midnight', () => {
  const { event } = startPlay(
    createDraft(4, { hours: 16 }),
    undefined,
    createContext(Date.parse('2027-01-10T00:30:00Z')),
  );
  expect(event.date).toBe('2027-01-09');
});

test('closing early counts the unplayed matches and clears the courts', () => {
  const { event, warning } = closeEvent(createLive(4), undefined, createContext());
  expect(warning.message).toBe('3 matches will be left unplayed.');
  expect(listPlayingMatches(event)).toEqual([]);
});

test('closing after the last result does not ask', () => {
  expect(closeEvent(playAll(createLive(4)), undefined, createContext()).warning).toBeUndefined();
});

test('a blank event name is refused', () => {
  const draft = createDraft(4);
  expect(editDetails(draft, { ...draft, name: ' \u200b ' }, createContext()).message).toBe(
    'Enter a name.',
  );
});
