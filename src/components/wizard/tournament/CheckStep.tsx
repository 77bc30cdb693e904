import type { ReactElement } from 'react';

import {
  checkFeasibility,
  formatCount,
  formatTimeFrom,
  listBrackets,
  listTournamentFixtures,
  MATCH_FORMATS,
  MIN_GROUP_SIZE,
  TOURNAMENT_FORMATS,
  validateEntryCount,
} from '../../../rules';
import type { Feasibility, Tournament } from '../../../rules';
import { Button, Hero, Notice, Page, Pill, Row } from '../../kit';
import { formatEntryCount } from '../draftEntries';
import { createPreviewContext } from '../draftEvent';
import type { EventDraft } from '../eventDraft';
import { FeasibilityReport } from '../FeasibilityReport';
import { listCommonSuggestions, type CheckDraft } from '../suggestions';
import type { StepProps, Suggestion } from '../wizardFlow';
import { buildTournament } from './buildTournament';

export function CheckStep({ draft, roster, updateDraft }: StepProps): ReactElement {
  const buildPreview = (candidate: EventDraft): Tournament =>
    buildTournament(candidate, roster, createPreviewContext(candidate));
  const checkDraft: CheckDraft = (candidate) => checkTournament(buildPreview(candidate));
  const preview = buildPreview(draft);
  const feasibility = checkTournament(preview);
  const entryCount = Object.keys(preview.entries).length;
  const hasEmptyConsolation = listBrackets(preview).some(({ rounds }) => rounds.length === 0);
  const facts = [
    formatEntryCount(draft, entryCount),
    describeDraw(preview),
    formatCount(feasibility.matchCount, 'match', 'matches'),
    `ends about ${formatTimeFrom(feasibility.expectedFinish, draft.date)}`,
  ];

  return (
    <Page>
      <Hero
        label={TOURNAMENT_FORMATS[preview.config.format].label}
        title={preview.name}
        description={facts.join(', ')}
      />
      <Row wrap>
        <Pill icon="tennisball-outline" label={MATCH_FORMATS[draft.matchFormat].label} />
        <Pill icon="grid-outline" label={formatCount(draft.courtNames.length, 'court')} />
        <Pill icon="time-outline" label={`${draft.startTime} to ${draft.finishTime}`} />
      </Row>
      {hasEmptyConsolation && (
        <Notice
          tone="warning"
          title="No consolation matches"
          message={`With ${entryCount} entries there is only one first-round loser, so there is no consolation match or winner.`}
        >
          <Button
            label="Give everyone two matches"
            variant="secondary"
            onPress={() =>
              updateDraft({ tournament: { ...draft.tournament, firstMatchConsolation: true } })
            }
          />
        </Notice>
      )}
      <FeasibilityReport
        draft={draft}
        updateDraft={updateDraft}
        feasibility={feasibility}
        checkDraft={checkDraft}
        listSuggestions={() => [
          ...listCommonSuggestions(draft, checkDraft),
          ...suggestGroups(draft, entryCount),
        ]}
      />
    </Page>
  );
}

function checkTournament(tournament: Tournament): Feasibility {
  return checkFeasibility(tournament, listTournamentFixtures(tournament));
}

function describeDraw({ draw }: Tournament): string {
  if (draw.groups.length > 0) return formatCount(draw.groups.length, 'group');
  const byeCount = draw.lines.filter((line) => line === null).length;
  return byeCount === 0 ? 'no byes' : formatCount(byeCount, 'bye');
}

/** The smallest groups give the fewest matches. */
function suggestGroups({ tournament: options }: EventDraft, entryCount: number): Suggestion[] {
  const isAlreadyChosen = options.format === 'rr_groups' && options.groupSize === MIN_GROUP_SIZE;
  if (isAlreadyChosen || validateEntryCount('rr_groups', entryCount)) return [];
  return [
    {
      label: `Groups of ${MIN_GROUP_SIZE} without finals`,
      changes: { tournament: { ...options, format: 'rr_groups', groupSize: MIN_GROUP_SIZE } },
    },
  ];
}
