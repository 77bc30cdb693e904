import { useState, type ReactElement } from 'react';

import { useCurrentSheet, useOpenSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import {
  addJoiner,
  formatPlayerNames,
  getArrivalBox,
  joinMidPeriod,
  listMemberPlayers,
  listPeriodBoxes,
  MEMBER_NOUNS,
  proposeChangeover,
  type JoinTime,
  type League,
  type Player,
} from '../../../rules';
import { Button, ChoiceField, Sheet, toOptions } from '../../kit';
import { EntryPickerSheet } from '../../players/EntryPickerSheet';
import { BoxChoiceField } from '../BoxChoiceField';

const JOIN_TIME_LABELS: Record<JoinTime, string> = { next_period: 'Next period', now: 'Now' };

interface AddMemberSheetProps {
  league: League;
  /** Does not offer to join the period being played. */
  nextPeriodOnly?: boolean;
}

/** Chooses a new player or pair, then when and where they join. */
export function AddMemberSheet(props: AddMemberSheetProps): ReactElement {
  const openSheet = useOpenSheet();
  const { discipline } = props.league.config;

  async function choosePlacement(players: Player[]): Promise<boolean> {
    openSheet(<PlacementSheet {...props} players={players} />);
    return true;
  }

  return (
    <EntryPickerSheet
      title={`Add a ${MEMBER_NOUNS[discipline]}`}
      confirmLabel="Next"
      discipline={discipline}
      excludedIds={listMemberPlayers(props.league, 'next_period').map((player) => player.id)}
      onConfirm={choosePlacement}
    />
  );
}

function PlacementSheet({
  league,
  nextPeriodOnly,
  players,
}: AddMemberSheetProps & { players: Player[] }): ReactElement {
  const runCommand = useCommand(league);
  const { close } = useCurrentSheet();
  const [joinTime, setJoinTime] = useState<JoinTime>('next_period');
  const [chosenBoxId, setChosenBoxId] = useState<string>();
  const boxes = joinTime === 'now' ? listPeriodBoxes(league) : proposeChangeover(league).boxes;
  const boxId = chosenBoxId ?? getArrivalBox(boxes).id;

  function selectJoinTime(selectedTime: JoinTime): void {
    setJoinTime(selectedTime);
    setChosenBoxId(undefined);
  }

  async function addMember(): Promise<void> {
    const isSaved =
      joinTime === 'now'
        ? await runCommand(joinMidPeriod, { players, boxId })
        : await runCommand(addJoiner, { players, boxId: chosenBoxId });
    if (isSaved) close();
  }

  return (
    <Sheet
      title={formatPlayerNames(players)}
      footer={<Button label="Add to the league" onPress={addMember} />}
    >
      {league.status === 'live' && !nextPeriodOnly && (
        <ChoiceField
          label="Joins"
          options={toOptions(JOIN_TIME_LABELS)}
          value={joinTime}
          onChange={selectJoinTime}
        />
      )}
      <BoxChoiceField label="Starts in" boxes={boxes} boxId={boxId} onChange={setChosenBoxId} />
    </Sheet>
  );
}
