import { describeStrength } from '../entries';
import { GENDER_LABELS, type Player } from '../model';

/** "Female · Rating 7.5 · Level 6" */
export function describePlayer(
  player: Partial<Pick<Player, 'gender' | 'level' | 'rating'>>,
): string {
  const genderLabel = player.gender && GENDER_LABELS[player.gender];
  // describeStrength reads only `level` and `rating`.
  return [genderLabel, describeStrength([player as Player])].filter(Boolean).join(' · ');
}
