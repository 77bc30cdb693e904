import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { formatRoundsFrom, reshuffleRounds, type Social, type SocialRound } from '../../rules';
import { Button, Notice } from '../kit';

interface OutdatedRoundNoticeProps {
  social: Social;
  round: SocialRound;
}

export function OutdatedRoundNotice({ social, round }: OutdatedRoundNoticeProps): ReactElement {
  const runCommand = useCommand(social);
  return (
    <Notice message={`The players or courts have changed since round ${round.number} was drawn.`}>
      <Button
        showsProgress
        variant="secondary"
        icon="shuffle"
        label={`Reshuffle ${formatRoundsFrom(social, round.number)}`}
        onPress={() => runCommand(reshuffleRounds, { roundNumber: round.number })}
      />
    </Notice>
  );
}
