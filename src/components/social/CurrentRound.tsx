import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  countUngeneratedRounds,
  findCurrentRound,
  findOutdatedRound,
  findRestProblem,
  generateRounds,
  validateAttendance,
  type Social,
} from '../../rules';
import { Button, Notice } from '../kit';
import { MoreRoundsButtons } from './MoreRoundsButtons';
import { OutdatedRoundNotice } from './OutdatedRoundNotice';
import { RestingCard } from './RestingCard';

/** The head of an open social's schedule: the round in play, who rests, and what needs attention. */
export function CurrentRound({ social }: { social: Social }): ReactElement {
  const runCommand = useCommand(social);
  const round = findCurrentRound(social);
  if (!round && countUngeneratedRounds(social) === 0) return <MoreRoundsButtons social={social} />;

  const shortage = validateAttendance(social);
  const restProblem = findRestProblem(social);
  const outdatedRound = findOutdatedRound(social);
  return (
    <>
      {round && <RestingCard social={social} round={round} />}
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
      {outdatedRound && <OutdatedRoundNotice social={social} round={outdatedRound} />}
      {!round && !shortage && (
        <Button
          showsProgress
          label={`Generate round ${social.rounds.length + 1}`}
          onPress={() => runCommand(generateRounds, { roundCount: 1 })}
        />
      )}
    </>
  );
}
