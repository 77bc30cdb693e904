import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TONES } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import {
  describeRank,
  formatCount,
  formatPeriodDates,
  getLatestPeriod,
  getPeriodName,
  type League,
  type PathStep,
} from '../../../rules';
import type { SqlConnection } from '../../../storage/database';
import { loadMemberPath } from '../../../storage/leagueRepository';
import { Button, Column, Icon, ListCard, Row, Section, Text } from '../../kit';
import { MOVE_STYLES } from '../moveStyles';
import { PathChart } from './PathChart';

const PAGE_SIZE = 12;

interface MemberPathProps {
  league: League;
  playerIds: string[];
}

/** A member's box and finish in each period, latest first, with the reason for every move. */
export function MemberPath({ league, playerIds }: MemberPathProps): ReactElement | null {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const steps = useDatabaseQuery(
    useCallback(
      (connection: SqlConnection) => loadMemberPath(connection, league, playerIds, limit),
      [league, playerIds, limit],
    ),
  );
  const hasEarlierPeriods = getLatestPeriod(league).index >= limit;
  if (!steps || (steps.length === 0 && !hasEarlierPeriods)) return null;

  return (
    <Section title="Path through the boxes" icon="trending-up">
      <PathChart steps={steps} />
      <ListCard>
        {[...steps].reverse().map((step) => (
          <PathRow key={step.period.id} step={step} />
        ))}
      </ListCard>
      {hasEarlierPeriods && (
        <Button
          label="Show earlier periods"
          variant="text"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function PathRow({ step: { period, standing, moves } }: { step: PathStep }): ReactElement {
  return (
    <Column gap="xs" accessible testID="path-step" style={styles.row}>
      <Text variant="label" color="textMuted">
        {getPeriodName(period.index)} · {formatPeriodDates(period)}
      </Text>
      {standing && (
        <Row wrap>
          <Text weight="semibold" fill>
            {describeRank(standing.rank, standing.box)}
            {period.status === 'active' && ' so far'}
          </Text>
          <Text variant="small" color="textMuted">
            Won {standing.row.won} of {standing.row.played} ·{' '}
            {formatCount(standing.row.points, 'pt')}
          </Text>
        </Row>
      )}
      {moves.map(({ id, kind, description, reason }) => (
        <Row key={id} gap="xs" alignTop>
          <Icon
            name={MOVE_STYLES[kind].icon}
            size={18}
            color={TONES[MOVE_STYLES[kind].tone].foreground}
          />
          <Text variant="small" color="textMuted" fill>
            {description} · {reason}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.md, paddingVertical: 12 } });
