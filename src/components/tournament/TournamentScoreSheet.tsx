import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  clearResult,
  getById,
  getTournamentMatchDetails,
  hasScore,
  listIdsWithdrawnBy,
  listLoserIds,
  recordResult,
  type Tournament,
} from '../../rules';
import { ScoreSheet } from '../score/ScoreSheet';

interface TournamentScoreSheetProps {
  tournament: Tournament;
  matchId: string;
}

export function TournamentScoreSheet({
  tournament,
  matchId,
}: TournamentScoreSheetProps): ReactElement {
  const runCommand = useCommand(tournament);
  const record = tournament.matches[matchId];
  const savedScore = hasScore(record) ? record : undefined;
  const forfeit = savedScore?.status === 'done' ? undefined : savedScore;
  const isLoserWithdrawn =
    forfeit &&
    listLoserIds(forfeit).every((entryId) => getById(tournament.entries, entryId).withdrawn);
  // A withdrawal that this result did not cause is reversed on the Players tab.
  const canWithdraw = !isLoserWithdrawn || listIdsWithdrawnBy(tournament, matchId).length > 0;

  return (
    <ScoreSheet
      details={getTournamentMatchDetails(tournament, matchId)}
      sport={tournament.sport}
      savedScore={savedScore}
      canWithdraw={canWithdraw}
      isLoserWithdrawn={isLoserWithdrawn}
      onSave={(score, withdrawLoser) => runCommand(recordResult, { matchId, score, withdrawLoser })}
      onClear={() => runCommand(clearResult, { matchId })}
    />
  );
}
