import type { ReactElement } from 'react';

import {
  describeMatchCourt,
  describeSocialMatch,
  formatTime,
  getEntryPlayers,
  hasScore,
  type Match,
  type Side,
  type Social,
} from '../../rules';
import { MatchCard } from '../draw/MatchCard';
import {
  getResultPill,
  listSetCells,
  type MatchCardModel,
  type SideModel,
} from '../draw/matchCardModel';
import { Column, Text, type PillProps } from '../kit';
import type { OpenMatch } from '../schedule/useOpenMatch';

interface RoundMatchProps {
  social: Social;
  match: Match;
  onPress: OpenMatch;
}

export function RoundMatch({ social, match, onPress }: RoundMatchProps): ReactElement {
  const courtName = describeMatchCourt(social, match);
  const pill = getStatusPill(social, match);
  const model: MatchCardModel = {
    id: match.id,
    status: match.status,
    pill,
    sides: { a: createSideModel(social, match, 'a'), b: createSideModel(social, match, 'b') },
    accessibilityLabel: `${courtName}: ${describeSocialMatch(social, match)}${pill ? `. ${pill.label}` : ''}`,
    isPressable: social.status !== 'locked',
  };
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        {courtName}
      </Text>
      <MatchCard model={model} onPress={onPress} />
    </Column>
  );
}

function createSideModel(social: Social, match: Match, side: Side): SideModel {
  const entryIds = side === 'a' ? match.entryAIds : match.entryBIds;
  return {
    names: entryIds.flatMap((entryId) => getEntryPlayers(social, entryId)).map(({ name }) => name),
    isEntry: true,
    isWinner: match.winner === side,
    isHighlighted: false,
    sets: listSetCells(match.sets, side),
  };
}

function getStatusPill(social: Social, match: Match): PillProps | undefined {
  const { status, scheduledAt } = match;
  if (status === 'playing') return { label: 'Playing', tone: 'primary', icon: 'radio-button-on' };
  if (hasScore(match)) return getResultPill(match);
  if (social.finishedAt !== undefined) return { label: 'Not played', tone: 'neutral' };
  if (scheduledAt === undefined) return undefined;
  return { label: `Not before ${formatTime(scheduledAt)}`, tone: 'info', icon: 'time-outline' };
}
