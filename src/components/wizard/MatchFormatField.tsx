import type { ReactElement } from 'react';

import {
  listMatchFormats,
  MATCH_FORMATS,
  MAX_MATCH_MINUTES,
  MIN_MATCH_MINUTES,
  type MatchFormat,
} from '../../rules';
import { ChoiceField, Stepper, type Option } from '../kit';
import { selectMatchFormat } from './eventDraft';
import type { StepProps } from './wizardFlow';

export function toFormatOption(format: MatchFormat): Option<MatchFormat> {
  return { value: format, label: MATCH_FORMATS[format].label };
}

export function MatchFormatField({ draft, updateDraft }: Omit<StepProps, 'roster'>): ReactElement {
  const hasTimedMatches =
    draft.matchFormat === 'timed' || draft.tournament.consolationMatchFormat === 'timed';
  return (
    <>
      <ChoiceField
        label="Match format"
        hint={MATCH_FORMATS[draft.matchFormat].description}
        options={listMatchFormats(draft.sport).map(toFormatOption)}
        value={draft.matchFormat}
        onChange={(matchFormat) => updateDraft(selectMatchFormat(draft, matchFormat))}
      />
      {hasTimedMatches && (
        <Stepper
          label="Timed match minutes"
          value={draft.timedMin}
          min={MIN_MATCH_MINUTES}
          max={MAX_MATCH_MINUTES}
          step={5}
          onChange={(timedMin) => updateDraft({ timedMin, avgMatchMin: undefined })}
        />
      )}
    </>
  );
}
