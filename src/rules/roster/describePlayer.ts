import { describeStrength } from '../entries';
import { GENDER_LABELS, type Player } from '../model';

/** "Female · Rating 7.5 · Level 6" */
export function describePlayer(
  player: Partial<Pick<Player, 'gender' | 'level' | 'rating'>>,
): string {
  const genderLabel = player.gender && GENDER_LABELS[player.gender];
  return [genderLabel, describeStrength([player])].filter(Boolean).join(' · ');
}
