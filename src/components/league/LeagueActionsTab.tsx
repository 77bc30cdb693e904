import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  closeLeague,
  describeLeagueRules,
  formatDate,
  getBoxFixture,
  getLatestPeriod,
  MEMBER_NOUNS,
  parseFixtureId,
  type League,
} from '../../rules';
import { DeleteEventRow } from '../events/DeleteEventRow';
import { UndoCard } from '../events/UndoCard';
import { Card, ListCard, ListRow, Page, Section, Text } from '../kit';
import { NameListSheet } from '../players/NameListSheet';
import { BoxScoreSheet } from './boxes/BoxScoreSheet';
import { LeagueDetailsSheet } from './LeagueDetailsSheet';
import { openReview } from './leagueRoutes';
import { AddMemberSheet } from './members/AddMemberSheet';
import { listRankedMembers } from './members/memberItems';
import { MoveMemberSheet } from './members/MoveMemberSheet';
import { PeriodShareSection } from './PeriodShareSection';

export function LeagueActionsTab({ league }: { league: League }): ReactElement {
  const runCommand = useCommand(league);
  const openSheet = useOpenSheet();
  const period = getLatestPeriod(league);
  const noun = MEMBER_NOUNS[league.config.discipline];
  const isLive = league.status === 'live';

  function openResult(matchId: string): void {
    const fixture = getBoxFixture(league, parseFixtureId(matchId));
    openSheet(<BoxScoreSheet league={league} fixture={fixture} />);
  }

  function startMove(): void {
    openSheet(
      <NameListSheet
        title="Who is moving?"
        items={listRankedMembers(league)}
        onSelect={({ id, table }) =>
          openSheet(<MoveMemberSheet league={league} entryId={id} box={table.box} />)
        }
      />,
    );
  }

  return (
    <Page>
      {league.status !== 'locked' && <UndoCard eventId={league.id} onOpenResult={openResult} />}
      {isLive && (
        <Section title="This period" icon="calendar">
          <ListCard>
            <ListRow
              icon="play-forward-outline"
              title="Start next period"
              description="Review who goes up and down first"
              onPress={() => openReview(league)}
            />
            <ListRow
              icon="swap-vertical"
              title={`Move ${noun}`}
              description="To another box, or as a swap"
              onPress={startMove}
            />
            <ListRow
              icon="person-add-outline"
              title={`Add a ${noun}`}
              description="Now, or from the next period"
              onPress={() => openSheet(<AddMemberSheet league={league} />)}
            />
          </ListCard>
        </Section>
      )}
      <PeriodShareSection league={league} period={period} />
      <Section title="Rules" icon="book">
        <Card>
          {describeLeagueRules(league).map((rule) => (
            <Text key={rule} variant="small">
              {rule}
            </Text>
          ))}
        </Card>
      </Section>
      <Section title="League" icon="settings">
        <ListCard>
          {league.finishedAt === undefined && (
            <ListRow
              icon="create-outline"
              title="Name and end date"
              description={`This period ends on ${formatDate(period.end)}`}
              onPress={() => openSheet(<LeagueDetailsSheet league={league} />)}
            />
          )}
          {isLive && (
            <ListRow
              icon="flag-outline"
              title="Close league"
              description="Make this period the last"
              onPress={() => runCommand(closeLeague, undefined)}
            />
          )}
          <DeleteEventRow event={league} />
        </ListCard>
      </Section>
    </Page>
  );
}
