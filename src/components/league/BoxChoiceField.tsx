import type { ReactElement } from 'react';

import type { Box } from '../../rules';
import { ChoiceField } from '../kit';

interface BoxChoiceFieldProps {
  label: string;
  boxes: Box[];
  boxId: string | undefined;
  onChange: (boxId: string) => unknown;
}

export function BoxChoiceField({
  label,
  boxes,
  boxId,
  onChange,
}: BoxChoiceFieldProps): ReactElement {
  return (
    <ChoiceField
      label={label}
      hint="The number in brackets is the size of the box."
      options={boxes.map((box) => ({
        value: box.id,
        label: `${box.name} (${box.entryIds.length})`,
      }))}
      value={boxId}
      onChange={onChange}
    />
  );
}
