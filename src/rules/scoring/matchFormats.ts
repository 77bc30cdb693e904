// The table of match formats, which drives validation, score entry and default durations.
import type { MatchFormat, Sport } from '../model';

export interface SetRule {
  kind: 'set' | 'game' | 'matchTiebreak';
  /** The score that wins when two clear. */
  target: number;
  /** The score that wins through a tiebreak. Absent when play continues until two clear. */
  cap?: number;
}

export interface MatchFormatRules {
  label: string;
  description: string;
  sports: Sport[];
  defaultMinutes: number;
  setsToWin: number;
  /** The rule for each possible set. Empty for a timed match, which takes any one score. */
  setRules: SetRule[];
}

const STANDARD_SET: SetRule = { kind: 'set', target: 6, cap: 7 };
const FAST4_SET: SetRule = { kind: 'set', target: 4, cap: 4 };
const MATCH_TIEBREAK: SetRule = { kind: 'matchTiebreak', target: 10 };
const GAME_TO_11: SetRule = { kind: 'game', target: 11 };

export const MATCH_FORMATS: Record<MatchFormat, MatchFormatRules> = {
  bo3: {
    label: 'Best of three',
    description: 'Best of three sets, with a tiebreak at 6–6.',
    sports: ['tennis', 'padel'],
    defaultMinutes: 90,
    setsToWin: 2,
    setRules: [STANDARD_SET, STANDARD_SET, STANDARD_SET],
  },
  bo3_mtb: {
    label: 'Match tiebreak',
    description: 'Two sets, then a match tiebreak to 10 if needed.',
    sports: ['tennis', 'padel'],
    defaultMinutes: 70,
    setsToWin: 2,
    setRules: [STANDARD_SET, STANDARD_SET, MATCH_TIEBREAK],
  },
  fast4: {
    label: 'FAST4',
    description: 'Best of three sets to 4, with a tiebreak at 3–3.',
    sports: ['tennis', 'padel'],
    defaultMinutes: 45,
    setsToWin: 2,
    setRules: [FAST4_SET, FAST4_SET, FAST4_SET],
  },
  one_set: {
    label: 'One set',
    description: 'One set, with a tiebreak at 6–6.',
    sports: ['tennis', 'padel'],
    defaultMinutes: 35,
    setsToWin: 1,
    setRules: [STANDARD_SET],
  },
  bo3_11: {
    label: 'Best of three to 11',
    description: 'Best of three games to 11 points, two clear.',
    sports: ['pickleball'],
    defaultMinutes: 40,
    setsToWin: 2,
    setRules: [GAME_TO_11, GAME_TO_11, GAME_TO_11],
  },
  game_21: defineSingleGame(21, 30),
  game_15: defineSingleGame(15, 20),
  game_11: defineSingleGame(11, 15),
  timed: {
    label: 'Timed',
    description: 'Play until time is called. Any score counts.',
    sports: ['tennis', 'padel', 'pickleball'],
    defaultMinutes: 20,
    setsToWin: 1,
    setRules: [],
  },
};

function defineSingleGame(target: number, defaultMinutes: number): MatchFormatRules {
  return {
    label: `Game to ${target}`,
    description: `One game to ${target} points, two clear.`,
    sports: ['pickleball'],
    defaultMinutes,
    setsToWin: 1,
    setRules: [{ kind: 'game', target }],
  };
}

/** The formats that suit `sport`, longest first, with timed last. */
export function listMatchFormats(sport: Sport): MatchFormat[] {
  const formats = Object.keys(MATCH_FORMATS) as MatchFormat[];
  return formats.filter((format) => MATCH_FORMATS[format].sports.includes(sport));
}

export function getMatchMinutes(format: MatchFormat, timedMin?: number): number {
  return (format === 'timed' ? timedMin : undefined) ?? MATCH_FORMATS[format].defaultMinutes;
}

/** "Set 2", "Game 1", "Match tiebreak", or "Score" for a timed match. */
export function getSetLabel(format: MatchFormat, setIndex: number): string {
  const rule = MATCH_FORMATS[format].setRules[setIndex];
  if (!rule) return 'Score';
  if (rule.kind === 'matchTiebreak') return 'Match tiebreak';
  return `${rule.kind === 'set' ? 'Set' : 'Game'} ${setIndex + 1}`;
}

/** What a sport calls its sets and games. A pickleball game counts as a set, its points as games. */
export function getScoreUnits(sport: Sport): { sets: string; games: string } {
  return sport === 'pickleball'
    ? { sets: 'games', games: 'points' }
    : { sets: 'sets', games: 'games' };
}
