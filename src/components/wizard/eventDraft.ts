// The wizard's state. It is stored as JSON, so that it survives a restart.

import { getMatchMinutes, MATCH_FORMATS } from '../../rules';
import type {
  Category,
  ClockTime,
  CommandContext,
  DayTimes,
  Discipline,
  EventKind,
  IsoDate,
  MatchFormat,
  Sport,
} from '../../rules';
import { getDefaultTimes } from './defaultTimes';
import { DEFAULT_LEAGUE_OPTIONS, type LeagueOptions } from './league/leagueOptions';
import { DEFAULT_SOCIAL_OPTIONS, type SocialOptions } from './social/socialOptions';
import { DEFAULT_TOURNAMENT_OPTIONS, type TournamentOptions } from './tournament/tournamentOptions';

export interface EventDraft {
  /** Becomes the event's id, which makes Create idempotent. */
  id: string;
  /** Seeds every lot, so that the preview and the created event agree. */
  randomSeed: number;
  stepIndex: number;
  kind: EventKind;
  sport: Sport;
  /** Blank for the default name. */
  name: string;
  discipline: Discipline;
  category: Category;
  matchFormat: MatchFormat;
  timedMin: number;
  /** In the order picked. */
  playerIds: string[];
  /** How the players who are not in `manualPairs` are paired for doubles. */
  pairing: 'strength' | 'order';
  manualPairs: string[][];
  courtNames: string[];
  date: IsoDate;
  startTime: ClockTime;
  finishTime: ClockTime;
  /** Absent for the match format's default. */
  avgMatchMin?: number;
  tournament: TournamentOptions;
  social: SocialOptions;
  league: LeagueOptions;
}

export type DraftChanges = Partial<EventDraft>;

/** A sheet's callback outlives the render that made it, so it must use the function form. */
export type UpdateDraft = (changes: DraftChanges | ((draft: EventDraft) => DraftChanges)) => void;

export function createEventDraft(
  sport: Sport,
  { now, random, createId }: CommandContext,
): EventDraft {
  return {
    id: createId(),
    randomSeed: Math.floor(random() * 2 ** 31),
    stepIndex: 0,
    name: '',
    timedMin: MATCH_FORMATS.timed.defaultMinutes,
    playerIds: [],
    pairing: 'strength',
    manualPairs: [],
    courtNames: ['Court 1', 'Court 2', 'Court 3', 'Court 4'],
    ...getKindDefaults('tournament', sport, now),
  };
}

type KindDefaults = Omit<
  EventDraft,
  | 'id'
  | 'randomSeed'
  | 'stepIndex'
  | 'name'
  | 'timedMin'
  | 'playerIds'
  | 'pairing'
  | 'manualPairs'
  | 'courtNames'
>;

/** The fields that start again when the kind changes. */
export function getKindDefaults(kind: EventKind, sport: Sport, now: number): KindDefaults {
  return {
    kind,
    sport,
    discipline: getDefaultDiscipline(kind, sport),
    category: 'open',
    matchFormat: getDefaultMatchFormat(kind, sport),
    avgMatchMin: undefined,
    ...getDefaultTimes(kind, now),
    tournament: DEFAULT_TOURNAMENT_OPTIONS,
    social: DEFAULT_SOCIAL_OPTIONS,
    league: DEFAULT_LEAGUE_OPTIONS,
  };
}

/** The changes for choosing `sport`. Choices that suit any sport are kept. */
export function selectSport(draft: EventDraft, sport: Sport): DraftChanges {
  const { kind, category, discipline } = draft;
  const isChosen = category === 'mixed' || discipline !== getDefaultDiscipline(kind, draft.sport);
  return {
    ...selectMatchFormat(draft, getDefaultMatchFormat(kind, sport)),
    sport,
    discipline: isChosen ? discipline : getDefaultDiscipline(kind, sport),
  };
}

function getDefaultDiscipline(kind: EventKind, sport: Sport): Discipline {
  return sport === 'padel' && kind !== 'social' ? 'doubles' : 'singles';
}

function getDefaultMatchFormat(kind: EventKind, sport: Sport): MatchFormat {
  if (kind === 'social') return 'timed';
  return sport === 'pickleball' ? 'bo3_11' : 'bo3_mtb';
}

export function getDraftTimes({
  startTime,
  finishTime,
  avgMatchMin,
  matchFormat,
  timedMin,
}: EventDraft): DayTimes {
  return {
    startTime,
    finishTime,
    avgMatchMin: avgMatchMin ?? getMatchMinutes(matchFormat, timedMin),
  };
}

/** The changes for choosing `matchFormat`, which resets what was chosen to suit the old format. */
export function selectMatchFormat(draft: EventDraft, matchFormat: MatchFormat): DraftChanges {
  return {
    matchFormat,
    avgMatchMin: undefined,
    tournament: { ...draft.tournament, consolationMatchFormat: undefined },
  };
}
