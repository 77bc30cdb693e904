import type { ReactElement } from 'react';

import { useCommand } from '../../../hooks/useCommand';
import { getNextPeriodPlan, listNamedEntries, planNextPeriod, type League } from '../../../rules';
import { Button, ListCard, ListRow } from '../../kit';
import { MOVE_STYLES } from '../moveStyles';

/** The members who are in none of the proposed boxes, each one tap from being put back in. */
export function NotPlayingSection({ league }: { league: League }): ReactElement | null {
  const runCommand = useCommand(league);
  const entries = listNamedEntries(league).filter(
    ({ id }) => getNextPeriodPlan(league, id) !== 'play',
  );
  if (entries.length === 0) return null;

  return (
    <ListCard>
      {entries.map(({ id, name }) => {
        const isLeaving = getNextPeriodPlan(league, id) === 'leave';
        const label = league.absences[id] ? 'Bring back' : 'Keep in';
        return (
          <ListRow
            key={id}
            {...MOVE_STYLES[isLeaving ? 'left' : 'sat_out']}
            title={name}
            description={isLeaving ? 'Leaving' : 'Sitting out'}
            actions={
              <Button
                label={label}
                accessibilityLabel={`${label}: ${name}`}
                variant="text"
                onPress={() => runCommand(planNextPeriod, { entryId: id, plan: 'play' })}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
