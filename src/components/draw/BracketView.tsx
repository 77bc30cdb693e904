import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import {
  getAt,
  getRoundHeading,
  isUnfinished,
  type Bracket,
  type DrawMatch,
  type Tournament,
} from '../../rules';
import { Deferred, EmptyState, Page, TabStrip } from '../kit';
import { FinalPage } from './FinalPage';
import { RoundPage } from './RoundPage';

interface BracketViewProps {
  tournament: Tournament;
  bracket: Bracket;
  highlightedId?: string;
  onOpenMatch: (matchId: string) => void;
}

/** One bracket, a round to a page. It opens on the first round that has matches to play. */
export function BracketView(props: BracketViewProps): ReactElement {
  const { rounds } = props.bracket;
  const { Pager } = useServices();
  const [chosenIndex, setChosenIndex] = useState(() =>
    rounds.findIndex((round) => round.some(isUnfinished)),
  );
  const pageIndex = chosenIndex in rounds ? chosenIndex : rounds.length - 1;
  const showNextRound = useCallback(() => setChosenIndex((index) => index + 1), []);

  if (rounds.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="git-merge-outline"
          title="No matches in this draw"
          message="It needs at least two entries, and fewer than that can reach it."
        />
      </Page>
    );
  }

  function renderRound(round: DrawMatch[]): ReactElement {
    if (round.length === 1) return <FinalPage {...props} />;
    return <RoundPage {...props} matches={round} onShowNextRound={showNextRound} />;
  }

  return (
    <>
      <TabStrip
        label="Rounds"
        tabs={rounds.map((round, index) => ({
          value: index,
          label: getRoundHeading(getAt(round, 0).node),
        }))}
        value={pageIndex}
        onChange={setChosenIndex}
      />
      <Pager key={rounds.length} pageIndex={pageIndex} onPageChange={setChosenIndex}>
        {rounds.map((round, index) => (
          <View key={getAt(round, 0).node.id} aria-hidden={index !== pageIndex} style={styles.page}>
            {/* Only the pages that one swipe can reach are rendered. */}
            <Deferred urgent={index === pageIndex}>
              {Math.abs(index - pageIndex) <= 1 && renderRound(round)}
            </Deferred>
          </View>
        ))}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
