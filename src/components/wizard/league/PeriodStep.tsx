import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { countPeriodDays, formatCount, getPeriodEnd } from '../../../rules';
import { ChoiceField, DateField, Notice, Page } from '../../kit';
import type { StepProps } from '../wizardFlow';
import { mergeLeagueOptions } from './leagueOptions';

const LENGTH_OPTIONS = [4, 6, 8, 12].map((weekCount) => ({
  value: weekCount * daysInWeek,
  label: formatCount(weekCount, 'week'),
}));

export function PeriodStep({ draft, updateDraft }: StepProps): ReactElement {
  const start = draft.date;
  const { periodDays } = draft.league;
  const setPeriodDays = (dayCount: number): void =>
    updateDraft(mergeLeagueOptions({ periodDays: dayCount }));
  return (
    <Page>
      <DateField
        label="First period starts"
        value={start}
        onChange={(date) => updateDraft({ date })}
      />
      <ChoiceField
        label="Length of a period"
        options={LENGTH_OPTIONS}
        value={periodDays}
        onChange={setPeriodDays}
      />
      <DateField
        label="First period ends"
        value={getPeriodEnd(start, periodDays)}
        minDate={start}
        onChange={(end) => setPeriodDays(countPeriodDays({ start, end }))}
      />
      <Notice
        message={`Players have ${formatCount(periodDays, 'day')} to arrange their own matches. A period stays open until you start the next, and its end date can be changed.`}
      />
    </Page>
  );
}
