import type { ComponentType } from 'react';

import type { ClubEvent, CommandContext, Player } from '../../rules';
import type { DraftChanges, EventDraft, UpdateDraft } from './eventDraft';

export interface StepProps {
  draft: EventDraft;
  roster: Player[];
  updateDraft: UpdateDraft;
}

/** A change to the draft that one tap applies. */
export interface Suggestion {
  label: string;
  changes: DraftChanges;
}

export interface StepError {
  message: string;
  fixes?: Suggestion[];
}

export interface WizardStep {
  title: string;
  Body: ComponentType<StepProps>;
  /** Why the wizard cannot go past this step. */
  getError?: (draft: EventDraft, roster: Player[]) => StepError | undefined;
  /** A running summary, shown above the Next button. */
  getSummary?: (draft: EventDraft, roster: Player[]) => string;
}

/** The steps after "Kind and sport" for one kind of event. */
export interface WizardFlow {
  steps: WizardStep[];
  /** Called only when no step has an error. */
  buildEvent: (draft: EventDraft, roster: Player[], context: CommandContext) => ClubEvent;
}
