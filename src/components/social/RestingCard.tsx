import { useState, type ReactElement } from 'react';

import {
  formatCount,
  formatEntryNames,
  getEntryNoun,
  isPresent,
  listPlayingEntryIds,
  type Social,
  type SocialRound,
} from '../../rules';
import { Card, Icon, ListRow } from '../kit';

/** A longer list is collapsed, so that the courts stay on screen. */
const MAX_LISTED_COUNT = 6;

interface RestingCardProps {
  social: Social;
  round: SocialRound;
}

export function RestingCard({ social, round }: RestingCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // A match of the next round starts early when its court and its players are free.
  const playingIds = listPlayingEntryIds(social);
  const restingIds = round.restingIds.filter(
    (entryId) => isPresent(social.entries[entryId]) && !playingIds.includes(entryId),
  );
  const isCollapsible = restingIds.length > MAX_LISTED_COUNT;
  const resting =
    isCollapsible && !isExpanded
      ? formatCount(restingIds.length, getEntryNoun(social))
      : formatEntryNames(social, restingIds);

  return (
    <Card flush>
      <ListRow
        icon="sync"
        title={`Round ${round.number} of ${social.config.rounds}`}
        description={restingIds.length > 0 ? `Resting: ${resting}` : 'Nobody is resting'}
        trailing={isCollapsible && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={isCollapsible ? () => setIsExpanded(!isExpanded) : undefined}
      />
    </Card>
  );
}
