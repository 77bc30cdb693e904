import type { ReactElement } from 'react';

import { Button, Card, Section, Text } from '../kit';
import { useRestore } from './useRestore';

export function RestoreSection(): ReactElement {
  const { restoreFromFile } = useRestore();
  return (
    <Section title="Restore" icon="download-outline">
      <Card>
        <Text variant="small" color="textMuted">
          Move to a new phone, or go back to an earlier day. You see what a backup holds before it
          replaces anything.
        </Text>
        <Button
          label="Restore from a backup"
          variant="secondary"
          icon="folder-open-outline"
          showsProgress
          onPress={restoreFromFile}
        />
      </Card>
    </Section>
  );
}
