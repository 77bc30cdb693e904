import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { RowLabel } from './RowLabel';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => unknown;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <RowLabel title={label} description={hint} />
      <Row gap="none" style={styles.control}>
        <IconButton
          icon="remove"
          label={`${label}: decrease`}
          disabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <Text weight="bold" centered tabular accessibilityLiveRegion="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`${label}: increase`}
          disabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  control: {
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  value: { minWidth: 32 },
}));
