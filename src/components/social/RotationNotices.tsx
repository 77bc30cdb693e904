import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  countUngeneratedRounds,
  findCurrentRound,
  findOutdatedRound,
  findRestProblem,
  formatRoundsFrom,
  reshuffleRounds,
  validateAttendance,
  type Social,
} from '../../rules';
import { Button, Notice } from '../kit';

/** Warns when the players or the courts no longer suit the rounds still to play. */
export function RotationNotices({ social }: { social: Social }): ReactElement | null {
  const runCommand = useCommand(social);
  if (!findCurrentRound(social) && countUngeneratedRounds(social) === 0) return null;

  const shortage = validateAttendance(social);
  const restProblem = findRestProblem(social);
  const outdatedRound = findOutdatedRound(social);
  return (
    <>
      {shortage && (
        <Notice
          tone="warning"
          title="Too few players"
          message={`${shortage.message} Add or check in someone on the Players tab.`}
        />
      )}
      {restProblem && (
        <Notice tone="warning" title={restProblem.title} message={restProblem.message} />
      )}
      {outdatedRound && (
        <Notice
          message={`The players or courts have changed since round ${outdatedRound.number} was drawn.`}
        >
          <Button
            showsProgress
            variant="secondary"
            icon="shuffle"
            label={`Reshuffle ${formatRoundsFrom(social, outdatedRound.number)}`}
            onPress={() => runCommand(reshuffleRounds, { roundNumber: outdatedRound.number })}
          />
        </Notice>
      )}
    </>
  );
}
