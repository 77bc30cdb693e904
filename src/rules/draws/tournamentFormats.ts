import { createRefusal, type Refusal, type TournamentFormat } from '../model';

export const MAX_TOURNAMENT_ENTRIES = 128;
export const MIN_GROUP_SIZE = 3;
export const MAX_GROUP_SIZE = 6;

const COMPASS_SIZES = [8, 16];

interface TournamentFormatRules {
  label: string;
  description: string;
  minEntryCount: number;
}

export const TOURNAMENT_FORMATS: Record<TournamentFormat, TournamentFormatRules> = {
  knockout: { label: 'Knockout', description: 'One loss and you are out.', minEntryCount: 2 },
  knockout_consolation: {
    label: 'Knockout with consolation',
    description: 'First-round losers play on in a draw of their own.',
    minEntryCount: 4,
  },
  compass: {
    label: 'Compass',
    description: 'For 8 or 16 entries. Everyone plays every round and gets a final place.',
    minEntryCount: 8,
  },
  rr_groups: {
    label: 'Groups',
    description: 'Everyone plays everyone in their group.',
    minEntryCount: MIN_GROUP_SIZE,
  },
  rr_groups_finals: {
    label: 'Groups with finals',
    description: 'The top two in each group go through to a knockout.',
    minEntryCount: MIN_GROUP_SIZE,
  },
};

export function hasGroups(format: TournamentFormat): boolean {
  return format === 'rr_groups' || format === 'rr_groups_finals';
}

export function validateEntryCount(
  format: TournamentFormat,
  entryCount: number,
): Refusal | undefined {
  const { label, minEntryCount } = TOURNAMENT_FORMATS[format];
  const isCompass = format === 'compass';
  const isValid = isCompass
    ? COMPASS_SIZES.includes(entryCount)
    : entryCount >= minEntryCount && entryCount <= MAX_TOURNAMENT_ENTRIES;
  if (isValid) return undefined;
  const validCounts = isCompass
    ? `exactly ${COMPASS_SIZES.join(' or ')}`
    : `${minEntryCount} to ${MAX_TOURNAMENT_ENTRIES}`;
  return createRefusal('entry_count', `${label} takes ${validCounts} entries, not ${entryCount}.`);
}
