import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import type { Tournament } from '../../rules';
import { Button, ListCard, ListRow, Section } from '../kit';
import { AddEntrySheet, canAddEntry } from './AddEntrySheet';
import { useDrawEditing } from './useDrawEditing';

export function DrawActions({ tournament }: { tournament: Tournament }): ReactElement {
  const openSheet = useOpenSheet();
  const { redraw, openSwap } = useDrawEditing(tournament);
  return (
    <Section title="Change the draw" icon="git-merge">
      <ListCard>
        {tournament.status === 'draft' && (
          <ListRow
            icon="shuffle"
            title="Redraw"
            description="Draw every line again, keeping the seeds"
            onPress={redraw}
          />
        )}
        <ListRow
          icon="swap-vertical"
          title="Swap two lines"
          description="Neither may have started"
          onPress={openSwap}
        />
        {canAddEntry(tournament) && (
          <ListRow
            icon="person-add-outline"
            title="Add an entry"
            description="Someone who is not in the draw yet"
            onPress={() => openSheet(<AddEntrySheet tournament={tournament} />)}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function DraftButtons({ tournament }: { tournament: Tournament }): ReactElement {
  const { redraw, openSwap } = useDrawEditing(tournament);
  return (
    <>
      <Button label="Redraw" variant="text" onPress={redraw} />
      <Button label="Swap" accessibilityLabel="Swap two lines" variant="text" onPress={openSwap} />
    </>
  );
}
