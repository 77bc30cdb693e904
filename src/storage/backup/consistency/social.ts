import { getAt, getById, indexById, listEntryIds, type Lineup, type Matchup } from '../../../rules';
import { hasDuplicates, isPermutationOfIds, isSequence, type EventRecords } from './eventRecords';

export function findSocialInconsistency(records: EventRecords): string | undefined {
  const { entries, matches, social_rounds: rounds, planned_rounds: plannedRounds } = records;
  const roundNumbers = rounds.map((round) => round.number);
  if (!isSequence(roundNumbers, 1)) return 'a round is missing';

  const matchesById = indexById(matches);
  const matchIds = rounds.flatMap((round) => round.matchIds);
  if (
    !isPermutationOfIds(matches, matchIds) ||
    rounds.some((round) => round.matchIds.some((id) => matchesById[id]?.round !== round.number))
  ) {
    return 'the rounds do not agree with the matches';
  }

  const entriesById = indexById(entries);
  const sideSize = getAt(records.social_configs, 0).format === 'fixed' ? 1 : 2;
  const hasFullSides = ({ entryAIds, entryBIds }: Matchup): boolean =>
    entryAIds.length === sideSize && entryBIds.length === sideSize;
  const lineups = rounds.map((round): Lineup => ({
    matchups: round.matchIds.map((id) => getById(matchesById, id)),
    restingIds: round.restingIds,
  }));
  const isValidLineup = ({ matchups, restingIds }: Lineup): boolean => {
    const entryIds = [...matchups.flatMap(listEntryIds), ...restingIds];
    return (
      matchups.every(hasFullSides) &&
      !hasDuplicates(entryIds) &&
      entryIds.every((id) => id in entriesById)
    );
  };
  return [...lineups, ...plannedRounds].every(isValidLineup)
    ? undefined
    : 'a round has a player missing or twice';
}
