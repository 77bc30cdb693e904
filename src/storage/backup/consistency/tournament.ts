import { isNotNil } from 'es-toolkit';

import {
  getAt,
  getDrawSize,
  hasGroups,
  MAX_TOURNAMENT_ENTRIES,
  validateEntryCount,
  wireDraw,
} from '../../../rules';
import type { Draw, TournamentFormat } from '../../../rules';
import { hasAllIds, isPermutationOfIds, type EventRecords } from './eventRecords';

export function findTournamentInconsistency(records: EventRecords): string | undefined {
  const { entries, matches } = records;
  const { format } = getAt(records.tournament_configs, 0);
  const draw = getAt(records.draws, 0);

  if (!isPermutationOfIds(entries, [...draw.lines.filter(isNotNil), ...draw.groups.flat()])) {
    return 'the draw does not match the entries';
  }
  if (entries.length > MAX_TOURNAMENT_ENTRIES || !hasValidShape(format, draw)) {
    return 'the draw is the wrong shape for its format';
  }
  const matchIds = matches.map((match) => match.id);
  return hasAllIds(wireDraw(format, draw), matchIds) ? undefined : 'a match is not in the draw';
}

function hasValidShape(format: TournamentFormat, { lines, groups }: Draw): boolean {
  if (hasGroups(format)) return lines.length === 0 && groups.every((group) => group.length > 1);
  return (
    groups.length === 0 &&
    lines.length === getDrawSize(lines.length) &&
    !validateEntryCount(format, lines.length)
  );
}
