import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useClub } from '../../../contexts/ClubContext';
import { useCurrentSheet } from '../../../contexts/SheetContext';
import { useToasts } from '../../../contexts/ToastContext';
import { useNow } from '../../../hooks/useNow';
import { useSave } from '../../../hooks/useSave';
import {
  formatCount,
  getById,
  getMissingChoice,
  hasNewStrength,
  indexById,
  planImport,
} from '../../../rules';
import type { Category, Discipline, ImportPlan, ImportRow, RosterReading } from '../../../rules';
import { Button, Card, ListPage, Notice, Sheet, SwitchRow, Text } from '../../kit';
import { MissingGendersCard } from './MissingGendersCard';
import { PreviewRow } from './PreviewRow';
import {
  describeMissingChoices,
  describeRows,
  describeSavedPlan,
  getConfirmLabel,
  listPlanWarnings,
} from './previewText';
import { ReadingProblems } from './ReadingProblems';

export interface PasteTarget {
  category: Category;
  discipline: Discipline;
  /** Called after the plan's players are saved. */
  onEnter: (plan: ImportPlan) => void;
}

interface PreviewSheetProps {
  reading: RosterReading;
  initialRows: ImportRow[];
  target?: PasteTarget;
  onSaved: () => void;
}

/** Shows what a paste would do, and takes the organiser's choices before anything is saved. */
export function PreviewSheet({
  reading,
  initialRows,
  target,
  onSaved,
}: PreviewSheetProps): ReactElement {
  const { roster } = useClub();
  const { close } = useCurrentSheet();
  const { showMessage } = useToasts();
  const saveWrite = useSave();
  const now = useNow();
  const [rows, setRows] = useState(initialRows);
  const [updatesStrength, setUpdatesStrength] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const rowsById = indexById(rows);
  const plan = planImport(rows, { category: target?.category, updatesStrength }, now);
  const missingChoices = describeMissingChoices(rows);
  const newStrengthCount = rows.filter((row) => row.isIncluded && hasNewStrength(row)).length;
  // The order comes from `initialRows`, so that a row does not move when its choice is made.
  const orderedIds = partition(initialRows, needsReview)
    .flat()
    .map((row) => row.id);

  function updateRows(predicate: (row: ImportRow) => boolean, changes: Partial<ImportRow>): void {
    setRows((current) => current.map((row) => (predicate(row) ? { ...row, ...changes } : row)));
  }

  function findPartner({ id, pasted: { pairId } }: ImportRow): ImportRow | undefined {
    if (pairId === undefined || target?.discipline !== 'doubles') return undefined;
    return rows.find((row) => row.pasted.pairId === pairId && row.id !== id);
  }

  async function savePlan(): Promise<void> {
    setIsSubmitted(true);
    if (missingChoices) return;
    const players = [...plan.newPlayers, ...plan.updatedPlayers];
    if (!(await saveWrite(() => roster.savePlayers(players)))) return;
    if (target) target.onEnter(plan);
    else showMessage(describeSavedPlan(plan));
    close();
    onSaved();
  }

  return (
    <Sheet
      title="Check the list"
      fullHeight
      hasUnsavedChanges={rows !== initialRows}
      footer={
        <>
          {isSubmitted && missingChoices ? (
            <Notice tone="danger" message={missingChoices} />
          ) : (
            <Text variant="small" color="textMuted" centered accessibilityLiveRegion="polite">
              {describeRows(rows)}
            </Text>
          )}
          <Button
            label={getConfirmLabel(rows, plan, target !== undefined)}
            showsProgress
            onPress={savePlan}
          />
        </>
      }
    >
      <ListPage
        joined
        items={orderedIds}
        getKey={(id) => id}
        header={
          <>
            <ReadingProblems reading={reading} />
            {target &&
              listPlanWarnings(plan, target.category, target.discipline).map((message) => (
                <Notice key={message} tone="warning" message={message} />
              ))}
            {initialRows.filter((row) => getMissingChoice(row) === 'gender').length > 1 && (
              <MissingGendersCard
                missingCount={rows.filter((row) => getMissingChoice(row) === 'gender').length}
                onChoose={(gender) =>
                  updateRows((row) => getMissingChoice(row) === 'gender', { gender })
                }
              />
            )}
            {newStrengthCount > 0 && (
              <Card>
                <SwitchRow
                  label="Update levels and ratings"
                  hint={`The list has new ones for ${formatCount(newStrengthCount, 'player')} on the roster.`}
                  value={updatesStrength}
                  onChange={setUpdatesStrength}
                />
              </Card>
            )}
            <Text variant="small" color="textMuted">
              Untick anyone to leave them out.
            </Text>
          </>
        }
        renderItem={(id) => (
          <PreviewRow
            row={getById(rowsById, id)}
            partner={findPartner(getById(rowsById, id))}
            onChange={(changes) => updateRows((row) => row.id === id, changes)}
          />
        )}
      />
    </Sheet>
  );
}

/** Whether `row` has a missing choice, a guessed match or a default exclusion. */
function needsReview(row: ImportRow): boolean {
  return getMissingChoice(row) !== undefined || row.candidates.length > 0 || !row.isIncluded;
}
