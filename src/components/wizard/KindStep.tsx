import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import {
  getNameError,
  KIND_LABELS,
  normalizeName,
  SPORT_LABELS,
  type EventKind,
  type Sport,
} from '../../rules';
import { KIND_ICONS } from '../events/eventStyles';
import { ChoiceField, OptionCards, Page, TextField, toOptions } from '../kit';
import { getDefaultName } from './draftEvent';
import { getKindDefaults, selectSport, type EventDraft } from './eventDraft';
import type { StepError, StepProps, WizardStep } from './wizardFlow';

const KIND_DESCRIPTIONS: Record<EventKind, string> = {
  tournament: 'A draw or groups, played to a winner',
  social: 'Rounds of doubles with changing partners',
  league: 'Boxes over weeks, with promotion and relegation',
};

export const KIND_STEP: WizardStep = { title: 'Kind and sport', Body: KindStep, getError };

function getError(draft: EventDraft): StepError | undefined {
  const message = getNameError(normalizeName(draft.name) || getDefaultName(draft));
  return message ? { message } : undefined;
}

function KindStep({ draft, updateDraft }: StepProps): ReactElement {
  const { getNow } = useServices();

  function changeKind(kind: EventKind): void {
    if (kind !== draft.kind) updateDraft(getKindDefaults(kind, draft.sport, getNow()));
  }

  function changeSport(sport: Sport): void {
    if (sport !== draft.sport) updateDraft(selectSport(draft, sport));
  }

  return (
    <Page>
      <OptionCards
        label="Kind of event"
        options={toOptions(KIND_LABELS).map((option) => ({
          ...option,
          icon: KIND_ICONS[option.value],
          description: KIND_DESCRIPTIONS[option.value],
        }))}
        value={draft.kind}
        onChange={changeKind}
      />
      <ChoiceField
        label="Sport"
        options={toOptions(SPORT_LABELS)}
        value={draft.sport}
        onChange={changeSport}
      />
      <TextField
        label="Event name"
        placeholder={getDefaultName(draft)}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={getError(draft)?.message}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Page>
  );
}
