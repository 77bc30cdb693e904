import type { ReactElement } from 'react';

import { DISCIPLINE_LABELS, STRUCTURE_LABELS, type LeagueStructure } from '../../../rules';
import { ChoiceField, OptionCards, Page, toOptions, type IconName } from '../../kit';
import { MatchFormatField } from '../MatchFormatField';
import type { StepProps } from '../wizardFlow';
import { mergeLeagueOptions } from './leagueOptions';
import { MoreOptions } from './MoreOptions';

const STRUCTURE_DETAILS: Record<LeagueStructure, { icon: IconName; description: string }> = {
  boxes: { icon: 'reorder-four', description: 'One ladder, each box above the next' },
  pyramid: {
    icon: 'triangle-outline',
    description: 'Each level has twice the boxes of the one above',
  },
};

const STRUCTURE_OPTIONS = toOptions(STRUCTURE_LABELS).map((option) => ({
  ...option,
  ...STRUCTURE_DETAILS[option.value],
}));

export function LeagueFormatStep({ draft, updateDraft }: StepProps): ReactElement {
  return (
    <Page>
      <OptionCards
        label="Structure"
        options={STRUCTURE_OPTIONS}
        value={draft.league.structure}
        onChange={(structure) =>
          updateDraft(mergeLeagueOptions({ structure, moveCount: undefined }))
        }
      />
      <ChoiceField
        label="Singles or doubles"
        options={toOptions(DISCIPLINE_LABELS)}
        value={draft.discipline}
        onChange={(discipline) => updateDraft({ discipline })}
      />
      <MatchFormatField draft={draft} updateDraft={updateDraft} />
      <MoreOptions draft={draft} updateDraft={updateDraft} />
    </Page>
  );
}
