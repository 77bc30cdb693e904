import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import {
  describeMove,
  getEntryName,
  moveInReview,
  planNextPeriod,
  proposeChangeover,
  type League,
  type NextPeriodPlan,
  type ProposedMove,
} from '../../../rules';
import { ListCard, ListRow, Notice, Sheet } from '../../kit';
import { BoxChoiceField } from '../BoxChoiceField';
import { MOVE_STYLES } from '../moveStyles';

interface ReviewEntrySheetProps {
  league: League;
  entryId: string;
  move: ProposedMove | undefined;
}

/** Moves an entry by taps in place of a drag, or takes it out of the next period. */
export function ReviewEntrySheet({ league, entryId, move }: ReviewEntrySheetProps): ReactElement {
  const runCommand = useCommand(league);
  const { close } = useCurrentSheet();
  const changeover = proposeChangeover(league);
  const isJoiner = move?.kind === 'joined';

  async function moveToBox(boxId: string): Promise<void> {
    if (await runCommand(moveInReview, { entryId, boxId })) close();
  }

  async function savePlan(plan: NextPeriodPlan): Promise<void> {
    if (await runCommand(planNextPeriod, { entryId, plan })) close();
  }

  return (
    <Sheet title={getEntryName(league, entryId)}>
      {move && (
        <Notice
          tone="neutral"
          icon={MOVE_STYLES[move.kind].icon}
          title={describeMove(changeover, move)}
          message={move.reason}
        />
      )}
      <BoxChoiceField
        label="Put in"
        boxes={changeover.boxes}
        boxId={changeover.boxes.find((box) => box.entryIds.includes(entryId))?.id}
        onChange={moveToBox}
      />
      <ListCard inset>
        {!isJoiner && (
          <ListRow
            icon="pause"
            tone="warning"
            title="Sit out"
            description="Their level is kept until you bring them back"
            onPress={() => savePlan('sit_out')}
          />
        )}
        <ListRow
          icon="exit-outline"
          tone="danger"
          title={isJoiner ? 'Not joining after all' : 'Leave the league'}
          onPress={() => savePlan('leave')}
        />
      </ListCard>
    </Sheet>
  );
}
