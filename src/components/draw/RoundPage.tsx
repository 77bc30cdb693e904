import { chunk } from 'es-toolkit';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { getAt, includesEntry, resolveDraw, type DrawMatch, type Tournament } from '../../rules';
import { BracketRow, CONNECTOR_WIDTH } from './BracketRow';
import { createMatchCardModel } from './matchCardModel';

const NEXT_ROUND_VISIBLE_WIDTH = 68;
const MAX_CARD_WIDTH = 350;

/** Time for the list to lay out the rows around an estimated offset. */
const SCROLL_RETRY_MS = 100;

interface RoundPageProps {
  tournament: Tournament;
  /** A round before the final. */
  matches: DrawMatch[];
  highlightedId?: string;
  onOpenMatch: (matchId: string) => void;
  onShowNextRound: () => void;
}

export function RoundPage({
  tournament,
  matches,
  highlightedId,
  onOpenMatch,
  onShowNextRound,
}: RoundPageProps): ReactElement {
  const list = useRef<FlatList<DrawMatch[]>>(null);
  const { width } = useSafeAreaFrame();
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    width - SPACING.md - 2 * CONNECTOR_WIDTH - NEXT_ROUND_VISIBLE_WIDTH,
  );
  const pairs = chunk(matches, 2);
  const highlightedIndex = highlightedId
    ? pairs.findIndex((pair) => pair.some((match) => includesEntry(match, highlightedId)))
    : -1;

  useEffect(() => {
    if (highlightedIndex >= 0)
      list.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.3 });
  }, [highlightedIndex]);

  function renderPair({ item: pair }: { item: DrawMatch[] }): ReactElement {
    const { node } = getAt(pair, 0);
    const nextMatch = getAt(resolveDraw(tournament), (node.nextNode ?? node).index);
    return (
      <BracketRow
        feeders={pair.map((match) => createMatchCardModel(tournament, match, highlightedId))}
        nextMatch={createMatchCardModel(tournament, nextMatch, highlightedId)}
        cardWidth={cardWidth}
        onOpenMatch={onOpenMatch}
        onShowNextRound={onShowNextRound}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      data={pairs}
      keyExtractor={(pair) => getAt(pair, 0).node.id}
      renderItem={renderPair}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      contentContainerStyle={styles.content}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(
          () => list.current?.scrollToIndex({ index, viewPosition: 0.3 }),
          SCROLL_RETRY_MS,
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
