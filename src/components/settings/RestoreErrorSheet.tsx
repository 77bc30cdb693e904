import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { Button, Notice, Sheet, Text } from '../kit';

export function RestoreErrorSheet({ message }: { message: string }): ReactElement {
  const { close } = useCurrentSheet();
  return (
    <Sheet title="Could not restore" footer={<Button label="OK" onPress={close} />}>
      <Notice tone="danger" message={message} />
      <Text color="textMuted">Nothing on this phone was changed.</Text>
    </Sheet>
  );
}
