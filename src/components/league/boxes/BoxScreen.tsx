import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TONES } from '../../../constants/theme';
import {
  buildBoxText,
  describeLastMove,
  getAt,
  getEntryName,
  getPeriodName,
  getUnplayedHeading,
  listBoxTables,
  type BoxTable,
  type League,
} from '../../../rules';
import {
  Column,
  Deferred,
  Icon,
  IconButton,
  Loading,
  navigateBack,
  Notice,
  Page,
  Pill,
  Row,
  Screen,
  Section,
  TabStrip,
  Text,
} from '../../kit';
import { useShareText } from '../../share/useShareText';
import { StandingsTable, type StandingsRow, type TableZone } from '../../standings/StandingsTable';
import { CorrectionOffer } from '../CorrectionOffer';
import { openMember } from '../leagueRoutes';
import { PeriodLockBanner } from '../PeriodLockBanner';
import { usePeriodView, type PeriodView } from '../usePeriodView';
import { BoxGrid } from './BoxGrid';
import { FixtureList } from './FixtureList';
import { getTableZones, PROMOTION_ZONE, RELEGATION_ZONE } from './tableZones';

interface BoxScreenProps {
  league: League;
  periodId: string;
  boxId: string;
}

/** One box's table, grid and unplayed fixtures, with tabs for the period's other boxes. */
export function BoxScreen({ league, periodId, boxId }: BoxScreenProps): ReactElement {
  const shareText = useShareText();
  const view = usePeriodView(league, periodId);
  if (!view) {
    return (
      <Screen title={league.name} onBack={navigateBack}>
        <Loading />
      </Screen>
    );
  }

  const tables = listBoxTables(view.league, view.period);
  const table = tables.find(({ box }) => box.id === boxId) ?? getAt(tables, 0);
  const { box, unplayedFixtures } = table;
  return (
    <Screen
      title={box.name}
      subtitle={`${league.name} · ${getPeriodName(view.period.index)}`}
      onBack={navigateBack}
      actions={
        <IconButton
          icon="share-outline"
          label="Share this box"
          color="onChrome"
          onPress={() => shareText(buildBoxText(view.league, view.period, table))}
        />
      }
      headerAccessory={
        tables.length > 1 && (
          <TabStrip
            variant="header"
            label="Boxes"
            tabs={tables.map((other) => ({ value: other.box.id, label: other.box.name }))}
            value={box.id}
            onChange={(selectedId) => router.setParams({ boxId: selectedId })}
          />
        )
      }
    >
      <PeriodLockBanner {...view} />
      <Page key={box.id}>
        <CorrectionOffer league={league} />
        <BoxStandings {...view} table={table} zones={getTableZones(view, tables)} />
        <Section title="Grid" icon="grid">
          <BoxGrid {...view} table={table} />
        </Section>
        <Section
          title={getUnplayedHeading(view.period)}
          icon="tennisball"
          trailing={<Pill label={String(unplayedFixtures.length)} tone="neutral" />}
        >
          {unplayedFixtures.length > 0 ? (
            <Deferred>
              <FixtureList {...view} fixtures={unplayedFixtures} />
            </Deferred>
          ) : (
            <Notice tone="primary" message="Every fixture in this box has been played." />
          )}
        </Section>
      </Page>
    </Screen>
  );
}

interface BoxStandingsProps extends PeriodView {
  table: BoxTable;
  zones: Map<string, TableZone>;
}

function BoxStandings({ league, period, table, zones }: BoxStandingsProps): ReactElement {
  const rows: StandingsRow[] = [
    ...table.rows.map((row, index) => ({
      row,
      name: getEntryName(league, row.entryId),
      position: index + 1,
      zone: zones.get(row.entryId),
    })),
    ...table.formerRows.map((row) => ({
      row,
      name: getEntryName(league, row.entryId),
      note: describeLastMove(league, period, row.entryId),
    })),
  ];
  const legendZones = [PROMOTION_ZONE, RELEGATION_ZONE].filter((zone) =>
    rows.some((row) => row.zone === zone),
  );
  return (
    <Column>
      <StandingsTable
        rows={rows}
        sport={league.sport}
        onPressRow={(entryId) => openMember(league, period, entryId)}
      />
      <Row gap="md" wrap aria-hidden>
        {legendZones.map(({ label, icon, tone }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} size={14} color={TONES[tone].foreground} />
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
