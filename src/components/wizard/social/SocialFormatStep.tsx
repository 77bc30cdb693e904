import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';

import { SOCIAL_FORMATS } from '../../../rules';
import { ChoiceField, Page, toOptions } from '../../kit';
import { RankByField } from '../../social/RankByField';
import { MatchFormatField } from '../MatchFormatField';
import type { StepProps } from '../wizardFlow';
import { RoundCountField } from './RoundCountField';
import { selectSocialFormat } from './socialDraft';

const FORMAT_OPTIONS = toOptions(mapValues(SOCIAL_FORMATS, ({ label }) => label));

export function SocialFormatStep({ draft, updateDraft }: StepProps): ReactElement {
  const { format, rankBy } = draft.social;
  return (
    <Page>
      <ChoiceField
        label="Format"
        hint={SOCIAL_FORMATS[format].description}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => updateDraft(selectSocialFormat(draft, value))}
      />
      <MatchFormatField draft={draft} updateDraft={updateDraft} />
      <RoundCountField draft={draft} updateDraft={updateDraft} />
      <RankByField
        sport={draft.sport}
        value={rankBy}
        onChange={(value) => updateDraft({ social: { ...draft.social, rankBy: value } })}
      />
    </Page>
  );
}
