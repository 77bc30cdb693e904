import { createDayEvent, type DayEventInput } from '../events';
import type { CommandContext, Social, SocialConfig } from '../model';
import { validateAttendance } from './attendance';
import { appendRounds } from './editRounds';
import { validateRoundCount, validateSocialSize } from './socialFormats';

export interface SocialInput extends DayEventInput {
  config: SocialConfig;
}

/** Creates a draft without rounds, which is enough to check its size, rests and feasibility. */
export function createSocialPreview(
  { config, ...input }: SocialInput,
  context: CommandContext,
): Social {
  const event = createDayEvent(input, context);
  return { ...event, kind: 'social', config, rounds: [], plannedRounds: [] };
}

/** Creates a draft with round 1 generated. Throws if the player or round count is out of range. */
export function createSocial(input: SocialInput, context: CommandContext): Social {
  const social = createSocialPreview(input, context);
  const refusal =
    validateSocialSize(Object.keys(social.players).length) ??
    validateRoundCount(input.config.rounds) ??
    validateAttendance(social);
  if (refusal) {
    throw new RangeError(
      `entries.length ${input.entries.length} with config.rounds ${input.config.rounds} is invalid: ${refusal.code}`,
    );
  }
  return appendRounds(social, 1, context);
}
