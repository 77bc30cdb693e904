import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useCurrentSheet, useOpenSheet } from '../../contexts/SheetContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { createStylesHook } from '../../hooks/useTheme';
import { formatPeriodDates, getLatestPeriod, getPeriodName, type League } from '../../rules';
import type { SqlConnection } from '../../storage/database';
import { listRecentPeriods } from '../../storage/leagueRepository';
import {
  Icon,
  IconButton,
  ListPage,
  ListRow,
  Loading,
  Pill,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../kit';

const PAGE_SIZE = 24;

interface PeriodPickerProps {
  league: League;
  periodIndex: number;
  onChange: (periodIndex: number) => void;
}

/** Steps through a league's periods, or opens a list of them. Renders nothing for a single period. */
export function PeriodPicker(props: PeriodPickerProps): ReactElement | null {
  const { league, periodIndex, onChange } = props;
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const latestIndex = getLatestPeriod(league).index;
  if (latestIndex === 0) return null;

  return (
    <View style={styles.bar}>
      <Row gap="none" style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Earlier period"
          disabled={periodIndex === 0}
          onPress={() => onChange(periodIndex - 1)}
        />
        <Touchable
          aria-label={`${getPeriodName(periodIndex)}. Choose a period`}
          onPress={() => openSheet(<PeriodListSheet {...props} />)}
          style={styles.title}
        >
          <Icon name="calendar-outline" size={18} />
          <Text weight="semibold">{getPeriodName(periodIndex)}</Text>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Later period"
          disabled={periodIndex === latestIndex}
          onPress={() => onChange(periodIndex + 1)}
        />
      </Row>
    </View>
  );
}

function PeriodListSheet({ league, onChange }: PeriodPickerProps): ReactElement {
  const { close } = useCurrentSheet();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const periods = useDatabaseQuery(
    useCallback(
      (connection: SqlConnection) => listRecentPeriods(connection, league, limit),
      [league, limit],
    ),
  );

  function selectPeriod(periodIndex: number): void {
    onChange(periodIndex);
    close();
  }

  return (
    <Sheet title="Periods" fullHeight>
      {periods ? (
        <ListPage
          joined
          items={[...periods].reverse()}
          getKey={(period) => period.id}
          onEndReached={() => setLimit(periods.length + PAGE_SIZE)}
          renderItem={(period) => (
            <ListRow
              icon={period.status === 'locked' ? 'lock-closed-outline' : 'calendar-outline'}
              title={getPeriodName(period.index)}
              description={formatPeriodDates(period)}
              trailing={period.status === 'active' && <Pill label="Now" />}
              onPress={() => selectPeriod(period.index)}
            />
          )}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.border },
  controls: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
