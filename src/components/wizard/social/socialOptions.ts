import type { SocialFormat } from '../../../rules';

export interface SocialOptions {
  format: SocialFormat;
}

export const DEFAULT_SOCIAL_OPTIONS: SocialOptions = { format: 'mixin' };
