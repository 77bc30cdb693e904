import { useState, type ReactElement } from 'react';

import { describeResult, getMatchDetails, listResults, type ScheduledEvent } from '../../rules';
import { Button, Icon, ListCard, ListRow, Section } from '../kit';
import type { OpenMatch } from './useOpenMatch';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

interface ResultsSectionProps {
  event: ScheduledEvent;
  onOpenResult: OpenMatch;
}

export function ResultsSection({ event, onOpenResult }: ResultsSectionProps): ReactElement | null {
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  const results = listResults(event);
  const isEditable = event.status !== 'locked';
  if (results.length === 0) return null;

  return (
    <Section title="Latest results" icon="checkmark-done">
      <ListCard>
        {results.slice(0, shownCount).map((match) => {
          const { title, format, sideNames } = getMatchDetails(event, match.id);
          return (
            <ListRow
              key={match.id}
              title={title}
              description={describeResult(format, match, sideNames)}
              trailing={isEditable && <Icon name="create-outline" />}
              onPress={isEditable ? () => onOpenResult(match.id) : undefined}
            />
          );
        })}
        {results.length > shownCount && (
          <Button
            variant="text"
            icon="chevron-down"
            label="Earlier results"
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
