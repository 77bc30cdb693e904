import { getById } from '../common';
import { getSideName } from '../events';
import { hasScore, type Social } from '../model';
import type { Fixture, MatchDetails } from '../schedule';

export function listSocialFixtures(social: Social): Fixture[] {
  const matches = Object.values(social.matches).filter((match) => !hasScore(match));
  return matches.map(({ id, round, entryAIds, entryBIds }) => ({
    id,
    round,
    entryAIds,
    entryBIds,
    prerequisiteIds: matches.filter((match) => match.round < round).map((match) => match.id),
    chainLength: social.config.rounds - round,
    durationMin: social.avgMatchMin,
  }));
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
