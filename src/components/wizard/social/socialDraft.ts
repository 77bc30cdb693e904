// Reads a social from the wizard's draft.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { clamp } from 'es-toolkit';

import {
  createSocialPreview,
  getDayWindow,
  MAX_SOCIAL_ROUNDS,
  SOCIAL_FORMATS,
} from '../../../rules';
import type { Player, Social, SocialFormat, SocialInput } from '../../../rules';
import { getDraftEntries } from '../draftEntries';
import { createPreviewContext, toDayEventInput } from '../draftEvent';
import { getDraftTimes, type DraftChanges, type EventDraft } from '../eventDraft';
import type { Suggestion } from '../wizardFlow';

export function countFittingRounds(draft: EventDraft): number {
  const { start, finish } = getDayWindow(draft);
  const roundCount = differenceInMinutes(finish, start) / getDraftTimes(draft).avgMatchMin;
  return clamp(Math.floor(roundCount), 1, MAX_SOCIAL_ROUNDS);
}

export function getRoundCount(draft: EventDraft): number {
  return draft.social.rounds ?? countFittingRounds(draft);
}

export function selectSocialFormat(draft: EventDraft, format: SocialFormat): DraftChanges {
  return { social: { ...draft.social, format }, discipline: SOCIAL_FORMATS[format].discipline };
}

export function suggestMixin(draft: EventDraft): Suggestion {
  return { label: 'Play mix-in doubles', changes: selectSocialFormat(draft, 'mixin') };
}

export function toSocialInput(draft: EventDraft, roster: Player[]): SocialInput {
  const { format, rankBy } = draft.social;
  return {
    ...toDayEventInput(draft, getDraftEntries(draft, roster).entries),
    config: { format, rankBy, rounds: getRoundCount(draft), matchFormat: draft.matchFormat },
  };
}

export function previewSocial(draft: EventDraft, roster: Player[]): Social {
  return createSocialPreview(toSocialInput(draft, roster), createPreviewContext(draft));
}
