import type { ReactElement } from 'react';

import { useUndo } from '../../hooks/useCommand';
import { useLastAction } from '../../hooks/useEvent';
import { Button, Card, Section, Text } from '../kit';

interface UndoCardProps {
  eventId: string;
  onOpenResult: (matchId: string) => unknown;
}

/** Names the last action, and either reverses it or says why it cannot. */
export function UndoCard({ eventId, onOpenResult }: UndoCardProps): ReactElement | null {
  const lastAction = useLastAction(eventId);
  const undoLastAction = useUndo(eventId);
  if (!lastAction) return null;

  const { description, reversePatch, resultMatchId } = lastAction;
  return (
    <Section title="Last action" icon="arrow-undo">
      <Card>
        <Text weight="semibold">{description}</Text>
        {reversePatch ? (
          <Button
            label="Undo"
            variant="secondary"
            icon="arrow-undo-outline"
            onPress={undoLastAction}
          />
        ) : (
          <Text variant="small" color="textMuted">
            {resultMatchId
              ? 'Undo never changes a recorded result. Open the match to correct it.'
              : 'There is nothing to undo.'}
          </Text>
        )}
        {resultMatchId !== undefined && (
          <Button
            label="Open that match"
            variant="secondary"
            onPress={() => onOpenResult(resultMatchId)}
          />
        )}
      </Card>
    </Section>
  );
}
