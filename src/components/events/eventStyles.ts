import type { Tone } from '../../constants/theme';
import type { EventKind, EventStatus } from '../../rules';
import type { IconName } from '../kit';

export const KIND_ICONS: Record<EventKind, IconName> = {
  tournament: 'trophy',
  social: 'people',
  league: 'grid',
};

export const STATUS_STYLES: Record<EventStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'create-outline' },
  live: { tone: 'primary', icon: 'radio-button-on' },
  finished: { tone: 'info', icon: 'flag' },
  locked: { tone: 'neutral', icon: 'lock-closed' },
};
