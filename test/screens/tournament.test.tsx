import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import PagerView from 'react-native-pager-view';

import { shareText } from '../../src/device/shareText';
import { getLoadedEvent } from '../support/memoryDatabase';
import { flushUpdates, pressButtons, pressElement, renderApp } from '../support/renderApp';
import { getTimeOfDay } from '../support/time';
import { createDraft, createFinished, createLive } from '../support/tournaments';

afterEach(() => jest.restoreAllMocks());

describe('the native pager', () => {
  test('a swipe selects the next round’s tab', async () => {
    await renderApp({ event: createDraft(8) });
    fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });
    expect(screen.getByRole('tab', { name: 'Semi-finals' })).toBeSelected();
  });

  test('a round’s tab turns the page', async () => {
    await renderApp({ event: createDraft(8) });
    const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');
    await pressElement('tab', 'Final');
    expect(setPage).toHaveBeenCalledWith(2);
  });
});

describe('the native share sheet', () => {
  test('receives the summary as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ event: createFinished(4), services: { shareText } });
    await pressButtons('Share summary');
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('Winner: Amara Okafor'),
    });
  });

  test('on failure, a toast shows and the text stays to copy', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('no activity'));
    await renderApp({ event: createFinished(4), services: { shareText } });
    await pressButtons('Share summary');
    expect(screen.getByText(/^The share sheet would not open/)).toBeOnTheScreen();
    expect(screen.getByText(/Winner: Amara Okafor/)).toHaveProp('selectable', true);
  });
});

test('the draw sheet goes to the printer', async () => {
  const { printedDocuments } = await renderApp({ event: createDraft(4) });
  await pressElement('tab', 'Actions');
  await pressButtons('Print the draw sheet');
  expect(printedDocuments).toEqual([expect.stringContaining('Amara Okafor [1]')]);
});

test('one tap moves a queued match to the first free court', async () => {
  const event = createLive(4, { courtCount: 1 });
  const { club } = await renderApp({ event });
  await pressButtons('Semi-final · Ready', 'Court 1 at 11:30');
  expect(getLoadedEvent(club, event.id).matches['main-R1-2'].scheduledAt).toBe(
    getTimeOfDay('11:30'),
  );
});

test('two lines of a draft are swapped by choosing their names', async () => {
  await renderApp({ event: createDraft(4) });
  await pressButtons('Swap two lines', 'Amara Okafor', 'Tom Reid');
  expect(screen.getByTestId('main-R1-1')).toHaveTextContent(/Tom Reid/);
});

test('Undo names a withdrawal and reverses it', async () => {
  const event = createLive(4);
  const { club } = await renderApp({ event });
  await pressElement('tab', 'Players');
  await pressButtons('Amara Okafor', 'Withdraw', 'Give the walkover');
  await pressElement('tab', 'Actions');
  expect(screen.getByText('Withdrew Amara Okafor')).toBeOnTheScreen();
  await pressButtons('Undo');
  expect(getLoadedEvent(club, event.id)).toEqual(event);
});

test('an event is deleted only after confirmation', async () => {
  const event = createLive(4);
  const { club } = await renderApp({ event });
  await pressElement('tab', 'Actions');
  await pressButtons('Delete event', 'Cancel');
  expect(await club.events.openEvent(event.id)).toBeDefined();
  await pressButtons('Delete event', 'Delete');
  await flushUpdates();
  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});
