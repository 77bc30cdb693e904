import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  checkSocialFeasibility,
  findRestProblem,
  formatCount,
  formatTimeFrom,
  getAttendance,
  MATCH_FORMATS,
  SOCIAL_FORMATS,
  type RestProblem,
} from '../../../rules';
import { Button, Card, Hero, Notice, Page, Pill, Row } from '../../kit';
import { resizeCourtNames } from '../CourtsStep';
import { formatEntryCount } from '../draftEntries';
import type { EventDraft } from '../eventDraft';
import { FeasibilityReport } from '../FeasibilityReport';
import { listCommonSuggestions, type CheckDraft } from '../suggestions';
import type { StepProps, Suggestion } from '../wizardFlow';
import { RoundCountField } from './RoundCountField';
import { countFittingRounds, getRoundCount, previewSocial, suggestMixin } from './socialDraft';

export function SocialCheckStep({ draft, roster, updateDraft }: StepProps): ReactElement {
  const checkDraft: CheckDraft = (candidate) =>
    checkSocialFeasibility(previewSocial(candidate, roster));
  const preview = previewSocial(draft, roster);
  const feasibility = checkSocialFeasibility(preview);
  const { entryIds, pools, matchCount } = getAttendance(preview);
  const restCount = sumBy(pools, (pool) => pool.restCount);
  const restProblem = findRestProblem(preview);
  const restFix = restProblem && suggestRestFix(draft, restProblem);
  const courts = formatCount(draft.courtNames.length, 'court');
  const facts = [
    formatEntryCount(draft, entryIds.length),
    formatCount(preview.config.rounds, 'round'),
    `ends about ${formatTimeFrom(feasibility.expectedFinish, draft.date)}`,
  ];

  return (
    <Page>
      <Hero
        label={SOCIAL_FORMATS[draft.social.format].label}
        title={preview.name}
        description={facts.join(', ')}
      />
      <Row wrap>
        <Pill icon="tennisball-outline" label={MATCH_FORMATS[draft.matchFormat].label} />
        <Pill
          icon="grid-outline"
          label={matchCount < draft.courtNames.length ? `Uses ${matchCount} of ${courts}` : courts}
        />
        <Pill
          icon="cafe-outline"
          label={
            restCount > 0
              ? `${formatEntryCount(draft, restCount)} resting each round`
              : 'Nobody rests'
          }
        />
      </Row>
      {restFix && (
        <Notice tone="warning" title={restProblem.title} message={restProblem.message}>
          <Button
            label={restFix.label}
            variant="secondary"
            onPress={() => updateDraft(restFix.changes)}
          />
        </Notice>
      )}
      <Card>
        <RoundCountField draft={draft} updateDraft={updateDraft} />
      </Card>
      <FeasibilityReport
        draft={draft}
        updateDraft={updateDraft}
        feasibility={feasibility}
        checkDraft={checkDraft}
        listSuggestions={() => listSuggestions(draft, checkDraft)}
      />
    </Page>
  );
}

function suggestRestFix(draft: EventDraft, { requiredCourtCount }: RestProblem): Suggestion {
  if (requiredCourtCount === undefined) return suggestMixin(draft);
  return {
    label: `Use ${formatCount(requiredCourtCount, 'court')}`,
    changes: { courtNames: resizeCourtNames(draft.courtNames, requiredCourtCount) },
  };
}

function listSuggestions(draft: EventDraft, checkDraft: CheckDraft): Suggestion[] {
  // A round takes as long on any number of courts, so adding one does not shorten a social.
  const suggestions = listCommonSuggestions(draft, checkDraft).filter(
    ({ changes }) => !changes.courtNames,
  );
  const rounds = countFittingRounds(draft);
  if (rounds >= getRoundCount(draft)) return suggestions;
  const changes = { social: { ...draft.social, rounds } };
  return [{ label: `Play ${formatCount(rounds, 'round')}`, changes }, ...suggestions];
}
