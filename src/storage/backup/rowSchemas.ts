// The schema of each table in a backup. The bounds are wide on purpose: they stop values that would
// crash or hang the app, and must never refuse a value that the app could have stored.
import { z } from 'zod';

import {
  CATEGORY_LABELS,
  DISCIPLINE_LABELS,
  GENDER_LABELS,
  getNameError,
  KIND_LABELS,
  MATCH_FORMATS,
  MAX_GROUP_SIZE,
  MAX_LEVEL,
  MAX_RATING,
  MIN_GROUP_SIZE,
  SPORT_LABELS,
  STATUS_LABELS,
  TOURNAMENT_FORMATS,
} from '../../rules';
import {
  clockTime,
  flag,
  id,
  createIntegerSchema,
  isoDate,
  decodeJson,
  createKeySchema,
  matchId,
  allowNull,
  text,
  timestamp,
} from './columnSchemas';

const count = createIntegerSchema(0, 9999);
const positiveCount = createIntegerSchema(1, 9999);
const idList = z.array(id).max(999);
const sideIds = z.array(id).max(2);
const matchFormat = createKeySchema(MATCH_FORMATS);
const points = z.number().min(-9999).max(9999);
const boxPosition = { level: createIntegerSchema(1, 999), slot: createIntegerSchema(0, 999) };

/** In an order that satisfies the immediate foreign keys. Column names are the keys in snake case. */
export const ROW_SCHEMAS = {
  players: z.object({
    id,
    name: text.refine((name) => !getNameError(name)),
    gender: createKeySchema(GENDER_LABELS),
    level: allowNull(createIntegerSchema(1, MAX_LEVEL)),
    rating: allowNull(z.number().min(0).max(MAX_RATING)),
    archived: flag,
    createdAt: timestamp,
  }),
  events: z.object({
    // The id is a route segment beside /events/new.
    id: id.refine((value) => value !== 'new'),
    kind: createKeySchema(KIND_LABELS),
    sport: createKeySchema(SPORT_LABELS),
    name: text,
    date: isoDate,
    status: createKeySchema(STATUS_LABELS),
    createdAt: timestamp,
    finishedAt: allowNull(timestamp),
    startTime: allowNull(clockTime),
    finishTime: allowNull(clockTime),
    avgMatchMin: allowNull(positiveCount),
  }),
  courts: z.object({ eventId: id, id, name: text, order: count, available: flag }),
  entries: z.object({
    eventId: id,
    id,
    playerIds: decodeJson(sideIds.min(1)),
    seed: allowNull(positiveCount),
    wildcard: flag,
    checkedIn: flag,
    withdrawn: flag,
    withdrawnAfterGroup: allowNull(flag),
    withdrawalMatchId: allowNull(matchId),
    arriveAt: allowNull(timestamp),
    leaveAt: allowNull(timestamp),
  }),
  matches: z.object({
    eventId: id,
    id: matchId,
    round: count,
    entryAIds: decodeJson(sideIds),
    entryBIds: decodeJson(sideIds),
    status: z.enum(['pending', 'playing', 'done', 'walkover', 'retired']),
    sets: decodeJson(z.array(z.object({ a: count, b: count, tb: count.optional() })).max(3)),
    winner: allowNull(z.enum(['a', 'b'])),
    automatic: allowNull(flag),
    courtId: allowNull(id),
    scheduledAt: allowNull(timestamp),
    startedAt: allowNull(timestamp),
    finishedAt: allowNull(timestamp),
    boxId: allowNull(id),
    updatedAt: timestamp,
  }),

  tournament_configs: z.object({
    eventId: id,
    format: createKeySchema(TOURNAMENT_FORMATS),
    discipline: createKeySchema(DISCIPLINE_LABELS),
    category: createKeySchema(CATEGORY_LABELS),
    matchFormat,
    timedMin: allowNull(positiveCount),
    groupSize: createIntegerSchema(MIN_GROUP_SIZE, MAX_GROUP_SIZE),
    firstMatchConsolation: flag,
    consolationMatchFormat: allowNull(matchFormat),
  }),
  draws: z.object({
    eventId: id,
    lines: decodeJson(z.array(id.nullable())),
    groups: decodeJson(z.array(idList)),
  }),

  social_configs: z.object({
    eventId: id,
    format: z.enum(['mixin', 'mixed', 'fixed', 'ladder']),
    rounds: createIntegerSchema(1, 999),
    rankBy: z.enum(['wins', 'games']),
    matchFormat,
  }),
  social_rounds: z.object({
    eventId: id,
    id,
    number: positiveCount,
    matchIds: decodeJson(idList),
    restingIds: decodeJson(idList),
  }),
  planned_rounds: z.object({
    eventId: id,
    id,
    number: positiveCount,
    matchups: decodeJson(
      z.array(z.object({ entryAIds: sideIds.min(1), entryBIds: sideIds.min(1) })),
    ),
    restingIds: decodeJson(idList),
  }),

  leagues: z.object({
    eventId: id,
    structure: z.enum(['boxes', 'pyramid']),
    discipline: createKeySchema(DISCIPLINE_LABELS),
    boxSize: createIntegerSchema(4, 8),
    moveCount: count,
    periodDays: positiveCount,
    matchFormat,
    timedMin: allowNull(positiveCount),
    points: decodeJson(
      z.object({
        win: points,
        draw: points,
        loss: points,
        walkoverLoss: points,
        perSet: points,
        perGame: points,
      }),
    ),
    minMatchCount: count,
  }),
  periods: z.object({
    eventId: id,
    id,
    index: count,
    start: isoDate,
    end: isoDate,
    status: z.enum(['review', 'active', 'closed', 'locked']),
    closedAt: allowNull(timestamp),
    appliedExchanges: allowNull(decodeJson(z.record(id, z.object(boxPosition)))),
  }),
  boxes: z.object({
    eventId: id,
    id,
    periodId: id,
    ...boxPosition,
    name: text,
    entryIds: decodeJson(idList),
  }),
  box_moves: z.object({
    eventId: id,
    id,
    periodId: id,
    order: count,
    entryId: id,
    kind: z.enum(['up', 'down', 'across', 'stayed', 'joined', 'returned', 'sat_out', 'left']),
    toBoxId: allowNull(id),
    reason: text,
  }),
  league_absences: z.object({ eventId: id, id, ...boxPosition }),
  review_options: z.object({ eventId: id, evenOut: flag, end: allowNull(isoDate) }),
  review_edits: z.object({
    eventId: id,
    id,
    kind: z.enum(['join', 'return', 'sit_out', 'leave', 'pin', 'move']),
    level: allowNull(boxPosition.level),
    slot: allowNull(boxPosition.slot),
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** The decoded rows of every table. */
export type BackupRecords = { [Name in TableName]: z.output<(typeof ROW_SCHEMAS)[Name]>[] };
