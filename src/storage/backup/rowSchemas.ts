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
  integerBetween,
  isoDate,
  json,
  keyOf,
  matchId,
  nullable,
  text,
  timestamp,
} from './columnSchemas';

const count = integerBetween(0, 9999);
const positiveCount = integerBetween(1, 9999);
const idList = z.array(id).max(999);
const sideIds = z.array(id).max(2);
const matchFormat = keyOf(MATCH_FORMATS);
const points = z.number().min(-9999).max(9999);
const boxPosition = { level: integerBetween(1, 999), slot: integerBetween(0, 999) };

/** In an order that satisfies the immediate foreign keys. Column names are the keys in snake case. */
export const ROW_SCHEMAS = {
  players: z.object({
    id,
    name: text.refine((name) => !getNameError(name)),
    gender: keyOf(GENDER_LABELS),
    level: nullable(integerBetween(1, MAX_LEVEL)),
    rating: nullable(z.number().min(0).max(MAX_RATING)),
    archived: flag,
    createdAt: timestamp,
  }),
  events: z.object({
    // The id is a route segment beside /events/new.
    id: id.refine((value) => value !== 'new'),
    kind: keyOf(KIND_LABELS),
    sport: keyOf(SPORT_LABELS),
    name: text,
    date: isoDate,
    status: keyOf(STATUS_LABELS),
    createdAt: timestamp,
    finishedAt: nullable(timestamp),
    startTime: nullable(clockTime),
    finishTime: nullable(clockTime),
    avgMatchMin: nullable(positiveCount),
  }),
  courts: z.object({ eventId: id, id, name: text, order: count, available: flag }),
  entries: z.object({
    eventId: id,
    id,
    playerIds: json(sideIds.min(1)),
    seed: nullable(positiveCount),
    wildcard: flag,
    checkedIn: flag,
    withdrawn: flag,
    withdrawnAfterGroup: nullable(flag),
    arriveAt: nullable(timestamp),
    leaveAt: nullable(timestamp),
  }),
  matches: z.object({
    eventId: id,
    id: matchId,
    round: count,
    entryAIds: json(sideIds),
    entryBIds: json(sideIds),
    status: z.enum(['pending', 'playing', 'done', 'walkover', 'retired']),
    sets: json(z.array(z.object({ a: count, b: count, tb: count.optional() })).max(3)),
    winner: nullable(z.enum(['a', 'b'])),
    automatic: nullable(flag),
    courtId: nullable(id),
    scheduledAt: nullable(timestamp),
    startedAt: nullable(timestamp),
    finishedAt: nullable(timestamp),
    boxId: nullable(id),
    updatedAt: timestamp,
  }),

  tournament_configs: z.object({
    eventId: id,
    format: keyOf(TOURNAMENT_FORMATS),
    discipline: keyOf(DISCIPLINE_LABELS),
    category: keyOf(CATEGORY_LABELS),
    matchFormat,
    timedMin: nullable(positiveCount),
    groupSize: integerBetween(MIN_GROUP_SIZE, MAX_GROUP_SIZE),
    firstMatchConsolation: flag,
    consolationMatchFormat: nullable(matchFormat),
  }),
  draws: z.object({
    eventId: id,
    lines: json(z.array(id.nullable())),
    groups: json(z.array(idList)),
  }),

  social_configs: z.object({
    eventId: id,
    format: z.enum(['mixin', 'mixed', 'fixed', 'ladder']),
    rounds: integerBetween(1, 999),
    rankBy: z.enum(['wins', 'games']),
    matchFormat,
  }),
  social_rounds: z.object({
    eventId: id,
    id,
    number: positiveCount,
    matchIds: json(idList),
    restingIds: json(idList),
  }),
  planned_rounds: z.object({
    eventId: id,
    id,
    number: positiveCount,
    matchups: json(z.array(z.object({ entryAIds: sideIds.min(1), entryBIds: sideIds.min(1) }))),
    restingIds: json(idList),
  }),

  leagues: z.object({
    eventId: id,
    structure: z.enum(['boxes', 'pyramid']),
    discipline: keyOf(DISCIPLINE_LABELS),
    boxSize: integerBetween(4, 8),
    moveCount: count,
    periodDays: positiveCount,
    matchFormat,
    timedMin: nullable(positiveCount),
    points: json(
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
    closedAt: nullable(timestamp),
    appliedExchanges: nullable(json(z.record(id, z.object(boxPosition)))),
  }),
  boxes: z.object({
    eventId: id,
    id,
    periodId: id,
    ...boxPosition,
    name: text,
    entryIds: json(idList),
  }),
  box_moves: z.object({
    eventId: id,
    id,
    periodId: id,
    order: count,
    entryId: id,
    kind: z.enum(['up', 'down', 'across', 'stayed', 'joined', 'returned', 'sat_out', 'left']),
    toBoxId: nullable(id),
    reason: text,
  }),
  league_absences: z.object({ eventId: id, id, ...boxPosition }),
  review_options: z.object({ eventId: id, evenOut: flag, end: nullable(isoDate) }),
  review_edits: z.object({
    eventId: id,
    id,
    kind: z.enum(['join', 'return', 'sit_out', 'leave', 'pin', 'move']),
    level: nullable(boxPosition.level),
    slot: nullable(boxPosition.slot),
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** The decoded rows of every table. */
export type BackupRecords = { [Name in TableName]: z.output<(typeof ROW_SCHEMAS)[Name]>[] };
