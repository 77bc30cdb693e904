import { lowerFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  applyCorrectionMoves,
  declineCorrectionMoves,
  describeMove,
  getEntryName,
  listCorrectionMoves,
  type League,
} from '../../rules';
import { Button, Notice } from '../kit';

/** Offers the moves that a correction to the period just closed calls for, if there are any. */
export function CorrectionOffer({ league }: { league: League }): ReactElement | null {
  const runCommand = useCommand(league);
  const moves = listCorrectionMoves(league);
  if (moves.length === 0) return null;

  const lines = moves.map(
    (move) =>
      `${getEntryName(league, move.entryId)} should now go ${lowerFirst(describeMove(league, move))}.`,
  );
  return (
    <Notice tone="warning" title="A correction changes who moves" message={lines.join('\n')}>
      <Button
        label="Make the exchange"
        onPress={() => runCommand(applyCorrectionMoves, undefined)}
      />
      <Button
        label="Keep the boxes as they are"
        variant="text"
        onPress={() => runCommand(declineCorrectionMoves, undefined)}
      />
    </Notice>
  );
}
