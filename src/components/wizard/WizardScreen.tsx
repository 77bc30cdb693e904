import { router, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useRoster } from '../../hooks/useRoster';
import { useSave } from '../../hooks/useSave';
import { createRandom, getAt, type EventKind, type Warning } from '../../rules';
import { Button, IconButton, Loading, navigateBack, Notice, Screen, Text } from '../kit';
import { createEventDraft } from './eventDraft';
import { KIND_STEP } from './KindStep';
import { LEAGUE_FLOW } from './league/leagueFlow';
import { SOCIAL_FLOW } from './social/socialFlow';
import { StepProgress } from './StepProgress';
import { TOURNAMENT_FLOW } from './tournament/tournamentFlow';
import { deleteStoredDraft, useEventDraft } from './useEventDraft';
import type { StepProps, WizardFlow } from './wizardFlow';

const FLOWS: Record<EventKind, WizardFlow> = {
  tournament: TOURNAMENT_FLOW,
  social: SOCIAL_FLOW,
  league: LEAGUE_FLOW,
};

const RESTART_WARNING: Warning = {
  title: 'Start again?',
  message:
    'The choices you have made for this event will be cleared. Players you added stay on the roster.',
  confirmLabel: 'Start again',
  destructive: true,
};

export function WizardScreen(): ReactElement {
  const { draft, updateDraft } = useEventDraft();
  const roster = useRoster();
  if (draft && roster) return <Wizard draft={draft} roster={roster} updateDraft={updateDraft} />;
  return (
    <Screen title="New event" onBack={navigateBack}>
      <Loading />
    </Screen>
  );
}

function Wizard({ draft, roster, updateDraft }: StepProps): ReactElement {
  const club = useClub();
  const saveWrite = useSave();
  const requestConfirmation = useConfirmation();
  const [isErrorShown, setIsErrorShown] = useState(false);

  const flow = FLOWS[draft.kind];
  const steps = [KIND_STEP, ...flow.steps];
  // A stored draft resumes at an earlier step if a change to the roster has made that step invalid.
  const stepIndex = steps.findIndex(
    (candidate, index) =>
      index === Math.min(draft.stepIndex, steps.length - 1) || candidate.getError?.(draft, roster),
  );
  const step = getAt(steps, stepIndex);
  const error = step.getError?.(draft, roster);
  const summary = step.getSummary?.(draft, roster);

  useEffect(() => {
    if (stepIndex !== draft.stepIndex) updateDraft({ stepIndex });
  }, [stepIndex, draft.stepIndex, updateDraft]);

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      updateDraft({ stepIndex: stepIndex - 1 });
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex, updateDraft]);

  function showStep(index: number): void {
    Keyboard.dismiss();
    setIsErrorShown(false);
    updateDraft({ stepIndex: index });
  }

  async function restartDraft(): Promise<void> {
    if (await requestConfirmation(RESTART_WARNING))
      updateDraft(createEventDraft(draft.sport, club.createContext()));
  }

  async function createEvent(): Promise<void> {
    const event = flow.buildEvent(draft, roster, {
      ...club.createContext(),
      random: createRandom(draft.randomSeed),
    });
    if (!(await saveWrite(() => club.events.createEvent(event)))) return;
    router.replace(`/events/${event.id}`);
    await deleteStoredDraft();
  }

  return (
    <Screen
      title={step.title}
      subtitle={`New event · Step ${stepIndex + 1} of ${steps.length}`}
      onBack={stepIndex === 0 ? navigateBack : () => showStep(stepIndex - 1)}
      actions={
        <>
          <IconButton icon="refresh" label="Start again" color="onChrome" onPress={restartDraft} />
          <IconButton icon="close" label="Finish later" color="onChrome" onPress={navigateBack} />
        </>
      }
      headerAccessory={<StepProgress stepIndex={stepIndex} stepCount={steps.length} />}
      footer={
        <>
          {isErrorShown && error && (
            <Notice tone="danger" message={error.message}>
              {error.fixes?.map(({ label, changes }) => (
                <Button
                  key={label}
                  label={label}
                  variant="secondary"
                  onPress={() => updateDraft(changes)}
                />
              ))}
            </Notice>
          )}
          {summary !== undefined && (
            <Text variant="small" color="textMuted" centered accessibilityLiveRegion="polite">
              {summary}
            </Text>
          )}
          {stepIndex === steps.length - 1 ? (
            <Button
              label="Create"
              showsProgress
              icon="checkmark"
              onPress={error ? () => setIsErrorShown(true) : createEvent}
            />
          ) : (
            <Button
              label="Next"
              onPress={() => (error ? setIsErrorShown(true) : showStep(stepIndex + 1))}
            />
          )}
        </>
      }
    >
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      <step.Body key={stepIndex} draft={draft} roster={roster} updateDraft={updateDraft} />
    </Screen>
  );
}
