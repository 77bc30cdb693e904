import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  describeMatchCourt,
  getEntryName,
  getEntryNoun,
  listRoundMatches,
  swapPlayers,
  validatePlayerSwap,
  type Social,
  type SocialRound,
} from '../../rules';
import { NameListSheet } from '../players/NameListSheet';

/** These refusals need no explanation, so their candidates are not listed. */
const HIDDEN_REFUSAL_CODES = ['no_change', 'not_mixed'];

interface SwapCandidate {
  id: string;
  name: string;
  description: string;
}

interface SwapSheetProps {
  social: Social;
  round: SocialRound;
}

/** Asks for one entry of `round`, then for the entry to swap it with. */
export function SwapSheet({ social, round }: SwapSheetProps): ReactElement {
  const openSheet = useOpenSheet();
  const runCommand = useCommand(social);
  const candidates = listCandidates(social, round);
  const roundNumber = round.number;

  function selectFirst(first: SwapCandidate): void {
    const otherCandidates = candidates.filter(({ id }) => {
      const refusal = validatePlayerSwap(social, { roundNumber, entryIds: [first.id, id] });
      return !refusal || !HIDDEN_REFUSAL_CODES.includes(refusal.code);
    });
    openSheet(
      <NameListSheet
        title="Swap with"
        message={`Who changes places with ${first.name} in round ${roundNumber}?`}
        items={otherCandidates}
        onSelect={({ id }) => runCommand(swapPlayers, { roundNumber, entryIds: [first.id, id] })}
      />,
    );
  }

  return (
    <NameListSheet
      title={`Swap in round ${roundNumber}`}
      message={`Choose the first ${getEntryNoun(social)}.`}
      items={candidates}
      onSelect={selectFirst}
    />
  );
}

function listCandidates(social: Social, round: SocialRound): SwapCandidate[] {
  const playing = listRoundMatches(social, round).flatMap((match) =>
    [match.entryAIds, match.entryBIds].flatMap((side) =>
      side.map((id) => {
        const partnerId = side.find((entryId) => entryId !== id);
        const court = describeMatchCourt(social, match);
        return {
          id,
          description: partnerId ? `${court}, with ${getEntryName(social, partnerId)}` : court,
        };
      }),
    ),
  );
  const resting = round.restingIds.map((id) => ({ id, description: 'Resting' }));
  return [...playing, ...resting].map((item) => ({ ...item, name: getEntryName(social, item.id) }));
}
