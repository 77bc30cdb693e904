import { compact } from 'es-toolkit';

import { formatCount, formatList } from '../common';
import type { League } from '../model';
import { getMatchMinutes, getScoreUnits, MATCH_FORMATS } from '../scoring';

/** The league's rules, one sentence each. */
export function describeLeagueRules({ config, sport }: League): string[] {
  const { matchFormat, timedMin, points, moveCount, minMatchCount } = config;
  const units = getScoreUnits(sport);
  const isTimed = matchFormat === 'timed';
  const pointsPhrases = compact([
    `${points.win} for a win`,
    isTimed && `${points.draw} for a draw`,
    `${points.loss} for a loss`,
    `${points.walkoverLoss} for giving a walkover`,
    points.perSet > 0 && `${points.perSet} each for ${units.sets} won`,
    points.perGame > 0 && `${points.perGame} each for ${units.games} won`,
  ]);
  return compact([
    MATCH_FORMATS[matchFormat].description,
    isTimed && `A match lasts ${formatCount(getMatchMinutes(matchFormat, timedMin), 'minute')}.`,
    `Points: ${formatList(pointsPhrases)}.`,
    `Ties go to head-to-head, then ${units.sets} %, then ${units.games} %, then starting order.`,
    `After each period, ${moveCount} up and ${moveCount} down between neighbouring boxes.`,
    minMatchCount > 0 &&
      `It takes ${formatCount(minMatchCount, 'match', 'matches')} played to go up.`,
  ]);
}
