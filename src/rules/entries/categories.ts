import { formatList } from '../common';
import { CATEGORY_LABELS } from '../events';
import {
  createRefusal,
  type Category,
  type Discipline,
  type EventBase,
  type Player,
  type Refusal,
} from '../model';

/** A player whose gender is `x` may fill any place. */
export function isEligible(category: Category, { gender }: Player): boolean {
  return !(category === 'men' && gender === 'f') && !(category === 'ladies' && gender === 'm');
}

export function canPartner(category: Category, first: Player, second: Player): boolean {
  if (first.id === second.id) return false;
  return category !== 'mixed' || first.gender !== second.gender || first.gender === 'x';
}

export function getEntrySize(discipline: Discipline): number {
  return discipline === 'doubles' ? 2 : 1;
}

/** Returns the refusal for `players` who cannot join `event` as one entry. */
export function validateNewEntry(
  event: Pick<EventBase, 'players'>,
  players: Player[],
  discipline: Discipline,
  category: Category = 'open',
): Refusal | undefined {
  const [first, second] = players;
  if (!first || players.length !== getEntrySize(discipline)) {
    return createRefusal(
      'entry_size',
      discipline === 'doubles' ? 'Choose two players.' : 'Choose one player.',
    );
  }
  const enteredPlayer = players.find((player) => player.id in event.players);
  if (enteredPlayer)
    return createRefusal('already_entered', `${enteredPlayer.name} is already in this event.`);

  const ineligiblePlayer = players.find((player) => !isEligible(category, player));
  if (ineligiblePlayer) {
    const categoryName = CATEGORY_LABELS[category].toLowerCase();
    return createRefusal(
      'ineligible',
      `${ineligiblePlayer.name} cannot enter a ${categoryName} event.`,
    );
  }
  if (second && !canPartner(category, first, second)) {
    return createRefusal(
      'ineligible',
      `${formatList([first.name, second.name])} cannot be a pair in this event.`,
    );
  }
  return undefined;
}
