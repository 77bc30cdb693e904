import type { Change, CommandContext, League } from '../model';

export function refreshLeague(
  _league: League,
  _context: CommandContext,
): Change<League> | undefined {
  return undefined;
}
