import type { CommandContext, DayEvent, DayTimes, EventBase, IsoDate, Sport } from '../model';
import { createEntry, type EntryInput } from './entries';

export interface EventInput {
  id: string;
  name: string;
  sport: Sport;
  date: IsoDate;
  entries: EntryInput[];
}

export interface DayEventInput extends EventInput, DayTimes {
  courtNames: string[];
}

/** Creates the part of a draft that every kind of event has. */
export function createEventBase(
  input: EventInput,
  { now, createId }: CommandContext,
): Omit<EventBase, 'kind'> {
  const entries: EventBase['entries'] = {};
  const players: EventBase['players'] = {};
  for (const entryInput of input.entries) {
    const entry = createEntry(createId(), entryInput);
    entries[entry.id] = entry;
    for (const player of entryInput.players) players[player.id] = player;
  }
  const { id, name, sport, date } = input;
  return { id, name, sport, date, status: 'draft', createdAt: now, entries, players, matches: {} };
}

export function createDayEvent(
  input: DayEventInput,
  context: CommandContext,
): Omit<DayEvent, 'kind'> {
  const { startTime, finishTime, avgMatchMin, courtNames } = input;
  const courts = courtNames.map((name, order) => ({
    id: context.createId(),
    name,
    order,
    available: true,
  }));
  return { ...createEventBase(input, context), startTime, finishTime, avgMatchMin, courts };
}
