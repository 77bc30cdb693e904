import { createDraw, validateEntryCount } from '../draws';
import { createDayEvent, type DayEventInput } from '../events';
import type { CommandContext, Tournament, TournamentConfig } from '../model';

export interface TournamentInput extends DayEventInput {
  config: TournamentConfig;
}

/** Creates a draft with its draw made. Throws unless the entry count passes `validateEntryCount`. */
export function createTournament(
  { config, ...input }: TournamentInput,
  context: CommandContext,
): Tournament {
  if (validateEntryCount(config.format, input.entries.length)) {
    throw new RangeError(
      `entries.length ${input.entries.length} is invalid for the format "${config.format}"`,
    );
  }
  const event = createDayEvent(input, context);
  const draw = createDraw(config, Object.values(event.entries), context.random);
  return { ...event, kind: 'tournament', config, draw };
}
