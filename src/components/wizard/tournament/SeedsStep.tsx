import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useToasts } from '../../../contexts/ToastContext';
import { compareNames, describeStrength, formatCount, getMaxSeedCount } from '../../../rules';
import { Button, Chip, IconButton, ListPage, ListRow, RankBadge, Text } from '../../kit';
import { getDraftEntries, type DraftEntry } from '../draftEntries';
import type { StepProps } from '../wizardFlow';
import { getSeedKeys } from './buildTournament';
import type { TournamentOptions } from './tournamentOptions';

export function SeedsStep({ draft, roster, updateDraft }: StepProps): ReactElement {
  const { showError } = useToasts();
  const { entries } = getDraftEntries(draft, roster);
  const { wildcardKeys } = draft.tournament;
  const seedKeys = getSeedKeys(draft, entries);
  const maxSeedCount = getMaxSeedCount(entries.length);
  const getSeed = ({ key }: DraftEntry): number | undefined =>
    seedKeys.includes(key) ? seedKeys.indexOf(key) + 1 : undefined;
  const getSortRank = (entry: DraftEntry): number => getSeed(entry) ?? maxSeedCount + 1;
  const sortedEntries = [...entries].sort(
    (first, second) =>
      getSortRank(first) - getSortRank(second) || compareNames(first.name, second.name),
  );
  const updateOptions = (options: Partial<TournamentOptions>): void =>
    updateDraft({ tournament: { ...draft.tournament, ...options } });

  function toggleSeed(key: string): void {
    const nextKeys = xor(seedKeys, [key]);
    if (nextKeys.length <= maxSeedCount) updateOptions({ seedKeys: nextKeys });
    else
      showError(
        `This draw has room for ${formatCount(maxSeedCount, 'seed')}. Unseed someone first.`,
      );
  }

  function raiseSeed(key: string): void {
    const nextKeys = seedKeys.filter((otherKey) => otherKey !== key);
    nextKeys.splice(seedKeys.indexOf(key) - 1, 0, key);
    updateOptions({ seedKeys: nextKeys });
  }

  function renderEntry(entry: DraftEntry): ReactElement {
    const { key, name, players } = entry;
    const seed = getSeed(entry);
    return (
      <ListRow
        leading={<RankBadge rank={seed} highlighted={seed !== undefined} />}
        title={name}
        description={describeStrength(players)}
        accessibilityHint={seed ? `Seed ${seed}. Removes the seeding` : 'Makes them the next seed'}
        onPress={() => toggleSeed(key)}
        actions={
          <>
            {seed !== undefined && seed > 1 && (
              <IconButton
                icon="arrow-up"
                label={`Move ${name} up to seed ${seed - 1}`}
                onPress={() => raiseSeed(key)}
              />
            )}
            <Chip
              compact
              role="checkbox"
              label="WC"
              accessibilityLabel={`Wildcard for ${name}`}
              selected={wildcardKeys.includes(key)}
              onPress={() => updateOptions({ wildcardKeys: xor(wildcardKeys, [key]) })}
            />
          </>
        }
      />
    );
  }

  return (
    <ListPage
      joined
      items={sortedEntries}
      getKey={(entry) => entry.key}
      renderItem={renderEntry}
      header={
        <>
          <Text variant="small" color="textMuted">
            Seeds are proposed by rating, then level. They are kept apart and get the byes first.
            Tap a name to seed or unseed it, or WC to mark a wildcard.
          </Text>
          {draft.tournament.seedKeys && (
            <Button
              label="Use the proposed seeds"
              variant="secondary"
              icon="refresh"
              onPress={() => updateOptions({ seedKeys: undefined })}
            />
          )}
        </>
      }
    />
  );
}
