import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

interface RowLabelProps {
  title: string;
  description?: string;
  color?: ColorName;
}

/** A title over an optional description, filling the middle of a row. */
export function RowLabel({ title, description, color }: RowLabelProps): ReactElement {
  return (
    <Column gap="none" fill>
      <Text weight="semibold" color={color}>
        {title}
      </Text>
      {description ? (
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
