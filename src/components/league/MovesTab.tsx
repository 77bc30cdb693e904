import type { ReactElement } from 'react';

import { buildMovesText, describeMove, getEntryName, listPeriodMoves } from '../../rules';
import { Button, EmptyState, IconTile, ListPage, ListRow } from '../kit';
import { useShareText } from '../share/useShareText';
import { openMember } from './leagueRoutes';
import { MOVE_STYLES } from './moveStyles';
import type { PeriodView } from './usePeriodView';

/** Who moved at the start of a period or during it, and why. */
export function MovesTab({ league, period }: PeriodView): ReactElement {
  const shareText = useShareText();
  const moves = listPeriodMoves(league, period);
  return (
    <ListPage
      joined
      items={moves}
      getKey={(move) => move.id}
      header={
        moves.length > 0 && (
          <Button
            label="Share ups and downs"
            icon="share-outline"
            variant="secondary"
            onPress={() => shareText(buildMovesText(league, period))}
          />
        )
      }
      empty={
        <EmptyState
          icon="swap-vertical"
          title="No moves in this period"
          message="Whoever goes up, goes down, joins or leaves is listed here with the reason."
        />
      }
      renderItem={(move) => (
        <ListRow
          leading={<IconTile {...MOVE_STYLES[move.kind]} />}
          title={getEntryName(league, move.entryId)}
          description={`${describeMove(league, move)} · ${move.reason}`}
          onPress={() => openMember(league, period, move.entryId)}
        />
      )}
    />
  );
}
