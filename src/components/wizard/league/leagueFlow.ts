import { getLeagueSizeError } from '../../../rules';
import type { EventDraft } from '../eventDraft';
import { createPlayersStep } from '../PlayersStep';
import type { StepError, WizardFlow } from '../wizardFlow';
import { BoxesStep } from './BoxesStep';
import { buildLeague } from './buildLeague';
import { LeagueFormatStep } from './LeagueFormatStep';
import { PeriodStep } from './PeriodStep';

export const LEAGUE_FLOW: WizardFlow = {
  steps: [
    { title: 'Format', Body: LeagueFormatStep },
    createPlayersStep(getCountError),
    { title: 'Period dates', Body: PeriodStep },
    { title: 'Boxes', Body: BoxesStep },
  ],
  buildEvent: buildLeague,
};

function getCountError(draft: EventDraft, entryCount: number): StepError | undefined {
  const message = getLeagueSizeError(entryCount, draft.discipline);
  return message ? { message } : undefined;
}
