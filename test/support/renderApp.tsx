import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';

import { ServicesContext } from '../../src/contexts/ServicesContext';
import { NativePager } from '../../src/device/NativePager';
import { openTestClub, storeEvent } from './memoryDatabase';
import { createFileRecorder, createPrintRecorder, createShareRecorder } from './recorders';

/** Renders the whole app on an in-memory database, opened on `url`, or else on `event`. */
export async function renderApp({ event, players = [], url, services = {} } = {}) {
  const testClub = await openTestClub();
  await AsyncStorage.clear();
  await testClub.club.roster.savePlayers(players);
  if (event) await storeEvent(testClub.club, event);

  const shareRecorder = createShareRecorder();
  const printRecorder = createPrintRecorder();
  const allServices = {
    openClub: async () => testClub.club,
    getNow: () => testClub.clock.now,
    shareText: shareRecorder.shareText,
    triggerHaptic: () => undefined,
    printer: printRecorder,
    files: createFileRecorder(),
    Pager: NativePager,
    ...services,
  };
  renderRouter('./app', {
    initialUrl: url ?? (event ? `/events/${event.id}` : '/'),
    wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return {
    ...testClub,
    sharedMessages: shareRecorder.messages,
    printedDocuments: printRecorder.documents,
    files: allServices.files,
  };
}

/** Lets pending writes, renders and sheet animations finish. `renderRouter` uses fake timers. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(250));
  await act(() => jest.advanceTimersByTimeAsync(250));
}

export async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Presses twice before anything asynchronous can finish. */
export async function doublePressElement(role, name) {
  const element = screen.getByRole(role, { name });
  await userEvent.press(element);
  await userEvent.press(element);
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressButtons(...names) {
  for (const name of names) await pressElement('button', name);
}
