import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import {
  describePositions,
  getChampionTitle,
  getEntryName,
  type Bracket,
  type Tournament,
} from '../../rules';
import { Hero, Page } from '../kit';
import { MatchCard } from './MatchCard';
import { createMatchCardModel } from './matchCardModel';

interface FinalPageProps {
  tournament: Tournament;
  bracket: Bracket;
  highlightedId?: string;
  onOpenMatch: (matchId: string) => void;
}

export function FinalPage({
  tournament,
  bracket,
  highlightedId,
  onOpenMatch,
}: FinalPageProps): ReactElement {
  const styles = useStyles();
  const { stage, final, championId } = bracket;
  const pendingTitle =
    final.winner.kind === 'bye' || final.winner.kind === 'entry' ? 'No winner' : 'To be decided';
  return (
    <Page>
      <View>
        <MatchCard
          model={createMatchCardModel(tournament, final, highlightedId)}
          onPress={onOpenMatch}
        />
        <View style={styles.connector} />
        <Hero
          icon={championId ? 'trophy' : 'trophy-outline'}
          label={getChampionTitle(stage)}
          title={championId ? getEntryName(tournament, championId) : pendingTitle}
          description={describePositions(stage)}
        />
      </View>
    </Page>
  );
}

const useStyles = createStylesHook((palette) => ({
  connector: {
    alignSelf: 'center',
    width: 2,
    height: SPACING.xl,
    backgroundColor: palette.outline,
  },
}));
