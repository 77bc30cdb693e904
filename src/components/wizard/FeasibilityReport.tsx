import type { ReactElement } from 'react';

import { formatCount, formatMinutes, formatTimeFrom, type Feasibility } from '../../rules';
import { ListCard, ListRow, Notice, Pill, Section, Text, type PillProps } from '../kit';
import type { CheckDraft } from './suggestions';
import type { StepProps, Suggestion } from './wizardFlow';

interface FeasibilityReportProps extends Omit<StepProps, 'roster'> {
  feasibility: Feasibility;
  checkDraft: CheckDraft;
  listSuggestions: () => Suggestion[];
}

/** Says whether the day fits and, if not, by how much it overruns and what would help. */
export function FeasibilityReport({
  draft,
  updateDraft,
  feasibility,
  checkDraft,
  listSuggestions,
}: FeasibilityReportProps): ReactElement {
  if (!feasibility.failedTest) {
    const spareTime =
      feasibility.overrunMin < 0
        ? `with ${formatMinutes(-feasibility.overrunMin)} to spare`
        : 'with no time to spare';
    return (
      <Notice
        tone="primary"
        title="Fits"
        message={`Play should end by ${draft.finishTime}, ${spareTime}.`}
      />
    );
  }

  const suggestions = listSuggestions()
    .map((suggestion) => ({
      ...suggestion,
      result: checkDraft({ ...draft, ...suggestion.changes }),
    }))
    .sort(
      (first, second) =>
        Math.max(0, first.result.overrunMin) - Math.max(0, second.result.overrunMin),
    );
  return (
    <>
      <Notice
        tone="warning"
        title={`Does not fit: ${formatCount(feasibility.overrunMin, 'minute')} over`}
        message={explainOverrun(feasibility)}
      />
      <Section title="Suggestions" icon="bulb">
        <ListCard>
          {suggestions.map(({ label, changes, result }) => (
            <ListRow
              key={label}
              title={label}
              description={`Ends about ${formatTimeFrom(result.expectedFinish, draft.date)}`}
              trailing={<Pill {...getResultPill(result, feasibility)} />}
              onPress={() => updateDraft(changes)}
            />
          ))}
        </ListCard>
        <Text variant="small" color="textMuted">
          Tap one to apply it, or go ahead and create the event as it is.
        </Text>
      </Section>
    </>
  );
}

function explainOverrun({
  failedTest,
  matchCount,
  slotCount,
  criticalPathMin,
  windowMin,
}: Feasibility): string {
  if (failedTest === 'slots')
    return `The courts have room for ${slotCount} of the ${formatCount(matchCount, 'match', 'matches')}.`;
  if (failedTest === 'criticalPath') {
    return `The rounds take ${formatMinutes(criticalPathMin)} one after another, and you have ${formatMinutes(windowMin)}.`;
  }
  return 'Some courts will stand empty while later rounds wait for earlier ones.';
}

function getResultPill(result: Feasibility, current: Feasibility): PillProps {
  if (!result.failedTest) return { label: 'Would fit', tone: 'primary', icon: 'checkmark' };
  return result.overrunMin < current.overrunMin
    ? { label: 'Still over', tone: 'warning' }
    : { label: 'No sooner', tone: 'neutral' };
}
