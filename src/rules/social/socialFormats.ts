import { createRefusal } from '../model';
import type { Discipline, Refusal, SocialFormat } from '../model';

const MAX_SOCIAL_PLAYERS = 200;
export const MAX_SOCIAL_ROUNDS = 30;

interface SocialFormatRules {
  label: string;
  description: string;
  /** `doubles` where an entry is a pair, and `singles` where the rotation pairs individuals. */
  discipline: Discipline;
}

export const SOCIAL_FORMATS: Record<SocialFormat, SocialFormatRules> = {
  mixin: {
    label: 'Mix-in doubles',
    description: 'A new partner and new opponents each round.',
    discipline: 'singles',
  },
  mixed: {
    label: 'Mixed doubles',
    description: 'Partners change, and each pair is a man and a woman.',
    discipline: 'singles',
  },
  fixed: {
    label: 'Fixed partners',
    description: 'Pairs stay together and meet new opponents.',
    discipline: 'doubles',
  },
  ladder: {
    label: 'Performance ladder',
    description: 'Winners move up a court, losers move down, and partners split.',
    discipline: 'singles',
  },
};

export function validateSocialSize(playerCount: number): Refusal | undefined {
  if (playerCount <= MAX_SOCIAL_PLAYERS) return undefined;
  return createRefusal(
    'too_many_players',
    `A social can have up to ${MAX_SOCIAL_PLAYERS} players. This one would have ${playerCount}.`,
  );
}

export function validateRoundCount(roundCount: number): Refusal | undefined {
  if (roundCount >= 1 && roundCount <= MAX_SOCIAL_ROUNDS) return undefined;
  return createRefusal('round_limit', `A social can have 1 to ${MAX_SOCIAL_ROUNDS} rounds.`);
}
