import type { ReactElement } from 'react';

import { MAX_SOCIAL_ROUNDS } from '../../../rules';
import { Stepper } from '../../kit';
import type { StepProps } from '../wizardFlow';
import { getRoundCount } from './socialDraft';

export function RoundCountField({ draft, updateDraft }: Omit<StepProps, 'roster'>): ReactElement {
  return (
    <Stepper
      label="Rounds"
      hint={
        draft.social.rounds === undefined
          ? 'As many as fit the time'
          : 'You can add more on the day'
      }
      value={getRoundCount(draft)}
      min={1}
      max={MAX_SOCIAL_ROUNDS}
      onChange={(rounds) => updateDraft({ social: { ...draft.social, rounds } })}
    />
  );
}
