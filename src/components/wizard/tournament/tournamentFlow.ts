import { TOURNAMENT_FORMATS, validateEntryCount, type TournamentFormat } from '../../../rules';
import { COURTS_STEP } from '../CourtsStep';
import type { EventDraft } from '../eventDraft';
import { createPlayersStep } from '../PlayersStep';
import type { StepError, WizardFlow } from '../wizardFlow';
import { buildTournament } from './buildTournament';
import { CheckStep } from './CheckStep';
import { FormatStep } from './FormatStep';
import { SeedsStep } from './SeedsStep';

const FALLBACK_FORMATS: TournamentFormat[] = ['knockout_consolation', 'rr_groups'];

export const TOURNAMENT_FLOW: WizardFlow = {
  steps: [
    { title: 'Format', Body: FormatStep },
    createPlayersStep(getCountError),
    { title: 'Seeds and wildcards', Body: SeedsStep },
    COURTS_STEP,
    { title: 'Does it fit?', Body: CheckStep },
  ],
  buildEvent: buildTournament,
};

function getCountError(
  { tournament: options }: EventDraft,
  entryCount: number,
): StepError | undefined {
  const refusal = validateEntryCount(options.format, entryCount);
  const fixes = FALLBACK_FORMATS.filter((format) => !validateEntryCount(format, entryCount)).map(
    (format) => ({
      label: `Play ${TOURNAMENT_FORMATS[format].label.toLowerCase()}`,
      changes: { tournament: { ...options, format } },
    }),
  );
  return refusal && { message: refusal.message, fixes };
}
