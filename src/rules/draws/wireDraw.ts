import { getAt, memoizeByIdentity } from '../common';
import type { Draw, Tournament, TournamentConfig, TournamentFormat } from '../model';
import { hasGroups } from './tournamentFormats';
import { appendCompass } from './wireCompass';
import { appendFinals, appendGroup } from './wireGroups';
import { appendBracket, BYE, type MatchNode, type Source, type Stage } from './wiring';

const MAIN_STAGE: Stage = { id: 'main', name: 'Main', kind: 'main' };
export const CONSOLATION_STAGE: Stage = { id: 'cons', name: 'Consolation', kind: 'consolation' };

// A result changes neither the config nor the draw, so the wiring is reused for a whole event.
const getWiringCache = memoizeByIdentity(({ format }: TournamentConfig) =>
  memoizeByIdentity((draw: Draw) => wireDraw(format, draw)),
);

/** Lists every match of the tournament's draw in dependency order. */
export function getWiring({ config, draw }: Tournament): MatchNode[] {
  return getWiringCache(config)(draw);
}

export function wireDraw(format: TournamentFormat, draw: Draw): MatchNode[] {
  const nodes: MatchNode[] = [];
  const lines = draw.lines.map((entryId): Source => (entryId ? { kind: 'entry', entryId } : BYE));

  if (hasGroups(format)) {
    draw.groups.forEach((entryIds, groupIndex) => appendGroup(nodes, entryIds, groupIndex));
    if (format === 'rr_groups_finals') appendFinals(nodes, draw.groups.length);
  } else if (format === 'compass') {
    appendCompass(nodes, lines);
  } else {
    const firstRound = getAt(appendBracket(nodes, MAIN_STAGE, lines), 0);
    if (format === 'knockout_consolation') {
      appendBracket(
        nodes,
        CONSOLATION_STAGE,
        firstRound.map((node) => ({ kind: 'consolationLine', node })),
      );
    }
  }
  return nodes;
}
