import type { ReactElement } from 'react';

import { useNow } from '../../../hooks/useNow';
import {
  countDaysLeft,
  describeFixtureProgress,
  describeTimeLeft,
  formatPeriodDates,
  getFixtureProgress,
  listBoxTables,
} from '../../../rules';
import { Button, Hero, ListPage } from '../../kit';
import { BackupSuggestion } from '../../settings/BackupSuggestion';
import { CorrectionOffer } from '../CorrectionOffer';
import { openBox, openReview } from '../leagueRoutes';
import type { PeriodView } from '../usePeriodView';
import { BoxCard } from './BoxCard';
import { Pyramid } from './Pyramid';
import { getTableZones } from './tableZones';

/** A period's progress, then its pyramid if it has one, then every box from the top down. */
export function BoxesTab({ league, period }: PeriodView): ReactElement {
  const now = useNow();
  const tables = listBoxTables(league, period);
  const zones = getTableZones({ league, period }, tables);
  const progress = getFixtureProgress(tables);
  const changeoverTime = league.periods.at(-2)?.closedAt;

  return (
    <ListPage
      items={tables}
      getKey={(table) => table.box.id}
      initialNumToRender={2}
      header={
        <>
          <Hero
            label={formatPeriodDates(period)}
            title={describeTimeLeft(period, now)}
            description={describeFixtureProgress(progress)}
            progress={progress.fraction}
          />
          <CorrectionOffer league={league} />
          {period.status === 'active' && changeoverTime !== undefined && (
            <BackupSuggestion since={changeoverTime} />
          )}
          {period.status === 'active' && (
            <Button
              label="Start next period"
              icon="play-forward-outline"
              variant={
                countDaysLeft(period, now) <= 0 || progress.fraction === 1 ? 'primary' : 'secondary'
              }
              onPress={() => openReview(league)}
            />
          )}
          {league.config.structure === 'pyramid' && (
            <Pyramid league={league} tables={tables} onPressBox={(box) => openBox(league, box)} />
          )}
        </>
      }
      renderItem={(table) => (
        <BoxCard
          league={league}
          table={table}
          zones={zones}
          onPress={() => openBox(league, table.box)}
        />
      )}
    />
  );
}
