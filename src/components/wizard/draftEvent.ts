// Turns the wizard's draft into the input that the rules take.
import {
  CATEGORY_LABELS,
  createRandom,
  KIND_LABELS,
  normalizeName,
  SPORT_LABELS,
} from '../../rules';
import type { CommandContext, DayEventInput, EntryInput, EventInput } from '../../rules';
import { getDraftTimes, type EventDraft } from './eventDraft';

/** "Tennis open singles", "Padel social" or "Tennis box league" */
export function getDefaultName({ kind, sport, category, discipline }: EventDraft): string {
  const description =
    kind === 'tournament' ? `${CATEGORY_LABELS[category]} ${discipline}` : KIND_LABELS[kind];
  return `${SPORT_LABELS[sport]} ${description.toLowerCase()}`;
}

export function toEventInput(draft: EventDraft, entries: EntryInput[]): EventInput {
  const { id, sport, date } = draft;
  return { id, sport, date, entries, name: normalizeName(draft.name) || getDefaultName(draft) };
}

export function toDayEventInput(draft: EventDraft, entries: EntryInput[]): DayEventInput {
  return {
    ...toEventInput(draft, entries),
    ...getDraftTimes(draft),
    courtNames: draft.courtNames.map(normalizeName),
  };
}

/** A deterministic context for building a preview, which draws the same lots as Create will. */
export function createPreviewContext(draft: EventDraft): CommandContext {
  let idCount = 0;
  return { now: 0, random: createRandom(draft.randomSeed), createId: () => `preview-${idCount++}` };
}
