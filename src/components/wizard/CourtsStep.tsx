import type { ReactElement } from 'react';

import {
  getCourtNameError,
  getDayTimesError,
  MAX_COURT_COUNT,
  proposeCourtName,
} from '../../rules';
import { Card, Page, Section, Stepper, TextField } from '../kit';
import { DayTimesFields } from '../schedule/DayTimesFields';
import { getDraftTimes, type EventDraft } from './eventDraft';
import type { StepError, StepProps, WizardStep } from './wizardFlow';

export const COURTS_STEP: WizardStep = { title: 'Courts and times', Body: CourtsStep, getError };

/** Returns `names` cut or extended to `courtCount` names. */
export function resizeCourtNames(names: string[], courtCount: number): string[] {
  const resizedNames = names.slice(0, courtCount);
  while (resizedNames.length < courtCount) resizedNames.push(proposeCourtName(resizedNames));
  return resizedNames;
}

function listNameErrors(names: string[]): (string | undefined)[] {
  return names.map((name, index) => getCourtNameError(name, names.slice(0, index)));
}

function getError(draft: EventDraft): StepError | undefined {
  const hasNameError = listNameErrors(draft.courtNames).some(Boolean);
  const message = hasNameError
    ? 'Each court needs a name of its own, of up to 60 characters.'
    : getDayTimesError(getDraftTimes(draft));
  return message ? { message } : undefined;
}

function CourtsStep({ draft, updateDraft }: StepProps): ReactElement {
  const { courtNames } = draft;
  const nameErrors = listNameErrors(courtNames);

  function renameCourt(courtIndex: number, newName: string): void {
    updateDraft({
      courtNames: courtNames.map((name, index) => (index === courtIndex ? newName : name)),
    });
  }

  return (
    <Page>
      <Card>
        <Stepper
          label="Courts"
          value={courtNames.length}
          min={1}
          max={MAX_COURT_COUNT}
          onChange={(count) => updateDraft({ courtNames: resizeCourtNames(courtNames, count) })}
        />
        <DayTimesFields
          value={{ date: draft.date, ...getDraftTimes(draft) }}
          onChange={updateDraft}
        />
      </Card>
      <Section title="Court names" icon="tennisball">
        <Card>
          {courtNames.map((name, index) => (
            <TextField
              key={index}
              label={`Name of court ${index + 1}`}
              value={name}
              onChangeText={(text) => renameCourt(index, text)}
              error={nameErrors[index]}
              autoCapitalize="words"
            />
          ))}
        </Card>
      </Section>
    </Page>
  );
}
