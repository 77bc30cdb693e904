import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useToasts } from '../../contexts/ToastContext';
import { toIsoDate, type CommandContext, type Sport } from '../../rules';
import { createEventDraft, type EventDraft, type UpdateDraft } from './eventDraft';

const DRAFT_KEY = 'eventDraft';
const LAST_SPORT_KEY = 'lastSport';

interface DraftState {
  /** Undefined while loading. */
  draft: EventDraft | undefined;
  updateDraft: UpdateDraft;
}

/** The wizard's draft, which is stored after every change. */
export function useEventDraft(): DraftState {
  const { createContext } = useClub();
  const { showError } = useToasts();
  const [draft, setDraft] = useState<EventDraft>();

  useEffect(() => {
    loadDraft(createContext()).then(setDraft, () =>
      setDraft(createEventDraft('tennis', createContext())),
    );
  }, [createContext]);

  useEffect(() => {
    if (!draft) return;
    AsyncStorage.multiSet([
      [DRAFT_KEY, JSON.stringify(draft)],
      [LAST_SPORT_KEY, draft.sport],
    ]).catch(() =>
      showError('This draft could not be saved, so finish it before closing the app.'),
    );
  }, [draft, showError]);

  const updateDraft = useCallback<UpdateDraft>((changes) => {
    setDraft(
      (current) =>
        current && { ...current, ...(typeof changes === 'function' ? changes(current) : changes) },
    );
  }, []);

  return { draft, updateDraft };
}

export function deleteStoredDraft(): Promise<void> {
  return AsyncStorage.removeItem(DRAFT_KEY);
}

async function loadDraft(context: CommandContext): Promise<EventDraft> {
  const lastSport = (await AsyncStorage.getItem(LAST_SPORT_KEY)) as Sport | null;
  const newDraft = createEventDraft(lastSport ?? 'tennis', context);
  const storedJson = await AsyncStorage.getItem(DRAFT_KEY);
  if (storedJson === null) return newDraft;

  // The id is always new, in case the app was closed between creating an event and deleting its draft.
  const storedDraft: EventDraft = { ...newDraft, ...JSON.parse(storedJson), id: newDraft.id };
  return storedDraft.date < toIsoDate(context.now)
    ? { ...storedDraft, date: newDraft.date }
    : storedDraft;
}
