import {
  createRandom,
  createTournament,
  getMaxSeedCount,
  proposeSeeds,
  type CommandContext,
  type Player,
  type Tournament,
} from '../../../rules';
import { getDraftEntries, type DraftEntry } from '../draftEntries';
import { toDayEventInput } from '../draftEvent';
import type { EventDraft } from '../eventDraft';

/** The keys of the seeded entries in order: the organiser's choice, or else the proposal. */
export function getSeedKeys(draft: EventDraft, entries: DraftEntry[]): string[] {
  const { seedKeys } = draft.tournament;
  if (!seedKeys)
    return proposeSeeds(entries, (entry) => entry.players, createRandom(draft.randomSeed)).map(
      (entry) => entry.key,
    );
  return seedKeys
    .filter((key) => entries.some((entry) => entry.key === key))
    .slice(0, getMaxSeedCount(entries.length));
}

export function buildTournament(
  draft: EventDraft,
  roster: Player[],
  context: CommandContext,
): Tournament {
  const { format, groupSize, wildcardKeys, firstMatchConsolation, consolationMatchFormat } =
    draft.tournament;
  const { discipline, category, matchFormat, timedMin } = draft;
  const { entries } = getDraftEntries(draft, roster);
  const seedKeys = getSeedKeys(draft, entries);
  const entryInputs = entries.map(({ key, players }) => ({
    players,
    seed: seedKeys.includes(key) ? seedKeys.indexOf(key) + 1 : undefined,
    wildcard: wildcardKeys.includes(key),
  }));
  const config = {
    format,
    discipline,
    category,
    matchFormat,
    timedMin,
    groupSize,
    firstMatchConsolation,
    consolationMatchFormat,
  };
  return createTournament({ ...toDayEventInput(draft, entryInputs), config }, context);
}
