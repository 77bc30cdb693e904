import type { ReactElement } from 'react';

import { getEntryName, QUALIFIERS_PER_GROUP, type GroupTable, type Tournament } from '../../rules';
import { Page, Section } from '../kit';
import { StandingsTable, type TableZone } from '../standings/StandingsTable';
import { MatchCard } from './MatchCard';
import { createMatchCardModel } from './matchCardModel';

const QUALIFYING_ZONE: TableZone = {
  label: 'In a qualifying place',
  icon: 'arrow-forward',
  tone: 'primary',
};

interface GroupStandingsProps {
  tournament: Tournament;
  table: GroupTable;
}

export function GroupStandings({ tournament, table }: GroupStandingsProps): ReactElement {
  const hasQualifiers =
    tournament.config.format === 'rr_groups_finals' && table.matches.some((match) => match.score);
  const rows = [...table.rows, ...table.withdrawnRows].map((row, index) => {
    const isWithdrawn = index >= table.rows.length;
    return {
      row,
      name: getEntryName(tournament, row.entryId),
      position: index + 1,
      zone:
        hasQualifiers && index < QUALIFIERS_PER_GROUP && !isWithdrawn ? QUALIFYING_ZONE : undefined,
      note: isWithdrawn ? 'Withdrew' : undefined,
    };
  });
  return <StandingsTable rows={rows} sport={tournament.sport} />;
}

interface GroupViewProps extends GroupStandingsProps {
  highlightedId?: string;
  onOpenMatch: (matchId: string) => void;
}

export function GroupView({
  tournament,
  table,
  highlightedId,
  onOpenMatch,
}: GroupViewProps): ReactElement {
  return (
    <Page>
      <GroupStandings tournament={tournament} table={table} />
      <Section title="Matches" icon="tennisball">
        {table.matches.map((match) => (
          <MatchCard
            key={match.node.id}
            model={createMatchCardModel(tournament, match, highlightedId)}
            onPress={onOpenMatch}
          />
        ))}
      </Section>
    </Page>
  );
}
