import { useState, type ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  addLatecomer,
  describeJoining,
  formatRoundsFrom,
  listUnstartedRounds,
  SOCIAL_FORMATS,
  type Social,
} from '../../rules';
import { Card, Notice, SwitchRow } from '../kit';
import { EntryPickerSheet } from '../players/EntryPickerSheet';

export function LateArrivalSheet({ social }: { social: Social }): ReactElement {
  const runCommand = useCommand(social);
  const [reshuffle, setReshuffle] = useState(social.status === 'draft');
  const [unstartedRound] = listUnstartedRounds(social);

  const header = unstartedRound ? (
    <Card>
      <SwitchRow
        label={`Reshuffle ${formatRoundsFrom(social, unstartedRound.number)}`}
        hint={
          reshuffle ? `They join from round ${unstartedRound.number}.` : describeJoining(social)
        }
        value={reshuffle}
        onChange={setReshuffle}
      />
    </Card>
  ) : (
    <Notice message={describeJoining(social)} />
  );

  return (
    <EntryPickerSheet
      title="Late arrival"
      confirmLabel="Add to the session"
      discipline={SOCIAL_FORMATS[social.config.format].discipline}
      excludedIds={Object.keys(social.players)}
      header={header}
      onConfirm={(players) => runCommand(addLatecomer, { players, reshuffle })}
    />
  );
}
