import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  countUngeneratedRounds,
  findCurrentRound,
  formatEntryNames,
  generateRounds,
  isPresent,
  listPlayingEntryIds,
  validateAttendance,
  type Social,
  type SocialRound,
} from '../../rules';
import { Button, ListCard, ListRow } from '../kit';
import { MoreRoundsButtons } from './MoreRoundsButtons';
import { RotationNotices } from './RotationNotices';

/** The head of a social's schedule: the round in play and who rests, or how to continue. */
export function CurrentRound({ social }: { social: Social }): ReactElement {
  const runCommand = useCommand(social);
  const round = findCurrentRound(social);
  const canContinue = !round && !validateAttendance(social);
  const hasRoundsLeft = countUngeneratedRounds(social) > 0;

  return (
    <>
      {round && (
        <ListCard>
          <ListRow
            icon="sync"
            title={`Round ${round.number} of ${social.config.rounds}`}
            description={describeResting(social, round)}
          />
        </ListCard>
      )}
      <RotationNotices social={social} />
      {canContinue && !hasRoundsLeft && <MoreRoundsButtons social={social} />}
      {canContinue && hasRoundsLeft && (
        <Button
          showsProgress
          label={`Generate round ${social.rounds.length + 1}`}
          onPress={() => runCommand(generateRounds, { roundCount: 1 })}
        />
      )}
    </>
  );
}

function describeResting(social: Social, round: SocialRound): string {
  // A match of the next round starts early when its court and its players are free.
  const playingIds = listPlayingEntryIds(social);
  const restingIds = round.restingIds.filter(
    (entryId) => isPresent(social.entries[entryId]) && !playingIds.includes(entryId),
  );
  return restingIds.length > 0
    ? `Resting: ${formatEntryNames(social, restingIds)}`
    : 'Nobody is resting';
}
