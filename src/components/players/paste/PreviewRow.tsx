import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { describePlayer, GENDER_LABELS, getKnownPlayer, type ImportRow } from '../../../rules';
import {
  Chip,
  Column,
  ListRow,
  Pill,
  Row,
  toOptions,
  type Option,
  type PillProps,
} from '../../kit';

interface PreviewRowProps {
  row: ImportRow;
  partner?: ImportRow;
  onChange: (changes: Partial<ImportRow>) => void;
}

export function PreviewRow({ row, partner, onChange }: PreviewRowProps): ReactElement {
  const { pasted, identity, candidates, isIncluded } = row;
  return (
    <Column gap="none">
      <ListRow
        title={getRowName(row)}
        description={describeRow(row, partner)}
        checked={isIncluded}
        trailing={<Pill {...getStatusPill(row)} />}
        onPress={() => onChange({ isIncluded: !isIncluded })}
      />
      {isIncluded && candidates.length > 0 && (
        <ChipGroup
          label={`Who is ${pasted.name}?`}
          options={listIdentityOptions(row)}
          value={identity}
          onChange={(value) => onChange({ identity: value })}
        />
      )}
      {isIncluded && identity === 'new' && !pasted.gender && (
        <ChipGroup
          label={`Gender of ${pasted.name}`}
          options={toOptions(GENDER_LABELS)}
          value={row.gender}
          onChange={(gender) => onChange({ gender })}
        />
      )}
    </Column>
  );
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option, index) => (
        <Chip
          key={index}
          compact
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

function getRowName(row: ImportRow): string {
  return (getKnownPlayer(row) ?? row.pasted).name;
}

function describeRow(row: ImportRow, partner: ImportRow | undefined): string {
  const { pasted } = row;
  return [
    getRowName(row) !== pasted.name && `Pasted as “${pasted.name}”`,
    row.isDuplicate && 'Listed twice. Tick if this is someone else',
    pasted.exclusionReason,
    partner && `With ${getRowName(partner)}`,
    describePlayer(getKnownPlayer(row) ?? pasted),
  ]
    .filter(Boolean)
    .join('\n');
}

function getStatusPill({ identity, isIncluded }: ImportRow): PillProps {
  if (identity === undefined) return { label: 'Which one?', tone: 'warning' };
  if (identity === 'new') return { label: 'New' };
  if (identity.archived) return { label: isIncluded ? 'Restore' : 'Archived', tone: 'warning' };
  return { label: 'On roster', tone: 'neutral' };
}

function listIdentityOptions({ pasted, candidates }: ImportRow): Option<ImportRow['identity']>[] {
  const options = candidates.map((player) => {
    const isNameShared = [pasted, ...candidates].some(
      (other) => other !== player && other.name === player.name,
    );
    return {
      value: player,
      label: isNameShared ? `${player.name} (${describePlayer(player)})` : player.name,
    };
  });
  return [...options, { value: 'new', label: 'Someone new' }];
}

/** Aligns the chips with the name, after the row's checkbox. */
const NAME_INDENT = 54;

const styles = StyleSheet.create({
  chips: {
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingLeft: NAME_INDENT,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
