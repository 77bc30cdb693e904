import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import type { Warning } from '../../rules';
import { Button, Card, Row, Sheet, Text } from '../kit';

interface ConfirmSheetProps {
  warning: Warning;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({ warning, onAnswer }: ConfirmSheetProps): ReactElement {
  const { close } = useCurrentSheet();
  const { title, message, details = [], confirmLabel, destructive } = warning;

  function submitAnswer(isConfirmed: boolean): void {
    close();
    onAnswer(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onDismiss={() => onAnswer(false)}
      footer={
        <Row wrap>
          <Button label="Cancel" variant="secondary" fill onPress={() => submitAnswer(false)} />
          <Button
            label={confirmLabel}
            destructive={destructive}
            fill
            onPress={() => submitAnswer(true)}
          />
        </Row>
      }
    >
      <Text>{message}</Text>
      {details.length > 0 && (
        <Card inset tone={destructive ? 'danger' : 'primary'}>
          {details.map((detail, index) => (
            <Text key={index} variant="small">
              {detail}
            </Text>
          ))}
        </Card>
      )}
    </Sheet>
  );
}
