import type { ReactElement } from 'react';

import { useOpenSheet } from '../../../contexts/SheetContext';
import { useNameSearch } from '../../../hooks/useNameSearch';
import {
  formatMemberCount,
  getLatestPeriod,
  indexById,
  listNamedEntries,
  MEMBER_NOUNS,
  type League,
  type ReviewEdit,
} from '../../../rules';
import { Button, Icon, ListPage, ListRow, Row, SearchField, Text } from '../../kit';
import { NoSearchResults } from '../../players/NoSearchResults';
import { openMember } from '../leagueRoutes';
import { AddMemberSheet } from './AddMemberSheet';
import { describeUnranked, listRankedMembers } from './memberItems';

const PLAN_NOTES: Partial<Record<ReviewEdit['kind'], string>> = {
  join: 'Joins next period',
  return: 'Back next period',
  sit_out: 'Sits out next period',
  leave: 'Leaving',
};

export function MembersTab({ league }: { league: League }): ReactElement {
  const openSheet = useOpenSheet();
  const { discipline } = league.config;
  const members = listNamedEntries(league).filter((entry) => !entry.withdrawn);
  const rankedMembers = indexById(listRankedMembers(league));
  const { query, setQuery, results } = useNameSearch(members);

  function describeMember(entryId: string): string {
    const edit = league.reviewEdits[entryId];
    const standing = rankedMembers[entryId]?.description ?? describeUnranked(league, entryId);
    return [standing, edit && PLAN_NOTES[edit.kind]].filter(Boolean).join(' · ');
  }

  return (
    <ListPage
      joined
      items={results}
      getKey={(member) => member.id}
      header={
        <>
          <SearchField label="Search by name" value={query} onChange={setQuery} />
          <Row>
            <Text color="textMuted" fill>
              {formatMemberCount(members.length, discipline)}
            </Text>
            {league.finishedAt === undefined && (
              <Button
                label={`Add a ${MEMBER_NOUNS[discipline]}`}
                icon="person-add-outline"
                variant="secondary"
                onPress={() => openSheet(<AddMemberSheet league={league} />)}
              />
            )}
          </Row>
        </>
      }
      empty={<NoSearchResults query={query} />}
      renderItem={({ id, name }) => (
        <ListRow
          title={name}
          description={describeMember(id)}
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
          onPress={() => openMember(league, getLatestPeriod(league), id)}
        />
      )}
    />
  );
}
