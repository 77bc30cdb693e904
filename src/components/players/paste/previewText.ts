import { groupBy, isNotNil } from 'es-toolkit';

import {
  CATEGORY_LABELS,
  formatCount,
  formatList,
  formatPlayerNames,
  getKnownPlayer,
  getMissingChoice,
} from '../../../rules';
import type { Category, Discipline, ImportPlan, ImportRow } from '../../../rules';

const MAX_LISTED_NAMES = 3;

/** "12 new · 3 on the roster · 1 left out" */
export function describeRows(rows: ImportRow[]): string {
  const includedRows = rows.filter((row) => row.isIncluded);
  const counts = {
    new: includedRows.filter((row) => row.identity === 'new').length,
    'on the roster': includedRows.filter(getKnownPlayer).length,
    'to choose': includedRows.filter((row) => !row.identity).length,
    'left out': rows.length - includedRows.length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => formatCount(count, label, label))
    .join(' · ');
}

export function describeMissingChoices(rows: ImportRow[]): string | undefined {
  const listNames = (choice: 'identity' | 'gender'): string =>
    formatNames(
      rows.filter((row) => getMissingChoice(row) === choice).map((row) => row.pasted.name),
    );
  const ambiguousNames = listNames('identity');
  if (ambiguousNames) return `Choose who is meant by ${ambiguousNames}.`;

  const knownPlayers = rows
    .filter((row) => row.isIncluded)
    .map(getKnownPlayer)
    .filter(isNotNil);
  const [, repeatedPlayer] =
    Object.values(groupBy(knownPlayers, (player) => player.id)).find((group) => group.length > 1) ??
    [];
  if (repeatedPlayer)
    return `${repeatedPlayer.name} is chosen twice. Change or untick one of them.`;

  const namesWithoutGender = listNames('gender');
  return namesWithoutGender ? `Choose a gender for ${namesWithoutGender}.` : undefined;
}

/** Counts the rows that still have a missing choice, which `plan` does not. */
export function getConfirmLabel(rows: ImportRow[], plan: ImportPlan, isEntering: boolean): string {
  const missingCount = rows.filter(getMissingChoice).length;
  if (isEntering)
    return `Enter ${formatCount(plan.eligiblePlayers.length + missingCount, 'player')}`;
  const newCount = rows.filter((row) => row.isIncluded && row.identity === 'new').length;
  if (newCount > 0) return `Add ${formatCount(newCount, 'player')}`;
  const updatedCount = plan.updatedPlayers.length;
  return updatedCount > 0 ? `Update ${formatCount(updatedCount, 'player')}` : 'Done';
}

export function describeSavedPlan({ newPlayers, updatedPlayers }: ImportPlan): string {
  const sentences = [
    newPlayers.length > 0 && `Added ${formatCount(newPlayers.length, 'player')}.`,
    updatedPlayers.length > 0 && `Updated ${formatCount(updatedPlayers.length, 'player')}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'The roster is unchanged.';
}

export function listPlanWarnings(
  plan: ImportPlan,
  category: Category,
  discipline: Discipline,
): string[] {
  const categoryName = CATEGORY_LABELS[category].toLowerCase();
  const warnings: string[] = [];
  if (plan.ineligiblePlayers.length > 0) {
    const names = formatNames(plan.ineligiblePlayers.map((player) => player.name));
    warnings.push(`${names} cannot enter a ${categoryName} event, so will only be on the roster.`);
  }
  if (discipline === 'doubles' && plan.invalidPairs.length > 0) {
    const names = formatNames(plan.invalidPairs.map(formatPlayerNames));
    warnings.push(
      `${names} cannot play together in a ${categoryName} event, so will be given other partners.`,
    );
  }
  return warnings;
}

/** "Ann, Bea, Cat and 4 others" */
function formatNames(names: string[]): string {
  const otherCount = names.length - MAX_LISTED_NAMES;
  return formatList(
    otherCount > 0
      ? [...names.slice(0, MAX_LISTED_NAMES), formatCount(otherCount, 'other')]
      : names,
  );
}
