// What a match card shows, as plain values, so that a card re-renders only when they change.
import {
  describeResult,
  describeSlot,
  formatPairing,
  formatTime,
  getById,
  getCourtName,
  getDrawMatchDetails,
  getEntryPlayers,
} from '../../rules';
import type { DrawMatch, DrawMatchStatus, Score, SetScore, Side, Tournament } from '../../rules';
import type { PillProps } from '../kit';

export interface SideModel {
  /** One name per player, or the one line that says where an undecided side comes from. */
  names: string[];
  isEntry: boolean;
  isWinner: boolean;
  isHighlighted: boolean;
  seed?: number;
  wildcard?: boolean;
  sets: { games: number; tiebreakPoints?: number; isWon: boolean }[];
}

export interface MatchCardModel {
  id: string;
  status: DrawMatchStatus;
  pill?: PillProps;
  sides: Record<Side, SideModel>;
  accessibilityLabel: string;
  isPressable: boolean;
}

export function createMatchCardModel(
  tournament: Tournament,
  match: DrawMatch,
  highlightedId?: string,
): MatchCardModel {
  const pill = getStatusPill(tournament, match);
  const details = getDrawMatchDetails(tournament, match);
  const summary = match.score
    ? describeResult(details.format, match.score, details.sideNames)
    : formatPairing(details);
  const hasBothEntries = match.a.kind === 'entry' && match.b.kind === 'entry';
  const isMovable = match.status === 'pending' && tournament.finishedAt === undefined;
  return {
    id: match.node.id,
    status: match.status,
    pill,
    sides: {
      a: createSideModel(tournament, match, 'a', highlightedId),
      b: createSideModel(tournament, match, 'b', highlightedId),
    },
    accessibilityLabel: `${details.title}: ${summary}${pill ? `. ${pill.label}` : ''}`,
    isPressable: tournament.status !== 'locked' && (hasBothEntries || isMovable),
  };
}

function createSideModel(
  tournament: Tournament,
  match: DrawMatch,
  side: Side,
  highlightedId?: string,
): SideModel {
  const slot = match[side];
  if (slot.kind !== 'entry') {
    return {
      names: [describeSlot(tournament, slot)],
      isEntry: false,
      isWinner: false,
      isHighlighted: false,
      sets: [],
    };
  }
  const { seed, wildcard } = getById(tournament.entries, slot.entryId);
  return {
    names: getEntryPlayers(tournament, slot.entryId).map((player) => player.name),
    isEntry: true,
    isWinner: match.score?.winner === side,
    isHighlighted: slot.entryId === highlightedId,
    seed,
    wildcard,
    sets: listSetCells(match.score?.sets ?? [], side),
  };
}

export function listSetCells(sets: SetScore[], side: Side): SideModel['sets'] {
  return sets.map((set) => {
    const isWon = set[side] > Math.min(set.a, set.b);
    return { games: set[side], isWon, tiebreakPoints: isWon ? undefined : set.tb };
  });
}

/** The pill for any result but an ordinary win. */
export function getResultPill({ status, winner }: Score): PillProps | undefined {
  if (status === 'done') return winner ? undefined : { label: 'Drawn', tone: 'neutral' };
  if (status === 'retired') return { label: 'Retired', tone: 'warning' };
  return { label: winner ? 'Walkover' : 'Neither turned up', tone: 'warning' };
}

function getStatusPill(
  tournament: Tournament,
  { node, status, score }: DrawMatch,
): PillProps | undefined {
  const record = tournament.matches[node.id];
  if (status === 'playing') {
    return {
      label: `Playing on ${getCourtName(tournament, record?.courtId)}`,
      tone: 'primary',
      icon: 'radio-button-on',
    };
  }
  if (score) return getResultPill(score);
  if (record?.scheduledAt !== undefined) {
    return {
      label: `${getCourtName(tournament, record.courtId)} at ${formatTime(record.scheduledAt)}`,
      tone: 'info',
      icon: 'time-outline',
    };
  }
  return status === 'ready' && tournament.status === 'live'
    ? { label: 'Ready', tone: 'info', icon: 'hourglass-outline' }
    : undefined;
}
