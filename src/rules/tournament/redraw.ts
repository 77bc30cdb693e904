// Changes that make the whole draw again, which are possible only before play.
import { indexById } from '../common';
import { createDraw, getMaxSeedCount, listSeeds, validateEntryCount } from '../draws';
import { deleteEntry, formatPlayerNames, getEntryName, insertEntry } from '../events';
import {
  createRefusal,
  type Action,
  type Command,
  type CommandContext,
  type Outcome,
  type Player,
  type Tournament,
  type Warning,
} from '../model';
import { completeChange } from './completeChange';
import { validateTournamentEntry } from './repairs';

const REDRAW_WARNING: Warning = {
  title: 'Make the draw again?',
  message:
    'Every line is drawn afresh, so a draw you have already shared or printed will be out of date.',
  confirmLabel: 'Redraw',
};

export const redrawTournament: Command<Tournament, undefined> = (tournament, _input, context) =>
  redrawEntries(
    tournament,
    tournament,
    { type: 'redraw', description: 'Made the draw again' },
    context,
  );

export const addEntry: Command<Tournament, { players: Player[] }> = (
  tournament,
  { players },
  context,
) => {
  const refusal = validateTournamentEntry(tournament, players);
  if (refusal) return refusal;
  const action = { type: 'add_entry', description: `Added ${formatPlayerNames(players)}` };
  return redrawEntries(
    tournament,
    insertEntry(tournament, context.createId(), players),
    action,
    context,
  );
};

export const removeEntry: Command<Tournament, { entryId: string }> = (
  tournament,
  { entryId },
  context,
) => {
  const action = {
    type: 'remove_entry',
    description: `Removed ${getEntryName(tournament, entryId)}`,
  };
  return redrawEntries(tournament, deleteEntry(tournament, entryId), action, context);
};

function redrawEntries(
  before: Tournament,
  edited: Tournament,
  action: Action,
  { now, random }: CommandContext,
): Outcome<Tournament> {
  if (before.status !== 'draft')
    return createRefusal('already_live', 'The draw cannot be made again once play has started.');
  const oldEntries = Object.values(edited.entries);
  const refusal = validateEntryCount(edited.config.format, oldEntries.length);
  if (refusal) return refusal;

  // Seeds are renumbered after a removal, and a smaller draw has room for fewer.
  const seeds = listSeeds(oldEntries).slice(0, getMaxSeedCount(oldEntries.length));
  const entries = oldEntries.map((entry) => ({
    ...entry,
    seed: seeds.includes(entry) ? seeds.indexOf(entry) + 1 : undefined,
  }));
  const redrawn = {
    ...edited,
    entries: indexById(entries),
    draw: createDraw(edited.config, entries, random),
    matches: {},
  };
  return { ...completeChange(before, redrawn, action, now), warning: REDRAW_WARNING };
}
