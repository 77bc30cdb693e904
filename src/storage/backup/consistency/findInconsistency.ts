// Checks what no single row shows: keys, references, and the tables that each kind of event needs.
import { groupBy, mapValues, omit } from 'es-toolkit';

import { listEntryIds, type EventKind, type Match } from '../../../rules';
import { TABLE_NAMES, type BackupRecords } from '../rowSchemas';
import { TABLE_LABELS } from '../tableLabels';
import { hasAllIds, hasDuplicates, type EventRecords, type EventTableName } from './eventRecords';
import { findLeagueInconsistency } from './league';
import { findSocialInconsistency } from './social';
import { findTournamentInconsistency } from './tournament';

type EventRow = BackupRecords['events'][number];

interface KindRules {
  /** The tables in which the event has at least one row. */
  requiredTables: EventTableName[];
  optionalTables: EventTableName[];
  findInconsistency(records: EventRecords): string | undefined;
}

const KIND_RULES: Record<EventKind, KindRules> = {
  tournament: {
    requiredTables: ['entries', 'courts', 'tournament_configs', 'draws'],
    optionalTables: ['matches'],
    findInconsistency: findTournamentInconsistency,
  },
  social: {
    requiredTables: ['entries', 'courts', 'social_configs'],
    optionalTables: ['matches', 'social_rounds', 'planned_rounds'],
    findInconsistency: findSocialInconsistency,
  },
  league: {
    requiredTables: ['entries', 'leagues', 'periods', 'boxes', 'review_options'],
    optionalTables: ['matches', 'box_moves', 'league_absences', 'review_edits'],
    findInconsistency: findLeagueInconsistency,
  },
};

/** Returns the first inconsistency as a clause in the organiser's words. */
export function findInconsistency(records: BackupRecords): string | undefined {
  const eventIds = new Set(records.events.map((event) => event.id));
  for (const tableName of TABLE_NAMES) {
    const keys: { eventId?: string; id?: string }[] = records[tableName];
    if (hasDuplicates(keys.map(({ eventId, id }) => `${eventId} ${id}`))) {
      return `one of its ${TABLE_LABELS[tableName]} is there twice`;
    }
    if (keys.some(({ eventId }) => eventId !== undefined && !eventIds.has(eventId))) {
      return `it has ${TABLE_LABELS[tableName]} for an event that is missing`;
    }
  }

  const playerIds = new Set(records.players.map((player) => player.id));
  const tablesByEventId = mapValues(omit(records, ['players', 'events']), (rows) =>
    groupBy<{ eventId: string }, string>(rows, (row) => row.eventId),
  );
  for (const event of records.events) {
    const eventRecords = mapValues(tablesByEventId, (rows) => rows[event.id] ?? []) as EventRecords;
    const inconsistency =
      findTableInconsistency(event, eventRecords) ??
      findCoreInconsistency(event, eventRecords, playerIds) ??
      KIND_RULES[event.kind].findInconsistency(eventRecords);
    if (inconsistency) return `in “${event.name}”, ${inconsistency}`;
  }
  return undefined;
}

function findTableInconsistency({ kind }: EventRow, records: EventRecords): string | undefined {
  const { requiredTables, optionalTables } = KIND_RULES[kind];
  const emptyTable = requiredTables.find((tableName) => records[tableName].length === 0);
  if (emptyTable) return `the ${TABLE_LABELS[emptyTable]} are missing`;

  const otherTables: Partial<EventRecords> = omit(records, [...requiredTables, ...optionalTables]);
  const hasOtherRows = Object.values(otherTables).some((rows) => rows.length > 0);
  return hasOtherRows ? 'some details belong to another kind of event' : undefined;
}

function findCoreInconsistency(
  event: EventRow,
  { entries, matches, courts }: EventRecords,
  playerIds: Set<string>,
): string | undefined {
  if (event.kind !== 'league' && !(event.startTime && event.finishTime && event.avgMatchMin)) {
    return 'the times of play are missing';
  }
  if (
    entries.some(
      (entry) => hasDuplicates(entry.playerIds) || entry.playerIds.some((id) => !playerIds.has(id)),
    )
  ) {
    return 'an entry’s player is missing';
  }
  if (!hasAllIds(entries, matches.flatMap(listEntryIds))) return 'a match’s entry is missing';

  const courtIds = matches.map((match) => match.courtId);
  if (!hasAllIds(courts, courtIds) || matches.some(lacksRequiredCourt))
    return 'a match’s court is missing';
  return matches.every(hasValidSides) ? undefined : 'a match does not have two sides';
}

/** Only a pending match may have an undecided side. */
function hasValidSides(match: Match): boolean {
  const hasBothSides = match.entryAIds.length > 0 && match.entryBIds.length > 0;
  return (hasBothSides || match.status === 'pending') && !hasDuplicates(listEntryIds(match));
}

/** A match that is playing or has been moved must have a court. */
function lacksRequiredCourt({ status, scheduledAt, courtId }: Match): boolean {
  const isMoved = status === 'pending' && scheduledAt !== undefined;
  return courtId === undefined && (status === 'playing' || isMoved);
}
