import { compact, countBy, isEqual, sum, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useOpenSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';
import {
  countDaysLeft,
  describeBoxSizes,
  describeShortExchange,
  formatCount,
  formatMemberCount,
  getBoxSizes,
  getLatestPeriod,
  getNextPeriodDates,
  getPeriodName,
  listBoxTables,
  MEMBER_NOUNS,
  rebalanceReview,
  setNextPeriodEnd,
  type Changeover,
  type League,
  type MoveKind,
  type Timestamp,
} from '../../../rules';
import { Card, DateField, ListCard, ListRow, Notice, Pill, Row, Text } from '../../kit';
import { AddMemberSheet } from '../members/AddMemberSheet';
import { MOVE_STYLES } from '../moveStyles';

const COUNTED_MOVES: { kind: MoveKind; label: string }[] = [
  { kind: 'up', label: 'up' },
  { kind: 'down', label: 'down' },
  { kind: 'across', label: 'across' },
  { kind: 'joined', label: 'new' },
  { kind: 'returned', label: 'back' },
  { kind: 'sat_out', label: 'sitting out' },
  { kind: 'left', label: 'leaving' },
];

export interface ReviewProps {
  league: League;
  changeover: Changeover;
}

export function ReviewSummary({ league, changeover }: ReviewProps): ReactElement {
  const runCommand = useCommand(league);
  const openSheet = useOpenSheet();
  const now = useNow();
  const { boxes, moves, exchanges, periodIndex } = changeover;
  const { discipline, boxSize } = league.config;
  const { start, end } = getNextPeriodDates(league, now);
  const sizes = boxes.map((box) => box.entryIds.length);
  const evenSizes = getBoxSizes(sum(sizes), boxSize);
  const moveCounts = countBy(moves, (move) => move.kind);
  const exchangeNotes = compact(exchanges.map(describeShortExchange));

  return (
    <>
      <Card>
        <Text variant="heading">
          {formatMemberCount(sum(sizes), discipline)} in {formatCount(boxes.length, 'box', 'boxes')}
        </Text>
        {moves.length > 0 && (
          <Row wrap gap="xs" testID="move-counts">
            {COUNTED_MOVES.filter(({ kind }) => kind in moveCounts).map(({ kind, label }) => (
              <Pill key={kind} label={`${moveCounts[kind]} ${label}`} {...MOVE_STYLES[kind]} />
            ))}
          </Row>
        )}
        <Text variant="small" color="textMuted">
          {describeStart(league, now)}
        </Text>
        <DateField
          label={`${getPeriodName(periodIndex)} ends`}
          value={end}
          minDate={start}
          onChange={(date) => runCommand(setNextPeriodEnd, { end: date })}
        />
      </Card>
      {exchangeNotes.length > 0 && <Notice tone="warning" message={exchangeNotes.join('\n\n')} />}
      <ListCard>
        <ListRow
          icon="person-add-outline"
          title={`Add a ${MEMBER_NOUNS[discipline]}`}
          onPress={() => openSheet(<AddMemberSheet league={league} nextPeriodOnly />)}
        />
        {evenSizes.length > 0 && !isEqual(sizes, evenSizes) && (
          <ListRow
            icon="reorder-four"
            title="Even out boxes"
            description={`Makes ${describeBoxSizes(evenSizes)}`}
            onPress={() => runCommand(rebalanceReview, { evenOut: true })}
          />
        )}
      </ListCard>
    </>
  );
}

/** What starting the next period does to the current one. */
function describeStart(league: League, now: Timestamp): string {
  if (league.status === 'draft') return 'The boxes are filled in order of rating, then level.';
  const period = getLatestPeriod(league);
  const daysLeft = countDaysLeft(period, now);
  const unplayedCount = sumBy(listBoxTables(league), (table) => table.unplayedFixtures.length);
  const timing = daysLeft > 0 ? ` ${formatCount(daysLeft, 'day')} early` : '';
  const fixtures =
    unplayedCount > 0
      ? `voiding ${formatCount(unplayedCount, 'unplayed fixture')}`
      : 'with every fixture played';
  return `${getPeriodName(period.index)} will close${timing}, ${fixtures}.`;
}
