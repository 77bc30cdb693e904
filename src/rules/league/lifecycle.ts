// Starting periods, editing the league's details and closing it.
import { sumBy } from 'es-toolkit';

import { formatCount, getNameError, normalizeName, toIsoDate } from '../common';
import { CORRECTION_WINDOW_HOURS } from '../events';
import { createRefusal } from '../model';
import type { Command, IsoDate, League, Period, Timestamp } from '../model';
import { listBoxTables } from './boxTable';
import { toAppliedExchanges } from './exchanges';
import { deleteReviewEdits } from './members';
import { recordMoves } from './moves';
import {
  getLatestPeriod,
  getPeriodEnd,
  getPeriodId,
  getPeriodName,
  replacePeriod,
  type PeriodDates,
} from './periods';
import { proposeChangeover, type Changeover } from './proposeChangeover';
import { LEAGUE_CLOSED, NO_ACTIVE_PERIOD } from './refusals';

/** The first period starts on the date chosen for it, and each later one on the day it is started. */
export function getNextPeriodDates(league: League, now: Timestamp): PeriodDates {
  const period = getLatestPeriod(league);
  const start = league.status === 'draft' ? period.start : getClosingDate(period, now);
  const { end } = league.reviewOptions;
  const isEndValid = end !== undefined && end >= start;
  const defaultEnd =
    league.status === 'draft' ? period.end : getPeriodEnd(start, league.config.periodDays);
  return { start, end: isEndValid ? end : defaultEnd };
}

/** Today, or the period's first day if that is still to come. */
function getClosingDate({ start }: Period, now: Timestamp): IsoDate {
  const today = toIsoDate(now);
  return today > start ? today : start;
}

function closePeriod(period: Period, now: Timestamp): Period {
  const closingDate = getClosingDate(period, now);
  const end = closingDate < period.end ? closingDate : period.end;
  return { ...period, end, status: 'closed', closedAt: now };
}

/** Confirms the review: closes the current period, if any, and starts one with the proposed boxes. */
export const startNextPeriod: Command<League, undefined> = (league, _input, { now }) => {
  if (league.finishedAt !== undefined) return LEAGUE_CLOSED;
  const changeover = proposeChangeover(league);
  if (changeover.refusal) return changeover.refusal;

  const index = changeover.periodIndex;
  const dates = getNextPeriodDates(league, now);
  const period: Period = { id: getPeriodId(index), index, ...dates, status: 'active' };
  const started =
    league.status === 'draft'
      ? startFirstPeriod(league, changeover, period)
      : appendPeriod(league, changeover, period, now);
  return {
    ok: true,
    event: { ...started, status: 'live', reviewEdits: {}, reviewOptions: { evenOut: false } },
    action: { type: 'start_period', description: `Started ${getPeriodName(index).toLowerCase()}` },
    notice: `${getPeriodName(index)} has started.`,
  };
};

/** Nobody has played yet, so only those who drop out before the start have a move to record. */
function startFirstPeriod(league: League, { boxes, moves }: Changeover, period: Period): League {
  const departures = moves.filter((move) => move.toBoxId === undefined);
  return { ...recordMoves(league, period.id, departures), periods: [period], boxes };
}

function appendPeriod(
  league: League,
  { boxes, moves, exchanges }: Changeover,
  period: Period,
  now: Timestamp,
): League {
  const closedPeriod = {
    ...closePeriod(getLatestPeriod(league), now),
    appliedExchanges: toAppliedExchanges(exchanges),
  };
  return {
    ...recordMoves(league, period.id, moves),
    periods: [...league.periods.slice(0, -1), closedPeriod, period],
    boxes: [...league.boxes, ...boxes],
  };
}

export interface LeagueDetails {
  name: string;
  /** The last day of the latest period. */
  end: IsoDate;
}

export const editLeagueDetails: Command<League, LeagueDetails> = (league, details) => {
  const name = normalizeName(details.name);
  const period = { ...getLatestPeriod(league), end: details.end };
  const dateError = period.end < period.start ? 'A period cannot end before it starts.' : undefined;
  const error = getNameError(name) ?? dateError;
  if (error) return createRefusal('invalid_details', error);
  return {
    ok: true,
    event: { ...replacePeriod(league, period), name },
    action: {
      type: 'edit_details',
      description: name === league.name ? 'Changed the end date' : 'Edited the league’s details',
    },
  };
};

/** Closes the last period with no changeover, which starts the event's correction window. */
export const closeLeague: Command<League, undefined> = (league, _input, { now }) => {
  if (league.status !== 'live') return NO_ACTIVE_PERIOD;
  const unplayedCount = sumBy(listBoxTables(league), (table) => table.unplayedFixtures.length);
  const closed = replacePeriod(league, closePeriod(getLatestPeriod(league), now));
  return {
    ok: true,
    event: {
      ...deleteReviewEdits(closed, Object.keys(league.reviewEdits)),
      status: 'finished',
      finishedAt: now,
    },
    action: { type: 'close_event', description: 'Closed the league' },
    warning: {
      title: 'Close the league?',
      message: 'This period becomes the last, and nobody goes up or down. Every table is kept.',
      details: unplayedCount > 0 ? [`Voids ${formatCount(unplayedCount, 'unplayed fixture')}`] : [],
      confirmLabel: 'Close league',
    },
    notice: `League closed. Results can be corrected for ${CORRECTION_WINDOW_HOURS} hours.`,
  };
};
