import type { ReactElement } from 'react';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { Option } from './ChoiceField';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface OptionCardsProps<Value> {
  label: string;
  options: (Option<Value> & { description: string; icon?: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice between options that each need a line of explanation. */
export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.card, isSelected && styles.selected]}
            >
              {option.icon && <IconTile icon={option.icon} />}
              <RowLabel title={option.label} description={option.description} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'outline'}
              />
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADII.lg,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
