import type { Tone } from '../../constants/theme';
import type { MoveKind } from '../../rules';
import type { IconName } from '../kit';

export const MOVE_STYLES: Record<MoveKind, { icon: IconName; tone: Tone }> = {
  up: { icon: 'arrow-up', tone: 'primary' },
  down: { icon: 'arrow-down', tone: 'danger' },
  across: { icon: 'swap-horizontal', tone: 'info' },
  stayed: { icon: 'pin', tone: 'warning' },
  joined: { icon: 'person-add', tone: 'info' },
  returned: { icon: 'return-down-back', tone: 'info' },
  sat_out: { icon: 'pause', tone: 'warning' },
  left: { icon: 'exit-outline', tone: 'neutral' },
};
