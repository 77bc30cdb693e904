import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  clearSocialResult,
  getSocialMatchDetails,
  hasScore,
  recordSocialResult,
  type Social,
} from '../../rules';
import { ScoreSheet } from '../score/ScoreSheet';

interface SocialScoreSheetProps {
  social: Social;
  matchId: string;
}

export function SocialScoreSheet({ social, matchId }: SocialScoreSheetProps): ReactElement {
  const runCommand = useCommand(social);
  const match = social.matches[matchId];
  return (
    <ScoreSheet
      details={getSocialMatchDetails(social, matchId)}
      sport={social.sport}
      savedScore={hasScore(match) ? match : undefined}
      onSave={(score) => runCommand(recordSocialResult, { matchId, score })}
      onClear={() => runCommand(clearSocialResult, { matchId })}
    />
  );
}
