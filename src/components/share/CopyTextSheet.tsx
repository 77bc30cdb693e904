import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { useToasts } from '../../contexts/ToastContext';
import { Button, Card, Sheet, Text } from '../kit';

export function CopyTextSheet({ text }: { text: string }): ReactElement {
  const { showMessage } = useToasts();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showMessage('Copied. Paste it into a message.');
  }

  return (
    <Sheet
      title="Copy the text"
      footer={<Button label="Copy" icon="copy-outline" onPress={copyText} />}
    >
      <Card inset>
        <Text variant="small" selectable>
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}
