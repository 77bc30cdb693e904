import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { getEntryNoun, listUnscoredRounds, type Social } from '../../rules';
import { ListCard, ListRow, Section, Text } from '../kit';
import { LateArrivalSheet } from './LateArrivalSheet';
import { MoreRoundsButtons } from './MoreRoundsButtons';
import { ReshuffleSheet } from './ReshuffleSheet';
import { SwapSheet } from './SwapSheet';

export function RoundActions({ social }: { social: Social }): ReactElement {
  const openSheet = useOpenSheet();
  const [unscoredRound] = listUnscoredRounds(social);
  return (
    <Section title="Change the rounds" icon="sync">
      <ListCard>
        {unscoredRound && (
          <ListRow
            icon="shuffle"
            title="Reshuffle remaining rounds"
            description="Recorded results stay as they are"
            onPress={() => openSheet(<ReshuffleSheet social={social} />)}
          />
        )}
        {unscoredRound && (
          <ListRow
            icon="swap-vertical"
            title={`Swap two ${getEntryNoun(social)}s`}
            description={`In round ${unscoredRound.number}`}
            onPress={() => openSheet(<SwapSheet social={social} round={unscoredRound} />)}
          />
        )}
        <ListRow
          icon="person-add-outline"
          title="Late arrival"
          description="From the roster, or someone new"
          onPress={() => openSheet(<LateArrivalSheet social={social} />)}
        />
      </ListCard>
      {!unscoredRound && (
        <Text variant="small" color="textMuted">
          You can reshuffle and swap once there is a round with no scores.
        </Text>
      )}
      <MoreRoundsButtons social={social} />
    </Section>
  );
}
