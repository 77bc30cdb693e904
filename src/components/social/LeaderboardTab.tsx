import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  describeLeaders,
  formatCount,
  formatList,
  formatMeasures,
  getEntryNoun,
  getLeaderboard,
  type LeaderboardRow,
  type RankBy,
  type Social,
} from '../../rules';
import { Column, Hero, ListPage, ListRow, RankBadge, Text } from '../kit';
import { RankByField } from './RankByField';

const MAX_NAMED_LEADERS = 3;

interface LeaderboardTabProps {
  social: Social;
  rankBy: RankBy;
  onChangeRankBy: (rankBy: RankBy) => void;
}

export function LeaderboardTab({
  social,
  rankBy,
  onChangeRankBy,
}: LeaderboardTabProps): ReactElement {
  const leaderboard = getLeaderboard(social, rankBy);
  const leaders = describeLeaders(social, leaderboard);

  function renderRow(row: LeaderboardRow): ReactElement {
    const measures = formatMeasures(row, social.sport);
    return (
      <Column testID="leaderboard-row" accessible>
        <ListRow
          leading={<RankBadge rank={row.position} highlighted={row.position === 1} />}
          title={row.name}
          description={`Played ${row.played}${row.drawn > 0 ? ` · Drew ${row.drawn}` : ''}`}
          trailing={
            <Column gap="none" style={styles.measures}>
              <Text weight="bold" tabular>
                {measures[rankBy]}
              </Text>
              <Text variant="caption" color="textMuted" tabular>
                {measures[rankBy === 'wins' ? 'games' : 'wins']}
              </Text>
            </Column>
          }
        />
      </Column>
    );
  }

  return (
    <ListPage
      joined
      items={leaderboard}
      getKey={(row) => row.entryId}
      renderItem={renderRow}
      header={
        <>
          {leaders && (
            <Hero
              icon="trophy"
              label={leaders.title}
              title={
                leaders.names.length <= MAX_NAMED_LEADERS
                  ? formatList(leaders.names)
                  : `${formatCount(leaders.names.length, getEntryNoun(social))} are level`
              }
            />
          )}
          <RankByField sport={social.sport} value={rankBy} onChange={onChangeRankBy} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ measures: { alignItems: 'flex-end' } });
