import type { SocialConfig } from '../../../rules';

export interface SocialOptions extends Pick<SocialConfig, 'format' | 'rankBy'> {
  /** Absent for as many rounds as fit between the start and finish times. */
  rounds?: number;
}

export const DEFAULT_SOCIAL_OPTIONS: SocialOptions = { format: 'mixin', rankBy: 'wins' };
