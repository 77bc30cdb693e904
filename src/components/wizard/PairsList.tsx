import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { canPartner, compareNames, describePlayer, type Player } from '../../rules';
import { Button, ChoiceField, Icon, ListCard, ListPage, ListRow, Notice, toOptions } from '../kit';
import { NameListSheet } from '../players/NameListSheet';
import { getDraftEntries, getPairingError, listPickedPlayers } from './draftEntries';
import type { EventDraft } from './eventDraft';
import type { StepProps } from './wizardFlow';

const PAIRING_LABELS: Record<EventDraft['pairing'], string> = {
  strength: 'Strongest with weakest',
  order: 'In the order picked',
};

export function PairsList({ draft, roster, updateDraft }: StepProps): ReactElement {
  const openSheet = useOpenSheet();
  const { entries, unpairedPlayers } = getDraftEntries(draft, roster);
  const pairingError = getPairingError(draft, roster);

  const listPairsWithout = (players: Pick<Player, 'id'>[]): string[][] =>
    draft.manualPairs.filter((pair) => !players.some(({ id }) => pair.includes(id)));

  function choosePartner(player: Player): void {
    const candidates = listPickedPlayers(draft, roster)
      .filter((candidate) => canPartner(draft.category, player, candidate))
      .map((candidate) => ({ ...candidate, description: describePlayer(candidate) }))
      .sort((first, second) => compareNames(first.name, second.name));
    openSheet(
      <NameListSheet
        title="Choose a partner"
        message={`Who plays with ${player.name}?`}
        items={candidates}
        onSelect={(partner) =>
          updateDraft({
            manualPairs: [...listPairsWithout([player, partner]), [player.id, partner.id]],
          })
        }
      />,
    );
  }

  function renderPlayer(player: Player): ReactElement {
    return (
      <ListRow
        key={player.id}
        title={player.name}
        description={describePlayer(player)}
        accessibilityHint="Chooses their partner"
        trailing={<Icon name="swap-horizontal" />}
        onPress={() => choosePartner(player)}
      />
    );
  }

  return (
    <ListPage
      items={entries}
      getKey={(entry) => entry.key}
      header={
        <>
          <ChoiceField
            label="Auto-pairing"
            hint="Tap a name to choose that player’s partner yourself."
            options={toOptions(PAIRING_LABELS)}
            value={draft.pairing}
            onChange={(pairing) => updateDraft({ pairing })}
          />
          {pairingError && (
            <Notice tone="warning" message={pairingError.message}>
              <ListCard>{unpairedPlayers.map(renderPlayer)}</ListCard>
            </Notice>
          )}
        </>
      }
      empty={<Notice tone="neutral" message="Choose players first, and they are paired here." />}
      renderItem={(entry) => (
        <ListCard>
          {entry.players.map(renderPlayer)}
          {entry.isManualPair && (
            <Button
              label="Paired by you. Unpair"
              accessibilityLabel={`Paired by you. Unpair ${entry.name}`}
              variant="text"
              icon="link"
              onPress={() => updateDraft({ manualPairs: listPairsWithout(entry.players) })}
            />
          )}
        </ListCard>
      )}
    />
  );
}
