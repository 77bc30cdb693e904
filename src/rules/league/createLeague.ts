import { sortByStrength } from '../entries';
import { createEventBase, getEntryPlayers, type EventInput } from '../events';
import type { CommandContext, League, LeagueConfig, LeagueStructure, Period } from '../model';
import { createBoxes, splitIntoBoxes } from './boxLayout';
import { getPeriodEnd, getPeriodId } from './periods';

export const STRUCTURE_LABELS: Record<LeagueStructure, string> = {
  boxes: 'Classic boxes',
  pyramid: 'Pyramid',
};

export interface LeagueInput extends EventInput {
  config: LeagueConfig;
}

/** Creates a draft whose first period starts on `input.date`, with boxes in order of strength. */
export function createLeague(input: LeagueInput, context: CommandContext): League {
  const { config, date } = input;
  const base = createEventBase(input, context);
  const entryIds = sortByStrength(
    Object.keys(base.entries),
    (entryId) => getEntryPlayers(base, entryId),
    context.random,
  );
  const period: Period = {
    id: getPeriodId(0),
    index: 0,
    start: date,
    end: getPeriodEnd(date, config.periodDays),
    status: 'review',
  };
  return {
    ...base,
    kind: 'league',
    config,
    periods: [period],
    boxes: createBoxes(period.id, splitIntoBoxes(entryIds, config)),
    moves: [],
    absences: {},
    reviewOptions: { evenOut: false },
    reviewEdits: {},
  };
}
