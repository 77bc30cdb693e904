import { isNotNil, range, uniq } from 'es-toolkit';

import { getById, memoizeByIdentity } from '../common';
import { getSideName } from '../events';
import { hasScore, type Match, type Social } from '../model';
import { checkFeasibility, getCourtName, listEntryIds } from '../schedule';
import type { Feasibility, Fixture, MatchDetails } from '../schedule';
import { getAttendance } from './attendance';
import { listRoundMatches } from './rounds';

/** The generated matches without a score. Each waits for the previous match of its players and court. */
export const listSocialFixtures = memoizeByIdentity((social: Social): Fixture[] => {
  const fixtures: Fixture[] = [];
  const lastMatchIds = new Map<string, string>();
  for (const round of social.rounds) {
    const matches = listRoundMatches(social, round).filter((match) => !hasScore(match));
    for (const match of matches) {
      const previousIds = listResourceIds(match).map((resourceId) => lastMatchIds.get(resourceId));
      fixtures.push(createFixture(social, match, uniq(previousIds.filter(isNotNil))));
    }
    for (const match of matches) {
      for (const resourceId of listResourceIds(match)) lastMatchIds.set(resourceId, match.id);
    }
  }
  return fixtures;
});

/** The ids of the entries and the court that `match` occupies. */
function listResourceIds(match: Match): string[] {
  return [...listEntryIds(match), match.courtId].filter(isNotNil);
}

function createFixture(
  social: Social,
  { id, round, entryAIds, entryBIds }: Pick<Match, 'id' | 'round' | 'entryAIds' | 'entryBIds'>,
  prerequisiteIds: string[],
): Fixture {
  const chainLength = social.config.rounds - round;
  const durationMin = social.avgMatchMin;
  return { id, round, entryAIds, entryBIds, prerequisiteIds, chainLength, durationMin };
}

/** Checks whether every round fits the courts and times. It needs no generated round. */
export function checkSocialFeasibility(social: Social): Feasibility {
  const { matchCount } = getAttendance(social);
  const fixtures = range(1, social.config.rounds + 1).flatMap((round) =>
    range(matchCount).map((index) =>
      createFixture(
        social,
        { id: `${round}-${index}`, round, entryAIds: [], entryBIds: [] },
        round === 1 ? [] : [`${round - 1}-${index}`],
      ),
    ),
  );
  return checkFeasibility(social, fixtures);
}

export function getSocialMatchDetails(social: Social, matchId: string): MatchDetails {
  const { round, entryAIds, entryBIds } = getById(social.matches, matchId);
  return {
    title: `Round ${round}`,
    sideNames: { a: getSideName(social, entryAIds), b: getSideName(social, entryBIds) },
    format: social.config.matchFormat,
    allowDraw: social.config.format !== 'ladder',
  };
}

/** A match loses its court when it is sent back to the queue. */
export function describeMatchCourt(social: Social, { courtId }: Match): string {
  if (courtId !== undefined) return getCourtName(social, courtId);
  return social.finishedAt === undefined ? 'Any court' : 'No court';
}
