import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a table of labels into options, in the order of `values` or else of the table. */
export function toOptions<Value extends string>(
  labels: Record<Value, string>,
  values = Object.keys(labels) as Value[],
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
