import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

/** A small-capital label above a control, with its hint or error below. */
export function Field({
  label,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column fill={fill}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          variant="small"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}
