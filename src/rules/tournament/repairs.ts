// Changes to who is where that leave the rest of the draw as it is.
import { getAt, getById } from '../common';
import { getOpposingLineIndex, includesEntry, isNoShow, resolveDraw } from '../draws';
import { validateNewEntry } from '../entries';
import { deleteEntry, formatPlayerNames, getEntryName, insertEntry } from '../events';
import { createRefusal, type Command, type Player, type Refusal, type Tournament } from '../model';
import { completeChange, hasStarted } from './completeChange';
import { listPositions, setPosition } from './drawPositions';

/** The entry at `position` or, if that is a bye, the entry that holds the bye. */
export function getPositionOwnerId({ draw }: Tournament, position: number): string {
  const ownerId =
    getAt(listPositions(draw), position) ?? draw.lines[getOpposingLineIndex(position)];
  if (!ownerId) throw new RangeError(`position ${position} and its opposing line are both byes`);
  return ownerId;
}

/** Returns the refusal for a position whose entry, or bye-holder, has started a match. */
export function validateUnstarted(tournament: Tournament, position: number): Refusal | undefined {
  const ownerId = getPositionOwnerId(tournament, position);
  if (!resolveDraw(tournament).some((match) => hasStarted(match) && includesEntry(match, ownerId)))
    return undefined;
  return createRefusal(
    'already_started',
    `${getEntryName(tournament, ownerId)} has already started a match.`,
  );
}

/** Whether the entry has a result from play. A walkover before play does not count. */
export function hasPlayed(tournament: Tournament, entryId: string): boolean {
  return resolveDraw(tournament).some(
    (match) => match.score && !isNoShow(match) && includesEntry(match, entryId),
  );
}

export function describePosition(tournament: Tournament, position: number): string {
  const name = getEntryName(tournament, getPositionOwnerId(tournament, position));
  return tournament.draw.lines[position] === null ? `the bye beside ${name}` : name;
}

function validateFillable(tournament: Tournament, lineIndex: number): Refusal | undefined {
  if (tournament.draw.lines[lineIndex] !== null)
    return createRefusal('not_a_bye', 'That line is not a bye.');
  const holderId = getPositionOwnerId(tournament, lineIndex);
  return getById(tournament.entries, holderId).withdrawn
    ? createRefusal(
        'holder_withdrawn',
        `${getEntryName(tournament, holderId)} has withdrawn. Substitute them instead.`,
      )
    : validateUnstarted(tournament, lineIndex);
}

/** The byes that can still be filled. Those of unseeded entries come first, and seed 1's last. */
export function listFillableByes(tournament: Tournament): number[] {
  const { lines } = tournament.draw;
  const getHolderSeed = (lineIndex: number): number =>
    getById(tournament.entries, getPositionOwnerId(tournament, lineIndex)).seed ?? lines.length;
  return [...lines.keys()]
    .filter((lineIndex) => !validateFillable(tournament, lineIndex))
    .sort((first, second) => getHolderSeed(second) - getHolderSeed(first));
}

export function validateTournamentEntry(
  tournament: Tournament,
  players: Player[],
): Refusal | undefined {
  return validateNewEntry(
    tournament,
    players,
    tournament.config.discipline,
    tournament.config.category,
  );
}

export const swapPositions: Command<Tournament, { first: number; second: number }> = (
  tournament,
  { first, second },
  { now },
) => {
  const refusal = validateUnstarted(tournament, first) ?? validateUnstarted(tournament, second);
  if (refusal) return refusal;

  const positions = listPositions(tournament.draw);
  const draw = setPosition(
    setPosition(tournament.draw, first, getAt(positions, second)),
    second,
    getAt(positions, first),
  );
  if (
    draw.lines.some(
      (line, index) => line === null && draw.lines[getOpposingLineIndex(index)] === null,
    )
  ) {
    return createRefusal(
      'bye_meets_bye',
      'That swap would leave a bye facing a bye. Choose another line.',
    );
  }
  const description = `Swapped ${describePosition(tournament, first)} and ${describePosition(tournament, second)}`;
  return completeChange(
    tournament,
    { ...tournament, draw },
    { type: 'swap_positions', description },
    now,
  );
};

/** Replaces an entry that has not played. The substitute is unseeded, and may keep one partner. */
export const substituteEntry: Command<Tournament, { entryId: string; players: Player[] }> = (
  tournament,
  { entryId, players },
  { now, createId },
) => {
  const name = getEntryName(tournament, entryId);
  if (hasPlayed(tournament, entryId)) {
    return createRefusal(
      'already_played',
      `${name} has already played, so cannot be substituted. Withdraw them instead.`,
    );
  }
  const remaining = deleteEntry(tournament, entryId);
  const refusal = validateTournamentEntry(remaining, players);
  if (refusal) return refusal;

  const edited = insertAtPosition(
    remaining,
    listPositions(tournament.draw).indexOf(entryId),
    createId(),
    players,
  );
  const description = `Substituted ${formatPlayerNames(players)} for ${name}`;
  return completeChange(tournament, edited, { type: 'substitute_entry', description }, now);
};

export const fillBye: Command<Tournament, { lineIndex: number; players: Player[] }> = (
  tournament,
  { lineIndex, players },
  { now, createId },
) => {
  const refusal =
    validateFillable(tournament, lineIndex) ?? validateTournamentEntry(tournament, players);
  if (refusal) return refusal;

  const edited = insertAtPosition(tournament, lineIndex, createId(), players);
  const description = `Gave ${formatPlayerNames(players)} ${describePosition(tournament, lineIndex)}`;
  return completeChange(tournament, edited, { type: 'fill_bye', description }, now);
};

function insertAtPosition(
  tournament: Tournament,
  position: number,
  entryId: string,
  players: Player[],
): Tournament {
  return {
    ...insertEntry(tournament, entryId, players),
    draw: setPosition(tournament.draw, position, entryId),
  };
}
