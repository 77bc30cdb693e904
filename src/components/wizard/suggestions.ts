import {
  getMatchMinutes,
  listMatchFormats,
  MATCH_FORMATS,
  MAX_COURT_COUNT,
  MIN_MATCH_MINUTES,
  type Feasibility,
} from '../../rules';
import { resizeCourtNames } from './CourtsStep';
import { getDraftTimes, selectMatchFormat, type EventDraft } from './eventDraft';
import type { Suggestion } from './wizardFlow';

const TIMED_STEP_MINUTES = 5;

export type CheckDraft = (draft: EventDraft) => Feasibility;

/** The ways to shorten any day: a shorter match format, timed matches or another court. */
export function listCommonSuggestions(draft: EventDraft, checkDraft: CheckDraft): Suggestion[] {
  return [
    suggestShorterFormat(draft, checkDraft),
    suggestTimedMatches(draft),
    suggestCourt(draft),
  ].filter((suggestion) => suggestion !== undefined);
}

/** The longest shorter format that fits or, if none does, the shortest. */
function suggestShorterFormat(draft: EventDraft, checkDraft: CheckDraft): Suggestion | undefined {
  const suggestions = listMatchFormats(draft.sport)
    .filter((format) => format !== 'timed' && format !== draft.matchFormat)
    .filter((format) => getMatchMinutes(format) < getDraftTimes(draft).avgMatchMin)
    .map((format) => ({
      label: `Shorter matches: ${MATCH_FORMATS[format].label}`,
      changes: selectMatchFormat(draft, format),
    }));
  return (
    suggestions.find(({ changes }) => !checkDraft({ ...draft, ...changes }).failedTest) ??
    suggestions.at(-1)
  );
}

function suggestTimedMatches(draft: EventDraft): Suggestion | undefined {
  const timedMin = Math.min(draft.timedMin, getDraftTimes(draft).avgMatchMin - TIMED_STEP_MINUTES);
  if (timedMin < MIN_MATCH_MINUTES) return undefined;
  return {
    label: `Timed matches of ${timedMin} minutes`,
    changes: { ...selectMatchFormat(draft, 'timed'), timedMin },
  };
}

function suggestCourt({ courtNames }: EventDraft): Suggestion | undefined {
  if (courtNames.length >= MAX_COURT_COUNT) return undefined;
  return {
    label: 'Add a court',
    changes: { courtNames: resizeCourtNames(courtNames, courtNames.length + 1) },
  };
}
