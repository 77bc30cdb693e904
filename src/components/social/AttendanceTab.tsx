import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import {
  formatCount,
  formatTime,
  getEntryNoun,
  isPresent,
  listEntryIds,
  listNamedEntries,
  listResults,
  listUnscoredRounds,
  type Entry,
  type Social,
} from '../../rules';
import { Button, ListRow, Pill, Section, Text } from '../kit';
import { NameListPage } from '../players/NameListPage';
import { CheckInChip } from '../schedule/CheckInChip';
import { AttendanceSheet } from './AttendanceSheet';
import { LateArrivalSheet } from './LateArrivalSheet';

export function AttendanceTab({ social }: { social: Social }): ReactElement {
  const openSheet = useOpenSheet();
  const entries = listNamedEntries(social);
  const isOpen = social.finishedAt === undefined;
  const scoredRounds = social.rounds.slice(
    0,
    social.rounds.length - listUnscoredRounds(social).length,
  );
  const restCounts = countBy(
    scoredRounds.flatMap((round) => round.restingIds),
    String,
  );
  const playedCounts = countBy(listResults(social).flatMap(listEntryIds), String);

  function describeEntry({ id, arriveAt }: Entry): string {
    const counts = `Played ${playedCounts[id] ?? 0} · Rested ${restCounts[id] ?? 0}`;
    return arriveAt === undefined ? counts : `${counts} · Arrived ${formatTime(arriveAt)}`;
  }

  const heading = isOpen ? (
    <Section
      icon="people"
      title={`${entries.filter(isPresent).length} of ${entries.length} here`}
      trailing={
        <Button
          label="Late arrival"
          variant="secondary"
          onPress={() => openSheet(<LateArrivalSheet social={social} />)}
        />
      }
    >
      <Text variant="small" color="textMuted">
        Tap the name of anyone who is {social.status === 'draft' ? 'not coming' : 'leaving early'}.
      </Text>
    </Section>
  ) : (
    <Section icon="people" title={formatCount(entries.length, getEntryNoun(social))} />
  );

  return (
    <NameListPage
      items={entries}
      header={heading}
      renderItem={(entry) => (
        <ListRow
          title={entry.name}
          description={describeEntry(entry)}
          trailing={
            entry.leaveAt !== undefined && (
              <Pill label={`Left ${formatTime(entry.leaveAt)}`} tone="warning" />
            )
          }
          actions={isOpen && !entry.withdrawn && <CheckInChip event={social} entry={entry} />}
          onPress={
            isOpen ? () => openSheet(<AttendanceSheet social={social} entry={entry} />) : undefined
          }
        />
      )}
    />
  );
}
