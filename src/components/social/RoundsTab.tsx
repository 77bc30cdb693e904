import { useState, type ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  countUngeneratedRounds,
  findCurrentRound,
  findOutdatedRound,
  formatCount,
  formatEntryNames,
  getEntryNoun,
  listRoundMatches,
  listUnscoredRounds,
  reshuffleRounds,
  type Social,
  type SocialRound,
} from '../../rules';
import { Button, Card, ListPage, ListRow, Page, Row, Section, TabStrip, Text } from '../kit';
import type { OpenMatch } from '../schedule/useOpenMatch';
import { CurrentRound } from './CurrentRound';
import { MoreRoundsButtons } from './MoreRoundsButtons';
import { OutdatedRoundNotice } from './OutdatedRoundNotice';
import { RoundMatch } from './RoundMatch';
import { SwapSheet } from './SwapSheet';

interface RoundsTabProps {
  social: Social;
  onOpenMatch: OpenMatch;
}

/** One round at a time: who is on which court, and who rests. */
export function RoundsTab({ social, onOpenMatch }: RoundsTabProps): ReactElement {
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const isOpen = social.finishedAt === undefined;
  const outdatedRound = isOpen && findOutdatedRound(social);
  const round =
    social.rounds.find(({ number }) => number === selectedNumber) ??
    findCurrentRound(social) ??
    social.rounds.at(-1);
  // Round 1 is discarded if too few players remain before it has a score.
  if (!round) return <Page>{isOpen && <CurrentRound social={social} />}</Page>;

  return (
    <>
      <TabStrip
        label="Rounds"
        tabs={social.rounds.map(({ number }) => ({ value: number, label: `Round ${number}` }))}
        value={round.number}
        onChange={setSelectedNumber}
      />
      <ListPage
        items={listRoundMatches(social, round)}
        getKey={(match) => match.id}
        initialNumToRender={6}
        renderItem={(match) => <RoundMatch social={social} match={match} onPress={onOpenMatch} />}
        header={outdatedRound && <OutdatedRoundNotice social={social} round={outdatedRound} />}
        footer={
          <>
            <Card flush testID="resting">
              <ListRow
                icon="cafe-outline"
                title={round.restingIds.length > 0 ? 'Resting' : 'Nobody rests'}
                description={formatEntryNames(social, round.restingIds)}
              />
            </Card>
            {isOpen && listUnscoredRounds(social).includes(round) && (
              <RoundButtons social={social} round={round} />
            )}
            {isOpen && <MoreRounds social={social} />}
          </>
        }
      />
    </>
  );
}

function MoreRounds({ social }: { social: Social }): ReactElement {
  const title = `${social.rounds.length} of ${formatCount(social.config.rounds, 'round')} drawn`;
  return (
    <Section title={title} icon="layers">
      {countUngeneratedRounds(social) > 0 && (
        <Text variant="small" color="textMuted">
          The next round is drawn as soon as the last score is in.
        </Text>
      )}
      <MoreRoundsButtons social={social} />
    </Section>
  );
}

function RoundButtons({ social, round }: { social: Social; round: SocialRound }): ReactElement {
  const openSheet = useOpenSheet();
  const runCommand = useCommand(social);
  return (
    <Row wrap>
      <Button
        fill
        variant="secondary"
        icon="swap-vertical"
        label="Swap"
        accessibilityLabel={`Swap two ${getEntryNoun(social)}s in round ${round.number}`}
        onPress={() => openSheet(<SwapSheet social={social} round={round} />)}
      />
      <Button
        fill
        showsProgress
        variant="secondary"
        icon="shuffle"
        label="Reshuffle"
        accessibilityLabel={`Reshuffle from round ${round.number}`}
        onPress={() => runCommand(reshuffleRounds, { roundNumber: round.number })}
      />
    </Row>
  );
}
