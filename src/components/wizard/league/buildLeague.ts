import {
  createLeague,
  getMaxMoveCount,
  type CommandContext,
  type League,
  type LeagueConfig,
  type LeagueStructure,
  type Player,
} from '../../../rules';
import { getDraftEntries } from '../draftEntries';
import { toEventInput } from '../draftEvent';
import type { EventDraft } from '../eventDraft';

const DEFAULT_MOVE_COUNTS: Record<LeagueStructure, number> = { boxes: 2, pyramid: 1 };

export function buildLeague(draft: EventDraft, roster: Player[], context: CommandContext): League {
  const { league: options, discipline, matchFormat, timedMin } = draft;
  const { entries } = getDraftEntries(draft, roster);
  const moveCount = Math.min(
    options.moveCount ?? DEFAULT_MOVE_COUNTS[options.structure],
    getMaxMoveCount(entries.length, options),
  );
  const config: LeagueConfig = { ...options, moveCount, discipline, matchFormat, timedMin };
  return createLeague({ ...toEventInput(draft, entries), config }, context);
}
