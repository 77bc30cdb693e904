import { listExchanges, type BoxTable } from '../../../rules';
import type { TableZone } from '../../standings/StandingsTable';
import { MOVE_STYLES } from '../moveStyles';
import type { PeriodView } from '../usePeriodView';

export const PROMOTION_ZONE: TableZone = { label: 'Promotion place', ...MOVE_STYLES.up };
export const RELEGATION_ZONE: TableZone = { label: 'Relegation place', ...MOVE_STYLES.down };

/** The promotion and relegation places by entry id. A draft and a league's last period have none. */
export function getTableZones(
  { league, period }: PeriodView,
  tables: BoxTable[],
): Map<string, TableZone> {
  const zones = new Map<string, TableZone>();
  if (period.status !== 'active' && !period.appliedExchanges) return zones;
  for (const { promotedIds, relegatedIds } of listExchanges(tables, league.config)) {
    for (const entryId of promotedIds) zones.set(entryId, PROMOTION_ZONE);
    for (const entryId of relegatedIds) zones.set(entryId, RELEGATION_ZONE);
  }
  return zones;
}
