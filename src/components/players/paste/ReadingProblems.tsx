import type { ReactElement } from 'react';

import { useOpenSheet } from '../../../contexts/SheetContext';
import { formatCount, formatList, type RosterProblem, type RosterReading } from '../../../rules';
import { Button, Card, ListPage, ListRow, Notice, Sheet, Text } from '../../kit';

const INLINE_PROBLEM_COUNT = 3;

/** Lists what the roster reader left out or assumed. */
export function ReadingProblems({ reading }: { reading: RosterReading }): ReactElement {
  const openSheet = useOpenSheet();
  const { problems, ignoredColumns } = reading;
  return (
    <>
      {problems.length > 0 && (
        <Card tone="warning">
          <Text weight="semibold">{formatCount(problems.length, 'thing')} to check</Text>
          {problems.slice(0, INLINE_PROBLEM_COUNT).map(({ line, message }, index) => (
            <Text key={index} variant="small">
              <Text variant="small" weight="semibold">
                Line {line}:{' '}
              </Text>
              {message}
            </Text>
          ))}
          {problems.length > INLINE_PROBLEM_COUNT && (
            <Button
              label="Show them all"
              variant="text"
              onPress={() => openSheet(<ProblemsSheet problems={problems} />)}
            />
          )}
        </Card>
      )}
      {ignoredColumns && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={`Not read or stored: ${formatList(ignoredColumns)}.`}
        />
      )}
    </>
  );
}

function ProblemsSheet({ problems }: { problems: RosterProblem[] }): ReactElement {
  return (
    <Sheet title="Things to check" fullHeight>
      <ListPage
        joined
        items={[...problems.entries()]}
        getKey={([index]) => String(index)}
        renderItem={([, { line, message }]) => (
          <ListRow title={`Line ${line}`} description={message} />
        )}
      />
    </Sheet>
  );
}
