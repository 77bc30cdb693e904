import { useState, type ReactElement } from 'react';

import { useCommand } from '../../../hooks/useCommand';
import {
  getPeriodName,
  hasReviewChanges,
  proposeChangeover,
  rebalanceReview,
  resetReview,
  startNextPeriod,
  type League,
} from '../../../rules';
import { Button, IconButton, navigateBack, Notice, Screen } from '../../kit';
import { NotPlayingSection } from './NotPlayingSection';
import { ReviewBoard } from './ReviewBoard';
import { ReviewSummary } from './ReviewSummary';

/** The proposed boxes for the next period, which the organiser adjusts and then confirms. */
export function ReviewScreen({ league: latestLeague }: { league: League }): ReactElement {
  const runCommand = useCommand(latestLeague);
  // Once confirmed, the screen keeps this review while it closes, and cannot start a second period.
  const [confirmedLeague, setConfirmedLeague] = useState<League>();
  const league = confirmedLeague ?? latestLeague;
  const changeover = proposeChangeover(league);
  const { refusal } = changeover;
  const periodName = getPeriodName(changeover.periodIndex).toLowerCase();

  async function startPeriod(): Promise<void> {
    setConfirmedLeague(league);
    if (await runCommand(startNextPeriod, undefined)) navigateBack();
    else setConfirmedLeague(undefined);
  }

  return (
    <Screen
      title={`Review ${periodName}`}
      subtitle="Nothing changes until you start it"
      onBack={navigateBack}
      actions={
        hasReviewChanges(league) && (
          <IconButton
            icon="refresh"
            label="Reset to the proposal"
            color="onChrome"
            onPress={() => runCommand(resetReview, undefined)}
          />
        )
      }
      footer={
        <>
          {refusal && <Notice tone="danger" message={refusal.message} />}
          {refusal?.code === 'box_size' ? (
            <Button
              label="Fix box sizes"
              variant="secondary"
              onPress={() => runCommand(rebalanceReview, { evenOut: false })}
            />
          ) : (
            <Button
              label={`Start ${periodName}`}
              icon="play"
              disabled={refusal !== undefined || confirmedLeague !== undefined}
              onPress={startPeriod}
            />
          )}
        </>
      }
    >
      <ReviewBoard league={league} changeover={changeover}>
        <ReviewSummary league={league} changeover={changeover} />
        <NotPlayingSection league={league} />
      </ReviewBoard>
    </Screen>
  );
}
