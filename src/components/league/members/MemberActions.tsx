import { useState, type ReactElement } from 'react';

import { useCurrentSheet, useOpenSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import {
  findEntryBox,
  getArrivalBox,
  getEntryName,
  getNextPeriodPlan,
  leaveMidPeriod,
  listPeriodBoxes,
  MEMBER_NOUNS,
  planNextPeriod,
  returnMidPeriod,
  sitOutMidPeriod,
  type League,
  type NextPeriodPlan,
} from '../../../rules';
import {
  Button,
  Card,
  ChoiceField,
  ListCard,
  ListRow,
  navigateBack,
  Notice,
  Section,
  Sheet,
  toOptions,
} from '../../kit';
import { BoxChoiceField } from '../BoxChoiceField';
import { MoveMemberSheet } from './MoveMemberSheet';

const PLAN_LABELS: Record<NextPeriodPlan, string> = {
  play: 'Playing',
  sit_out: 'Sitting out',
  leave: 'Leaving',
};

interface MemberProps {
  league: League;
  entryId: string;
}

export function MemberActions({ league, entryId }: MemberProps): ReactElement {
  const runCommand = useCommand(league);
  const openSheet = useOpenSheet();
  const box = findEntryBox(league, entryId);

  async function removeJoiner(): Promise<void> {
    if (await runCommand(planNextPeriod, { entryId, plan: 'leave' })) navigateBack();
  }

  if (league.reviewEdits[entryId]?.kind === 'join') {
    return (
      <Notice message="They get a box when the next period starts.">
        <Button label="Not joining after all" variant="secondary" onPress={removeJoiner} />
      </Notice>
    );
  }
  return (
    <Section title="Changes" icon="swap-vertical">
      <Card>
        <ChoiceField
          label={league.status === 'draft' ? 'First period' : 'Next period'}
          options={toOptions(PLAN_LABELS)}
          value={getNextPeriodPlan(league, entryId)}
          onChange={(plan) => runCommand(planNextPeriod, { entryId, plan })}
        />
      </Card>
      {league.status === 'live' && (
        <ListCard>
          {box && (
            <ListRow
              icon="swap-vertical"
              title={`Move ${MEMBER_NOUNS[league.config.discipline]}`}
              description="To another box now, or as a swap"
              onPress={() =>
                openSheet(<MoveMemberSheet league={league} entryId={entryId} box={box} />)
              }
            />
          )}
          {box ? (
            <ListRow
              icon="pause"
              tone="warning"
              title="Sit out from now"
              description="Injured or away. Their level is kept"
              onPress={() => runCommand(sitOutMidPeriod, { entryId })}
            />
          ) : (
            <ListRow
              icon="return-down-back"
              title="Bring back now"
              description="Into a box for the rest of this period"
              onPress={() => openSheet(<ReturnSheet league={league} entryId={entryId} />)}
            />
          )}
          <ListRow
            icon="exit-outline"
            tone="danger"
            title="Leave the league now"
            description="Their results so far still count"
            onPress={() => runCommand(leaveMidPeriod, { entryId })}
          />
        </ListCard>
      )}
    </Section>
  );
}

function ReturnSheet({ league, entryId }: MemberProps): ReactElement {
  const runCommand = useCommand(league);
  const { close } = useCurrentSheet();
  const boxes = listPeriodBoxes(league);
  const [boxId, setBoxId] = useState(getArrivalBox(boxes, league.absences[entryId]).id);

  async function reinstateMember(): Promise<void> {
    if (await runCommand(returnMidPeriod, { entryId, boxId })) close();
  }

  return (
    <Sheet
      title={getEntryName(league, entryId)}
      footer={<Button label="Continue" onPress={reinstateMember} />}
    >
      <BoxChoiceField label="Bring back in" boxes={boxes} boxId={boxId} onChange={setBoxId} />
    </Sheet>
  );
}
