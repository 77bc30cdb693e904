import { mapValues, range } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  CATEGORY_LABELS,
  DISCIPLINE_LABELS,
  hasGroups,
  listMatchFormats,
  MAX_GROUP_SIZE,
  MIN_GROUP_SIZE,
  TOURNAMENT_FORMATS,
  type Discipline,
} from '../../../rules';
import { Card, ChoiceField, Page, SwitchRow, toOptions } from '../../kit';
import { MatchFormatField, toFormatOption } from '../MatchFormatField';
import type { StepProps } from '../wizardFlow';
import type { TournamentOptions } from './tournamentOptions';

const FORMAT_OPTIONS = toOptions(mapValues(TOURNAMENT_FORMATS, ({ label }) => label));
const GROUP_SIZE_OPTIONS = range(MIN_GROUP_SIZE, MAX_GROUP_SIZE + 1).map((size) => ({
  value: size,
  label: String(size),
}));

export function FormatStep({ draft, updateDraft }: StepProps): ReactElement {
  const { format, groupSize, firstMatchConsolation, consolationMatchFormat } = draft.tournament;
  const updateOptions = (options: Partial<TournamentOptions>): void =>
    updateDraft({ tournament: { ...draft.tournament, ...options } });
  const matchFormats = listMatchFormats(draft.sport);
  const shorterFormats = matchFormats.slice(matchFormats.indexOf(draft.matchFormat) + 1);

  function selectDiscipline(discipline: Discipline): void {
    updateDraft({
      discipline,
      category: discipline === 'singles' && draft.category === 'mixed' ? 'open' : draft.category,
    });
  }

  return (
    <Page>
      <ChoiceField
        label="Format"
        hint={TOURNAMENT_FORMATS[format].description}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => updateOptions({ format: value })}
      />
      {hasGroups(format) && (
        <ChoiceField
          label="Group size"
          options={GROUP_SIZE_OPTIONS}
          value={groupSize}
          onChange={(value) => updateOptions({ groupSize: value })}
        />
      )}
      <ChoiceField
        label="Singles or doubles"
        options={toOptions(DISCIPLINE_LABELS)}
        value={draft.discipline}
        onChange={selectDiscipline}
      />
      <ChoiceField
        label="Category"
        options={toOptions(CATEGORY_LABELS)}
        value={draft.category}
        // Mixed is a doubles category.
        onChange={(category) =>
          updateDraft({ category, discipline: category === 'mixed' ? 'doubles' : draft.discipline })
        }
      />
      <MatchFormatField draft={draft} updateDraft={updateDraft} />
      {format === 'knockout_consolation' && (
        <Card>
          <SwitchRow
            label="Everyone gets two matches"
            hint="A player who had a bye joins the consolation on losing their first match."
            value={firstMatchConsolation}
            onChange={(value) => updateOptions({ firstMatchConsolation: value })}
          />
          {shorterFormats.length > 0 && (
            <ChoiceField
              label="Consolation matches"
              options={[
                { value: undefined, label: 'Same format' },
                ...shorterFormats.map(toFormatOption),
              ]}
              value={consolationMatchFormat}
              onChange={(value) => updateOptions({ consolationMatchFormat: value })}
            />
          )}
        </Card>
      )}
    </Page>
  );
}
