import { GENDER_LABELS, type Player } from '../model';
import { describeStrength } from '../entries';

/** "Female · Rating 7.5 · Level 6" */
export function describePlayer(player: Player): string {
  return [GENDER_LABELS[player.gender], describeStrength([player])].filter(Boolean).join(' · ');
}
