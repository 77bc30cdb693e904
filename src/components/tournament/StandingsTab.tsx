import type { ReactElement } from 'react';

import {
  getEntryName,
  listChampions,
  listGroupTables,
  listStandings,
  type GroupTable,
  type Standing,
  type Tournament,
} from '../../rules';
import { GroupStandings } from '../draw/GroupView';
import { Hero, ListCard, ListPage, ListRow, RankBadge, Section } from '../kit';

export function StandingsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const [firstChampion, ...otherChampions] = listChampions(tournament);
  const standings = listStandings(tournament);
  const groupTables = listGroupTables(tournament);

  function renderStanding({ entryId, position, description }: Standing): ReactElement {
    return (
      <ListRow
        key={entryId}
        leading={<RankBadge rank={position} highlighted={position === 1} />}
        title={getEntryName(tournament, entryId)}
        description={description}
      />
    );
  }

  function renderGroup(table: GroupTable): ReactElement {
    return (
      <Section title={table.stage.name} icon="grid">
        <GroupStandings tournament={tournament} table={table} />
      </Section>
    );
  }

  const champions = firstChampion && (
    <>
      <Hero
        icon="trophy"
        label={firstChampion.title}
        title={getEntryName(tournament, firstChampion.entryId)}
      />
      {/* A compass ranks everyone, so its standings already name each direction's winner. */}
      {otherChampions.length > 0 && tournament.config.format !== 'compass' && (
        <ListCard>
          {otherChampions.map(({ title, entryId }) => (
            <ListRow
              key={title}
              icon="medal"
              title={getEntryName(tournament, entryId)}
              description={title}
            />
          ))}
        </ListCard>
      )}
    </>
  );

  if (groupTables.length === 0) {
    const header = (
      <>
        {champions}
        <Section title="How far everyone got" icon="podium" />
      </>
    );
    return (
      <ListPage
        joined
        items={standings}
        getKey={({ entryId }) => entryId}
        header={header}
        renderItem={renderStanding}
      />
    );
  }

  const header = (champions || standings.length > 0) && (
    <>
      {champions}
      {standings.length > 0 && (
        <Section title="Finals" icon="podium">
          <ListCard>{standings.map(renderStanding)}</ListCard>
        </Section>
      )}
    </>
  );
  return (
    <ListPage
      items={groupTables}
      getKey={({ stage }) => stage.id}
      initialNumToRender={3}
      header={header}
      renderItem={renderGroup}
    />
  );
}
