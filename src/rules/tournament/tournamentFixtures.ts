// Presents a resolved draw to the scheduler and the screens that are shared with socials.
import { getAt, memoizeByIdentity } from '../common';
import {
  describeSlot,
  findDrawMatch,
  getGroupStage,
  getMatchTitle,
  isUnfinished,
  listSlotEntryIds,
  resolveDraw,
} from '../draws';
import type { DrawMatch, MatchNode, Slot } from '../draws';
import type { MatchFormat, Tournament } from '../model';
import type { Fixture, MatchDetails } from '../schedule';
import { getMatchMinutes } from '../scoring';

/** Longer than any finals bracket, and equal for every group so that the groups are interleaved. */
const GROUP_CHAIN_LENGTH = 8;

export const listTournamentFixtures = memoizeByIdentity((tournament: Tournament): Fixture[] => {
  const matches = resolveDraw(tournament);
  const unfinishedMatches = matches.filter(isUnfinished);
  const chainLengths = new Array<number>(matches.length).fill(0);
  const fixtures: Fixture[] = [];

  // In reverse dependency order, each match's chain is complete before its feeders are reached.
  for (const { node, a, b } of [...unfinishedMatches].reverse()) {
    const feeders = [...listFeeders(unfinishedMatches, a), ...listFeeders(unfinishedMatches, b)];
    const chainLength = getAt(chainLengths, node.index);
    for (const { index } of feeders) {
      chainLengths[index] = Math.max(getAt(chainLengths, index), chainLength + 1);
    }
    fixtures.push({
      id: node.id,
      round: node.round,
      entryAIds: listSlotEntryIds(a),
      entryBIds: listSlotEntryIds(b),
      prerequisiteIds: feeders.map((feeder) => feeder.id),
      chainLength: node.stage.kind === 'group' ? GROUP_CHAIN_LENGTH : chainLength,
      durationMin: getDurationMinutes(tournament, node),
    });
  }
  return fixtures.reverse();
});

function listFeeders(unfinishedMatches: DrawMatch[], slot: Slot): MatchNode[] {
  if (slot.kind === 'winner' || slot.kind === 'loser') return [slot.node];
  if (slot.kind !== 'groupRank') return [];
  const stageId = getGroupStage(slot.groupIndex).id;
  return unfinishedMatches.filter(({ node }) => node.stage.id === stageId).map(({ node }) => node);
}

export function getNodeFormat({ config }: Tournament, { stage }: MatchNode): MatchFormat {
  return (
    (stage.kind === 'consolation' ? config.consolationMatchFormat : undefined) ?? config.matchFormat
  );
}

function getDurationMinutes(tournament: Tournament, node: MatchNode): number {
  const format = getNodeFormat(tournament, node);
  const { matchFormat, timedMin } = tournament.config;
  return format === matchFormat ? tournament.avgMatchMin : getMatchMinutes(format, timedMin);
}

export function getDrawMatchDetails(
  tournament: Tournament,
  { node, a, b }: DrawMatch,
): MatchDetails {
  return {
    title: getMatchTitle(node),
    sideNames: { a: describeSlot(tournament, a), b: describeSlot(tournament, b) },
    format: getNodeFormat(tournament, node),
    allowDraw: node.stage.kind === 'group',
  };
}

export function getTournamentMatchDetails(tournament: Tournament, matchId: string): MatchDetails {
  const match = findDrawMatch(tournament, matchId);
  if (!match)
    throw new RangeError(`tournament "${tournament.id}" has no match with the id "${matchId}"`);
  return getDrawMatchDetails(tournament, match);
}
