import { union, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { formatCount, type ImportPlan, type Player } from '../../rules';
import { Button, Row, TabStrip, Text } from '../kit';
import { PasteSheet } from '../players/paste/PasteSheet';
import { PlayerChecklist } from '../players/PlayerChecklist';
import {
  formatEntryCount,
  getDraftEntries,
  getPairingError,
  listPickedPlayers,
  listSelectablePlayers,
} from './draftEntries';
import type { EventDraft } from './eventDraft';
import { PairsList } from './PairsList';
import type { StepError, StepProps, WizardStep } from './wizardFlow';

/** The step that picks players and pairs. `getCountError` checks the number of entries. */
export function createPlayersStep(
  getCountError: (draft: EventDraft, entryCount: number, roster: Player[]) => StepError | undefined,
): WizardStep {
  return {
    title: 'Players',
    Body: PlayersStep,
    getError: (draft, roster) =>
      getPairingError(draft, roster) ??
      getCountError(draft, getDraftEntries(draft, roster).entries.length, roster),
    getSummary: (draft, roster) =>
      `${formatEntryCount(draft, getDraftEntries(draft, roster).entries.length)} entered`,
  };
}

function PlayersStep(props: StepProps): ReactElement {
  const [view, setView] = useState('players');
  if (props.draft.discipline === 'singles') return <PlayerSelection {...props} />;

  const tabs = [
    { value: 'players', label: 'Choose players' },
    {
      value: 'pairs',
      label: `Pairs (${getDraftEntries(props.draft, props.roster).entries.length})`,
    },
  ];
  return (
    <>
      <TabStrip label="Players and pairs" tabs={tabs} value={view} onChange={setView} />
      {view === 'pairs' ? <PairsList {...props} /> : <PlayerSelection {...props} />}
    </>
  );
}

function PlayerSelection({ draft, roster, updateDraft }: StepProps): ReactElement {
  const openSheet = useOpenSheet();
  const { category, discipline } = draft;
  const players = listSelectablePlayers({ category }, roster);
  const pickedCount = listPickedPlayers(draft, roster).length;
  const selectPlayers = (picked: Player[]): void =>
    updateDraft(({ playerIds }) => ({
      playerIds: union(
        playerIds,
        picked.map(({ id }) => id),
      ),
    }));

  function enterPastedPlayers({ eligiblePlayers, pairs }: ImportPlan): void {
    const pastedPairs = pairs.map((pair) => pair.map(({ id }) => id));
    const pairedIds = new Set(pastedPairs.flat());
    selectPlayers(eligiblePlayers);
    updateDraft(({ manualPairs }) => ({
      manualPairs: [
        ...manualPairs.filter((pair) => !pair.some((id) => pairedIds.has(id))),
        ...pastedPairs,
      ],
    }));
  }

  function openPaste(): void {
    openSheet(
      <PasteSheet roster={roster} target={{ category, discipline, onEnter: enterPastedPlayers }} />,
    );
  }

  return (
    <PlayerChecklist
      addsSeveral
      players={players}
      category={category}
      selectedIds={draft.playerIds}
      onToggle={(player) =>
        updateDraft(({ playerIds }) => ({ playerIds: xor(playerIds, [player.id]) }))
      }
      actions={
        <Button
          label="Paste a list"
          variant="secondary"
          icon="clipboard-outline"
          fill
          onPress={openPaste}
        />
      }
      header={
        <Row>
          <Text weight="semibold" fill>
            {pickedCount} of {formatCount(players.length, 'player')}
          </Text>
          {pickedCount > 0 && (
            <Button label="Clear" variant="text" onPress={() => updateDraft({ playerIds: [] })} />
          )}
          {pickedCount < players.length && (
            <Button label="Select all" variant="text" onPress={() => selectPlayers(players)} />
          )}
        </Row>
      }
    />
  );
}
