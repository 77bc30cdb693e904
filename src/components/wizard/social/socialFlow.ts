import {
  createSocial,
  validateAttendance,
  validateSocialSize,
  type Player,
  type Refusal,
} from '../../../rules';
import { COURTS_STEP } from '../CourtsStep';
import type { EventDraft } from '../eventDraft';
import { createPlayersStep } from '../PlayersStep';
import type { StepError, WizardFlow } from '../wizardFlow';
import { SocialCheckStep } from './SocialCheckStep';
import { previewSocial, suggestMixin, toSocialInput } from './socialDraft';
import { SocialFormatStep } from './SocialFormatStep';

export const SOCIAL_FLOW: WizardFlow = {
  steps: [
    { title: 'Format', Body: SocialFormatStep },
    createPlayersStep((draft, _entryCount, roster) => getPlayersError(draft, roster)),
    COURTS_STEP,
    { title: 'Does it fit?', Body: SocialCheckStep },
  ],
  buildEvent: (draft, roster, context) => createSocial(toSocialInput(draft, roster), context),
};

function getPlayersError(draft: EventDraft, roster: Player[]): StepError | undefined {
  const refusal = validatePlayers(draft, roster);
  if (!refusal) return undefined;
  const fix = suggestMixin(draft);
  const isFixValid = !validatePlayers({ ...draft, ...fix.changes }, roster);
  return { message: refusal.message, fixes: isFixValid ? [fix] : [] };
}

function validatePlayers(draft: EventDraft, roster: Player[]): Refusal | undefined {
  const preview = previewSocial(draft, roster);
  return validateSocialSize(Object.keys(preview.players).length) ?? validateAttendance(preview);
}
