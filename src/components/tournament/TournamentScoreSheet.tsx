import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  clearResult,
  getById,
  getTournamentMatchDetails,
  hasScore,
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
  const isLoserWithdrawn =
    savedScore && savedScore.status !== 'done'
      ? listLoserIds(savedScore).every((entryId) => getById(tournament.entries, entryId).withdrawn)
      : undefined;

  return (
    <ScoreSheet
      details={getTournamentMatchDetails(tournament, matchId)}
      sport={tournament.sport}
      savedScore={savedScore}
      canWithdraw={!savedScore?.automatic}
      isLoserWithdrawn={isLoserWithdrawn}
      onSave={(score, withdrawLoser) => runCommand(recordResult, { matchId, score, withdrawLoser })}
      onClear={() => runCommand(clearResult, { matchId })}
    />
  );
}
