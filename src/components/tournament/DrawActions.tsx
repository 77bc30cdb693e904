import type { ReactElement } from 'react';

import type { Tournament } from '../../rules';
import { ListCard, ListRow, Section } from '../kit';
import { useDrawEditing } from './useDrawEditing';

export function DrawActions({ tournament }: { tournament: Tournament }): ReactElement {
  const { redraw, openSwap, openAddEntry } = useDrawEditing(tournament);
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
          onPress={() => openSwap()}
        />
        <ListRow
          icon="person-add-outline"
          title="Add an entry"
          description="A newcomer fills a bye"
          onPress={openAddEntry}
        />
      </ListCard>
    </Section>
  );
}
